import type {Stop} from '../stop';

export const chat: Stop[] = [];
