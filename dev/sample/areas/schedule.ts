import type {Sample} from '../sample';

export const seedSchedule: (sample: Sample) => Promise<void> = async () => undefined;
