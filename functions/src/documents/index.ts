import type {ServerArea} from '../core/area';

export const documentsArea: ServerArea = {};
