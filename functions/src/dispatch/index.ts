import type {ServerArea} from '../core/area';

export const dispatchArea: ServerArea = {};
