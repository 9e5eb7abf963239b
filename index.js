import './src/device/native/polyfills';
import Config from 'react-native-config';
import {phonePorts} from './deployment/phone';
import {startCrashReports} from './src/device/native/crashReports';
import {registerApp} from './src/device/native/registerApp';
import {configuredBackend} from './src/services/firebase/settings';

registerApp({crashes: startCrashReports(), backend: configuredBackend(Config), ...phonePorts});
