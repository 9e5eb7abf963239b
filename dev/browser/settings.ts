import type {Position} from '../../src/device/ports/location';
import type {PermissionName} from '../../src/device/ports/permissions';
import {SAMPLE_STATION} from '../project';

/** How the stand-in phone behaves. The controls and the browser tests set it from outside the app. */
export interface PhoneSettings {
  os: 'ios' | 'android';
  denied: PermissionName[];
  camera: 'sample' | 'webcam' | 'file';
  /** The QR code in front of the camera. */
  codeInView: string | null;
  /** Null for a phone that gets no fix. */
  position: Position | null;
  sensor: 'accepts' | 'rejects' | 'changed' | 'absent';
}

const USUAL: PhoneSettings = {
  os: 'android',
  denied: [],
  camera: 'sample',
  codeInView: null,
  position: SAMPLE_STATION,
  sensor: 'accepts',
};

export const SETTINGS_KEY = 'phoneSettings';
/** Tells the phone that its link changed, as NetInfo would. */
export const LINK_CHANNEL = 'link';

export const readSettings = (): PhoneSettings => ({
  ...USUAL,
  ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
});
