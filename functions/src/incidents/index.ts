import type {ServerArea} from '../core/area';

export const incidentsArea: ServerArea = {};
