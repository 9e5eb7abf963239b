import type {Sample} from '../sample';

export const seedWeather: (sample: Sample) => Promise<void> = async () => undefined;
