import type {Stop} from '../stop';

export const fuel: Stop[] = [];
