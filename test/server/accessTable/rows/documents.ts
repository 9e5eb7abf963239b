import type {AccessRows} from '../table';

export const documentsRows: AccessRows = {};
