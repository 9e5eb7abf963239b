import type {Stop} from '../stop';

export const weather: Stop[] = [];
