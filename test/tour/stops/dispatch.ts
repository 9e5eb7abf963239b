import type {Stop} from '../stop';

export const dispatch: Stop[] = [];
