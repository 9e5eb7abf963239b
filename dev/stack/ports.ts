import config from '../../firebase.dev.json';
import {HOST} from '../project';

const USUAL_FIRST_PORT = 5170;
const first = Number(process.env.VANWARD_PORT ?? USUAL_FIRST_PORT);

/** `VANWARD_PORT` moves the whole block, so that two checkouts can run side by side. */
export const portShift = first - USUAL_FIRST_PORT;

export const ports = {
  phone: first,
  panel: first + 1,
  auth: config.emulators.auth.port + portShift,
  firestore: config.emulators.firestore.port + portShift,
  functions: config.emulators.functions.port + portShift,
  hub: config.emulators.hub.port + portShift,
  inspector: first + 10,
};

export const emulatorPorts = Array.from(
  {length: ports.inspector - ports.auth + 1},
  (_, index) => ports.auth + index,
);

export const originOf = (name: keyof typeof ports): string => `http://${HOST}:${ports[name]}`;
