import {panelPorts} from '../deployment/panel';
import {configuredBackend} from '../src/services/firebase/settings';
import {browserPlatform} from './browserPlatform';
import {mount} from './mount';
import Panel from './Panel';

try {
  mount(
    <Panel
      platform={browserPlatform(configuredBackend(import.meta.env), panelPorts.createMediaStore)}
    />,
  );
} catch (error) {
  mount(<p role="alert">{(error as Error).message}</p>);
}
