import type {ServerArea} from '../core/area';

export const fleetArea: ServerArea = {};
