import type {Stop} from '../stop';

export const fleet: Stop[] = [];
