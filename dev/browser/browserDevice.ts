import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import type {Device} from '../../src/device/ports';
import type {PermissionName, PermissionState} from '../../src/device/ports/permissions';
import {localBackend, panelBeside} from '../localBackend';
import {localMediaStore} from '../media/localMediaStore';
import {createLocalPushGateway} from '../push/localPushGateway';
import {browserBiometrics} from './biometrics';
import DatePicker from './DatePicker';
import {browserFiles} from './files';
import {browserLinks} from './links';
import MapView from './MapView';
import PdfView from './PdfView';
import Scanner from './Scanner';
import {LINK_CHANNEL, readSettings} from './settings';
import Viewfinder from './Viewfinder';

const permissionState = async (name: PermissionName): Promise<PermissionState> =>
  readSettings().denied.includes(name) ? 'denied' : 'granted';

export function createBrowserDevice(): Device {
  const {origin} = window.location;
  return {
    os: readSettings().os,
    languages: navigator.languages,
    backend: {...localBackend(origin, panelBeside(origin)), persistence: browserLocalPersistence},
    // Where `browserLocalPersistence` keeps the session.
    secrets: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    storage: createAsyncStorage('vanward'),
    files: browserFiles,
    biometrics: browserBiometrics,
    links: browserLinks,
    camera: {Viewfinder, Scanner},
    permissions: {
      check: permissionState,
      request: permissionState,
      openSettings: () => browserLinks.open('app-settings:'),
    },
    locator: {
      async currentFix(timeoutMillis) {
        const {position} = readSettings();
        if (position) localStorage.setItem('lastFix', JSON.stringify(position));
        return position ?? new Promise(resolve => setTimeout(resolve, timeoutMillis, null));
      },
      lastKnown: async () => JSON.parse(localStorage.getItem('lastFix') ?? 'null'),
    },
    network: {
      onChange(listener) {
        const channel = new BroadcastChannel(LINK_CHANNEL);
        channel.onmessage = listener;
        return () => channel.close();
      },
    },
    createMediaStore: localMediaStore(origin),
    push: createLocalPushGateway(origin),
    crashes: {report: error => window.reportError(error)},
    uptime: () => Date.now(),
    vibrate: () => void (navigator.userActivation.hasBeenActive && navigator.vibrate?.(10)),
    copyText: text => void navigator.clipboard.writeText(text),
    setAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    MapView,
    PdfView,
    DatePicker,
  };
}
