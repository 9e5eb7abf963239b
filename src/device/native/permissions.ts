import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {Permissions, PermissionState} from '../ports/permissions';

const {ANDROID, IOS} = PERMISSIONS;

// Android lets a person grant only their approximate location, which is enough to sort stations.
const NATIVE: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]}
    : {
        camera: [ANDROID.CAMERA],
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      };

/** The library's `denied` means that it can still be asked for. */
const stateOf = (statuses: PermissionStatus[], ifAskable: PermissionState): PermissionState =>
  statuses.some(status => status === 'granted' || status === 'limited')
    ? 'granted'
    : statuses.includes('denied')
      ? ifAskable
      : 'denied';

export const permissions: Permissions = {
  check: async name =>
    stateOf(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(NATIVE[name])),
      'unasked',
    ),
  request: async name =>
    stateOf(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'badge', 'sound'])).status]
        : Object.values(await requestMultiple(NATIVE[name])),
      'denied',
    ),
  openSettings: () => openSettings('application'),
};
