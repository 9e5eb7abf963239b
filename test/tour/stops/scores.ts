import type {Stop} from '../stop';

export const scores: Stop[] = [];
