import type {Stop} from '../stop';

export const incidents: Stop[] = [];
