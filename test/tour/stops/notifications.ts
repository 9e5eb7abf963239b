import type {Stop} from '../stop';

export const notifications: Stop[] = [];
