import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {getReactNativePersistence} from 'firebase/auth';
import {Appearance, Platform} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {Backend} from '../../services/firebase/client';
import type {Device} from '../ports';
import {biometrics} from './biometrics';
import DatePicker from './DatePicker';
import {files} from './files';
import {vibrate} from './haptics';
import {keychain} from './keychain';
import {links} from './links';
import {locator} from './location';
import MapView from './MapView';
import {network} from './network';
import PdfView from './PdfView';
import {permissions} from './permissions';
import Scanner from './Scanner';
import Uptime from './specs/NativeUptime';
import Viewfinder from './Viewfinder';

export interface EntryParts extends Pick<Device, 'crashes' | 'createMediaStore' | 'push'> {
  backend: Omit<Backend, 'persistence'>;
}

export const createNativeDevice = ({backend, ...parts}: EntryParts): Device => ({
  ...parts,
  backend: {...backend, persistence: getReactNativePersistence(keychain)},
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  languages: getLocales().map(locale => locale.languageTag),
  storage: createAsyncStorage('vanward'),
  secrets: keychain,
  camera: {Viewfinder, Scanner},
  uptime: () => Uptime.millis(),
  copyText: text => Clipboard.setString(text),
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  biometrics,
  files,
  links,
  locator,
  network,
  permissions,
  vibrate,
  DatePicker,
  MapView,
  PdfView,
});
