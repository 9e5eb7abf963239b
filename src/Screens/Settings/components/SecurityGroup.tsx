import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Group, Pill, Row, SwitchRow} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {SENSOR_ICONS, useBiometrics, useSensor} from '../../../hooks/account/useBiometrics';
import {usePasswordChange} from '../../../hooks/account/usePasswordChange';
import {useTwoFactor} from '../../../hooks/account/useTwoFactor';
import {useAction} from '../../../hooks/useAction';
import {usePreference} from '../../../redux/store';

const SecurityGroup = (): ReactNode => {
  const {t} = useTranslation(['settings', 'access']);
  const {scope, me} = useCompany();
  const sensor = useSensor();
  const biometrics = useBiometrics();
  const unlocks = usePreference('biometricUser') !== null;
  const toggle = useAction((on: boolean) =>
    on ? biometrics.turnOn({uid: scope.uid, email: me.email}) : biometrics.turnOff(scope.uid),
  );
  const {on, codesLeft, enrol, renewCodes} = useTwoFactor();
  return (
    <Group title={t('groups.security')}>
      <SwitchRow
        icon={SENSOR_ICONS[sensor ?? 'fingerprint']}
        title={t(`access:biometrics.${sensor ?? 'fingerprint'}`)}
        subtitle={sensor ? undefined : t('noSensor')}
        value={unlocks}
        disabled={!sensor && !unlocks}
        onChange={toggle.run}
      />
      <Row
        icon="shield-checkmark-outline"
        tone="neutral"
        title={t('twoFactor.title')}
        trailing={
          <Pill
            tone={on ? 'success' : 'neutral'}
            label={t(on ? 'twoFactor.on' : 'twoFactor.off')}
          />
        }
        onPress={on ? undefined : enrol}
      />
      {on && (
        <Row
          icon="help-buoy-outline"
          tone={codesLeft > 0 ? 'neutral' : 'caution'}
          title={t('codes.title')}
          subtitle={t('codes.left', {count: codesLeft})}
          onPress={renewCodes}
        />
      )}
      <Row
        icon="key-outline"
        tone="neutral"
        title={t('password.title')}
        onPress={usePasswordChange('phone')}
      />
    </Group>
  );
};

export default SecurityGroup;
