import {browserPlatform} from '../../panel/browserPlatform';
import {mount} from '../../panel/mount';
import Panel from '../../panel/Panel';
import {localBackend} from '../localBackend';
import {localMediaStore} from '../media/localMediaStore';

const {origin} = window.location;

mount(<Panel platform={browserPlatform(localBackend(origin, origin), localMediaStore(origin))} />);
