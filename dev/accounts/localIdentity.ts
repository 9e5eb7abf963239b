import type {IdentitySettings} from '../../functions/src/access/identityToolkit';
import {originOf} from '../stack/ports';

export const localIdentity: IdentitySettings = {
  apiKey: 'local',
  panelUrl: originOf('panel'),
  origin: originOf('auth'),
};
