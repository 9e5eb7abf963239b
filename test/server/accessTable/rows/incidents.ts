import type {AccessRows} from '../table';

export const incidentsRows: AccessRows = {};
