import {useCallback} from 'react';
import {useDevice} from '../context/DeviceContext';
import type {Haptic} from '../device/ports';
import {usePreference} from '../redux/store';

export function useHaptics(): (haptic: Haptic) => void {
  const device = useDevice();
  const enabled = usePreference('haptics');
  return useCallback(haptic => (enabled ? device.vibrate(haptic) : undefined), [device, enabled]);
}
