import type {ServerArea} from '../core/area';

export const scheduleArea: ServerArea = {};
