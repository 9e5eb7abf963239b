import type {Stop} from '../stop';

export const access: Stop[] = [];
