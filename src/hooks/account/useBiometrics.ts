import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Refusal} from '../../../domain/core/refusal';
import {useDevice} from '../../context/DeviceContext';
import {useServices} from '../../context/ServicesContext';
import {prefer} from '../../redux/preferencesSlice';
import {usePreference} from '../../redux/store';
import {lockSession, unlockSession} from '../../services/account/lockedSession';
import type {SessionState} from '../../services/account/session';

export type Sensor = 'face' | 'fingerprint';

export const SENSOR_ICONS = {face: 'scan-outline', fingerprint: 'finger-print'} as const;

/** Null on a phone without one, and until it is known. */
export function useSensor(): Sensor | null {
  const {biometrics} = useDevice();
  const {report} = useServices();
  const [sensor, setSensor] = useState<Sensor | null>(null);
  useEffect(() => void biometrics.sensor().then(setSensor, report), [biometrics, report]);
  return sensor;
}

interface BiometricUnlock {
  turnOn(user: {uid: string; email: string}): Promise<void>;
  /** The user's own choice, so they aren't asked again. */
  turnOff(uid: string): Promise<void>;
  forget(): Promise<void>;
  lock(): Promise<void>;
  unlock(): Promise<void>;
}

export function useBiometrics(): BiometricUnlock {
  const {t} = useTranslation(['access', 'common']);
  const device = useDevice();
  const services = useServices();
  const dispatch = useDispatch();
  const holder = usePreference('biometricUser');
  const declinedBy = usePreference('biometricsDeclinedBy');
  const prompt = {title: t('biometrics.prompt'), cancel: t('common:cancel')};
  const othersThan = (uid: string): string[] => declinedBy.filter(each => each !== uid);

  const forget = useCallback(async () => {
    await device.biometrics.erase();
    dispatch(prefer({biometricUser: null}));
  }, [device, dispatch]);

  return {
    forget,
    async turnOn({uid, email}) {
      if (!(await device.biometrics.confirm(prompt)))
        throw new Refusal('access:errors.notRecognised');
      dispatch(prefer({biometricUser: {uid, email}, biometricsDeclinedBy: othersThan(uid)}));
    },
    async turnOff(uid) {
      dispatch(prefer({biometricsDeclinedBy: [...othersThan(uid), uid]}));
      await forget();
    },
    async lock() {
      if (holder) await lockSession(services, device, prompt);
    },
    async unlock() {
      const outcome = await unlockSession(services, device, prompt);
      if (outcome === 'cancelled') throw new Refusal('access:errors.notRecognised');
      if (outcome === 'unlocked') return;
      await forget();
      throw new Refusal('access:errors.unlockGone');
    },
  };
}

/** Biometric unlock ends when its session expires or another user signs in. */
export function useBiometricsExpiry(state: SessionState): void {
  const {report} = useServices();
  const {forget} = useBiometrics();
  const holder = usePreference('biometricUser');
  const ended =
    holder !== null &&
    state.phase === 'signedIn' &&
    (state.uid !== holder.uid || state.standing === 'expired');
  useEffect(() => {
    if (ended) forget().catch(report);
  }, [ended, forget, report]);
}
