import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen} from '../../Components';
import {SENSOR_ICONS, useBiometrics, type Sensor} from '../../hooks/account/useBiometrics';
import {useAction} from '../../hooks/useAction';
import type {SignedIn} from '../../services/account/session';
import Backdrop from './components/Backdrop';
import BadgeCard from './components/BadgeCard';
import Footnote from './components/Footnote';

const BiometricOfferScreen = ({user, sensor}: {user: SignedIn; sensor: Sensor}): ReactNode => {
  const {t} = useTranslation('access');
  const biometrics = useBiometrics();
  const accept = useAction(() => biometrics.turnOn(user), {inline: true});
  const decline = useAction(() => biometrics.turnOff(user.uid));
  return (
    <Screen>
      <Backdrop />
      <BadgeCard
        icon={SENSOR_ICONS[sensor]}
        title={t(`biometrics.${sensor}`)}
        message={t('biometrics.offer')}>
        <Banner tone="danger" message={accept.error} />
        <Button label={t('biometrics.turnOn')} busy={accept.busy} onPress={accept.run} />
        <Button look="link" label={t('biometrics.notNow')} onPress={decline.run} />
        <Footnote icon="people-outline" text={t('biometrics.sharedPhone')} />
      </BadgeCard>
    </Screen>
  );
};

export default BiometricOfferScreen;
