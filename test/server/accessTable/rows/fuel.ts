import type {AccessRows} from '../table';

export const fuelRows: AccessRows = {};
