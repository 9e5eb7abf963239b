import type {ServerArea} from '../core/area';

export const weatherArea: ServerArea = {};
