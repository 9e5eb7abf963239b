import type {AccessRows} from '../table';

export const timeclockRows: AccessRows = {};
