import type {Sample} from '../../dev/sample/sample';
import type {Phone} from '../e2e/support/phone';
import type {Wording} from '../e2e/support/wording';

export interface Visit {
  page: Phone;
  /** The tour runs in both languages, so find things by wording key. */
  t: Wording;
  sample: Sample;
  /** Opens a row of the Work tab by its wording key. */
  fromWork(label: string): Promise<void>;
}

/** One screen, sheet or page of the sample company. Getting there changes no data. */
export interface Stop {
  name: string;
  as: 'driver' | 'dispatcher' | 'owner' | 'nobody';
  /** The panel page to start from. Without one, the stop starts on the phone's first screen. */
  path?: string;
  go?(visit: Visit): Promise<unknown>;
}
