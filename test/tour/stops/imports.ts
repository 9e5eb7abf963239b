import type {Stop} from '../stop';

export const imports: Stop[] = [];
