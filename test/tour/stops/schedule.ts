import type {Stop} from '../stop';

export const schedule: Stop[] = [];
