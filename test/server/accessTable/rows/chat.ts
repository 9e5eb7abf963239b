import type {AccessRows} from '../table';

export const chatRows: AccessRows = {};
