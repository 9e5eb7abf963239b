import './platformConstants';
import {enableScreens} from 'react-native-screens';
import App from '../../App';
import {mount} from '../../panel/mount';
import {createBrowserDevice} from './browserDevice';

// On by default on a phone. It takes covered screens out of view and out of the focus order.
enableScreens();

mount(<App device={createBrowserDevice()} />);
