import {DAY, dayAt, MINUTE} from '../core/time';
import type {Punch} from './punches';
import type {StationCode} from './stationCode';
import type {Entry, Flag, Verdict} from './timecards';

export const CLOCK_TOLERANCE = 5 * MINUTE;
/** A phone may be out of reach over a long weekend. Any longer, and its date may be wrong. */
const LONGEST_OFFLINE = 4 * DAY;

type CodeLife = Pick<StationCode, 'validFrom' | 'replacedAt'>;

/** It reads as accepted until it has been judged among the others. */
export const newEntry = (
  entry: Pick<Entry, 'id' | 'type' | 'at' | 'arrivedAt'> & Partial<Entry>,
  timezone: string,
): Entry => ({
  date: dayAt(entry.at, timezone),
  verdict: 'accepted',
  flags: entry.type === 'forgotOut' ? ['requested'] : [],
  added: null,
  removed: null,
  reviews: [],
  ...entry,
});

export const unverifiedEntryOf = ({id, type, at, updatedAt}: Punch, timezone: string): Entry =>
  newEntry({id, type, at, arrivedAt: updatedAt}, timezone);

function hasSuspectClock(punch: Punch, code: CodeLife | null): boolean {
  const {type, at, updatedAt, offline, phoneSentAt} = punch;
  const delay = updatedAt - at;
  if (delay < -CLOCK_TOLERANCE) return true;
  if (type === 'forgotOut') return false;
  if (Math.abs(updatedAt - (phoneSentAt ?? updatedAt)) > CLOCK_TOLERANCE) return true;
  const predatesCode = code !== null && at < code.validFrom - CLOCK_TOLERANCE;
  return predatesCode || delay > (offline ? LONGEST_OFFLINE : CLOCK_TOLERANCE);
}

function verdictOnCode({qrValue, at}: Punch, code: CodeLife | null): Verdict {
  if (qrValue === null) return 'accepted';
  if (!code) return 'wrongCode';
  return at < (code.replacedAt ?? Infinity) ? 'accepted' : 'replacedCode';
}

/** All that can be said of a punch alone. `code` is the company's code that it holds, if any. */
export function entryOf(
  punch: Punch,
  {code, active, timezone}: {code: CodeLife | null; active: boolean; timezone: string},
): Entry {
  const entry = unverifiedEntryOf(punch, timezone);
  const flags: Flag[] = [...entry.flags];
  if (hasSuspectClock(punch, code)) flags.push('suspectClock');
  if (punch.updatedAt > (code?.replacedAt ?? Infinity)) flags.push('oldCodeLate');
  if (!active) flags.push('afterDeactivation');
  return {...entry, flags, verdict: verdictOnCode(punch, code)};
}
