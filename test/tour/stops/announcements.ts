import type {Stop} from '../stop';

export const announcements: Stop[] = [];
