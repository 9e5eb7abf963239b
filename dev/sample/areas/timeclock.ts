import type {Sample} from '../sample';

export const seedTimeclock: (sample: Sample) => Promise<void> = async () => undefined;
