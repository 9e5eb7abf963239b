import type {AccessRows} from '../table';

export const scoresRows: AccessRows = {};
