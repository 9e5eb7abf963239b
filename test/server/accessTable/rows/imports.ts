import type {AccessRows} from '../table';

export const importsRows: AccessRows = {};
