import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import type {PermissionName, PermissionState} from '../device/ports/permissions';

/**
 * Undefined until known. It asks on first use unless told not to, and looks again when the user
 * comes back from the phone's settings.
 */
export function usePermission(
  name: PermissionName,
  {ask = true}: {ask?: boolean} = {},
): PermissionState | undefined {
  const {permissions, crashes} = useDevice();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    const report = (error: unknown): void => crashes.report(error);
    permissions
      .check(name)
      .then(found => (ask && found === 'unasked' ? permissions.request(name) : found))
      .then(setState, report);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') return;
      // Android reports a permission that was refused once as still to be asked.
      permissions
        .check(name)
        .then(found => setState(known => (found === 'unasked' ? known : found)), report);
    });
    return () => subscription.remove();
  }, [permissions, crashes, name, ask]);

  return state;
}
