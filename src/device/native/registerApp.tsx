import {AppRegistry, StatusBar} from 'react-native';
import App from '../../../App';
import {name} from '../../../app.json';
import {createNativeDevice, type EntryParts} from './nativeDevice';

export function registerApp(parts: EntryParts): void {
  const device = createNativeDevice(parts);
  AppRegistry.registerComponent(name, () => () => (
    <>
      {/* Android would otherwise draw white icons on the light page. */}
      <StatusBar barStyle="auto" />
      <App device={device} />
    </>
  ));
}
