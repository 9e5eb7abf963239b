import type {AccessRows} from '../table';

export const announcementsRows: AccessRows = {};
