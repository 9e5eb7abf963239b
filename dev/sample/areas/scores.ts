import type {Sample} from '../sample';

export const seedScores: (sample: Sample) => Promise<void> = async () => undefined;
