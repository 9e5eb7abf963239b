import {AppRegistry} from 'react-native';
import App from '../../../App';
import {name} from '../../../app.json';
import {createNativeDevice, type EntryParts} from './nativeDevice';

export function registerApp(parts: EntryParts): void {
  const device = createNativeDevice(parts);
  AppRegistry.registerComponent(name, () => () => <App device={device} />);
}
