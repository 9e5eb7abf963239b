import type {Sample} from '../sample';

export const seedFuel: (sample: Sample) => Promise<void> = async () => undefined;
