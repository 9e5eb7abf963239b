import type {Sample} from '../sample';

export const seedChat: (sample: Sample) => Promise<void> = async () => undefined;
