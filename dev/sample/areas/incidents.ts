import type {Sample} from '../sample';

export const seedIncidents: (sample: Sample) => Promise<void> = async () => undefined;
