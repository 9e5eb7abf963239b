import type {Sample} from '../sample';

export const seedAnnouncements: (sample: Sample) => Promise<void> = async () => undefined;
