import Geolocation from '@react-native-community/geolocation';
import {DAY, MINUTE} from '../../../domain/core/time';
import {withDeadline} from '../../lib/deadline';
import type {Locator, Position} from '../ports/location';

function position(options: {
  timeout: number;
  maximumAge: number;
  enableHighAccuracy?: boolean;
}): Promise<Position | null> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // Android's own provider gets no fix when only approximate location is allowed.
    locationProvider: 'playServices',
  });
  const fix = new Promise<Position>((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      reject,
      options,
    ),
  );
  // The Play Services provider ignores `timeout`.
  return withDeadline(fix, options.timeout).catch(() => null);
}

export const locator: Locator = {
  currentFix: timeout => position({timeout, maximumAge: MINUTE, enableHighAccuracy: true}),
  lastKnown: () => position({timeout: 1000, maximumAge: 7 * DAY}),
};
