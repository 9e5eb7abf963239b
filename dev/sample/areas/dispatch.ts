import type {Sample} from '../sample';

export const seedDispatch: (sample: Sample) => Promise<void> = async () => undefined;
