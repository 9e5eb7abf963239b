import type {ServerArea} from '../core/area';

export const announcementsArea: ServerArea = {};
