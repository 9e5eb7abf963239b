import '../../src/device/native/polyfills';
import Config from 'react-native-config';
import {registerApp} from '../../src/device/native/registerApp';
import {localBackend, panelBeside} from '../localBackend';
import {HOST} from '../project';
import {createLocalPushGateway} from '../push/localPushGateway';
import {nativeMediaStore} from './nativeMediaStore';

const origin = Config.DEV_SERVER_URL || `http://${HOST}:5170`;

registerApp({
  backend: localBackend(origin, panelBeside(origin)),
  crashes: {report: error => console.error(error)},
  createMediaStore: nativeMediaStore(origin),
  push: createLocalPushGateway(origin),
});
