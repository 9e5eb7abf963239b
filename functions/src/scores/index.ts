import type {ServerArea} from '../core/area';

export const scoresArea: ServerArea = {};
