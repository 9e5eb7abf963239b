import {connectAuthEmulator} from 'firebase/auth';
import type {Backend} from '../src/services/firebase/client';
import {PROJECT_ID} from './project';

/** The emulators, as the gateway at `origin` serves them. */
export const localBackend = (origin: string, panelUrl: string): Omit<Backend, 'persistence'> => ({
  options: {projectId: PROJECT_ID, apiKey: 'local'},
  origin,
  panelUrl,
  prepareAuth: auth => connectAuthEmulator(auth, origin, {disableWarnings: true}),
});

/** The panel is served one port above the phone. */
export const panelBeside = (phoneOrigin: string): string =>
  phoneOrigin.replace(/\d+$/, port => String(Number(port) + 1));
