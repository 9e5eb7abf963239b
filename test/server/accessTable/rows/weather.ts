import type {AccessRows} from '../table';

export const weatherRows: AccessRows = {};
