import type {ServerArea} from '../core/area';

export const importsArea: ServerArea = {};
