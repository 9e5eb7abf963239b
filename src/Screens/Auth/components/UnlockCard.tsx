import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Stack, Text} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {useServices} from '../../../context/ServicesContext';
import {SENSOR_ICONS, useBiometrics, useSensor} from '../../../hooks/account/useBiometrics';
import {useAction} from '../../../hooks/useAction';
import {useObserved} from '../../../hooks/useObserved';
import {usePreference} from '../../../redux/store';

/** Offers the session that was locked at the last sign-out. */
const UnlockCard = (): ReactNode => {
  const {t} = useTranslation('access');
  const {confirm} = useFeedback();
  const {phase} = useObserved(useServices().session.state);
  const holder = usePreference('biometricUser');
  const sensor = useSensor() ?? 'fingerprint';
  const biometrics = useBiometrics();
  const unlock = useAction(biometrics.unlock);
  const forget = useAction(async () => {
    const agreed = await confirm({
      title: t('biometrics.forgetQuestion'),
      message: t('biometrics.forgetMessage'),
      confirmLabel: t('biometrics.forgetConfirm'),
      destructive: true,
    });
    if (agreed) await biometrics.forget();
  });
  if (!holder || phase !== 'signedOut') return null;
  return (
    <Card tint="accent">
      <Text variant="strong" center>
        {holder.email}
      </Text>
      <Stack gap={0}>
        <Button
          look="accent"
          icon={SENSOR_ICONS[sensor]}
          label={t(`biometrics.${sensor}`)}
          busy={unlock.busy}
          onPress={unlock.run}
        />
        <Button look="link" label={t('biometrics.forget')} onPress={forget.run} />
      </Stack>
    </Card>
  );
};

export default UnlockCard;
