import type {Sample} from '../sample';

export const seedDocuments: (sample: Sample) => Promise<void> = async () => undefined;
