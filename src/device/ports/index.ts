import type {ComponentType} from 'react';
import type {Preferences} from '../../redux/preferencesSlice';
import type {Platform} from '../../services/createServices';
import type {Biometrics} from './biometrics';
import type {Camera} from './camera';
import type {FileStore} from './fileStore';
import type {SecretStore} from './keyValueStore';
import type {Links} from './links';
import type {Locator, MapProps} from './location';
import type {Permissions} from './permissions';
import type {PushGateway} from './pushGateway';
import type {DatePickerProps, PdfProps} from './views';

export type Haptic = 'tap' | 'choice' | 'submit' | 'success' | 'warning' | 'error';

/** Everything the app needs of the phone. Each entry point hands in its own. */
export interface Device extends Platform {
  os: 'ios' | 'android';
  /** The phone's own language tags, most preferred first. */
  languages: readonly string[];
  /** The keychain, which `backend.persistence` keeps the session in. */
  secrets: SecretStore;
  biometrics: Biometrics;
  files: FileStore;
  camera: Camera;
  permissions: Permissions;
  locator: Locator;
  links: Links;
  push?: PushGateway;
  /** Milliseconds since the phone started, sleep included. Setting its clock doesn't move them. */
  uptime(): number;
  vibrate(haptic: Haptic): void;
  copyText(text: string): void;
  /** For what the system draws: the keyboard, pickers, maps and the share sheet. */
  setAppearance(appearance: Preferences['appearance']): void;
  /** The map and the PDF fill their parent. */
  MapView: ComponentType<MapProps>;
  PdfView: ComponentType<PdfProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
