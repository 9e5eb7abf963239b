import type {Sample} from '../sample';

export const seedFleet: (sample: Sample) => Promise<void> = async () => undefined;
