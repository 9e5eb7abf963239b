import type {Stop} from '../stop';

export const documents: Stop[] = [];
