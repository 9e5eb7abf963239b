import type {ServerArea} from '../core/area';

export const fuelArea: ServerArea = {};
