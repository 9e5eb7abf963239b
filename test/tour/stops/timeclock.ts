import type {Stop} from '../stop';

export const timeclock: Stop[] = [];
