import type {ServerArea} from '../core/area';

export const timeclockArea: ServerArea = {};
