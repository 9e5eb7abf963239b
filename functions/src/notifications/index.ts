import type {ServerArea} from '../core/area';

export const notificationsArea: ServerArea = {};
