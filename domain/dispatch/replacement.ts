import {compareText, searchable} from '../core/text';
import {isWorking, OVERTIME_AFTER_MINUTES, shiftMinutesIn, type Shift} from '../schedule/shifts';
import {absenceOf, isOnRoster, workingShiftOf, type Absence, type PersonDay} from './personDay';
import type {Route} from './routes';

/** The work that a call-out leaves. */
export interface Vacancy {
  shift: Shift;
  routes: readonly Route[];
}

export function obstacleToCovering(
  person: PersonDay,
  vacancy: Vacancy,
): Absence | 'unavailable' | 'onRoute' | 'working' | null {
  const absence = absenceOf(person);
  if (absence) return absence;
  if (person.routes.length > 0 || person.isHelper) return 'onRoute';
  if (person.availability === 'unavailable') return 'unavailable';
  const own = workingShiftOf(person);
  if (!own || vacancy.routes.length > 0) return null;
  // With no route to hand over, only a standby driver who steps up adds to the day's head count.
  return own.kind === 'standby' && vacancy.shift.kind === 'route' ? null : 'working';
}

/** The roster's qualification for a van, by the words in its service type. */
const QUALIFICATIONS: [type: RegExp, qualification: string][] = [
  [/step van/, 'step van'],
  [/electric|\bedv\b/, 'edv'],
  [/custom delivery|\bcdv\b/, 'cdv'],
  [/standard parcel/, 'standard parcel'],
];

/** Null when the van's type or the person's qualifications aren't known. */
export function isQualified(held: readonly string[], vanType: string | null): boolean | null {
  const type = searchable(vanType ?? '');
  const needed = QUALIFICATIONS.find(([pattern]) => pattern.test(type))?.[1];
  return needed && held.length > 0 ? held.some(each => searchable(each) === needed) : null;
}

export interface Candidate extends PersonDay {
  qualified: boolean | null;
  /** Scheduled this week, before covering. */
  weekMinutes: number;
  /** Covering would take the week past 40 hours. */
  overtime: boolean;
}

interface Circumstances {
  vanType: string | null;
  qualifications: ReadonlyMap<string, readonly string[]>;
  weekShifts: readonly Shift[];
  timezone: string;
}

const READINESS = {standby: 0, route: 1, off: 2, training: 3};

const penaltiesOf = (candidate: Candidate): number[] => [
  Number(candidate.qualified === false),
  READINESS[workingShiftOf(candidate)?.kind ?? 'off'],
  Number(candidate.overtime),
  Number(candidate.availability !== 'preferred'),
  Number(candidate.qualified === null),
  candidate.weekMinutes,
];

/** Everyone who may cover, best first. */
export function rankCandidates(
  people: readonly PersonDay[],
  vacancy: Vacancy,
  {vanType, qualifications, weekShifts, timezone}: Circumstances,
): Candidate[] {
  const lengthOf = shiftMinutesIn(timezone);
  const scheduled = new Map<string, number>();
  for (const shift of weekShifts.filter(isWorking)) {
    scheduled.set(shift.memberId, (scheduled.get(shift.memberId) ?? 0) + lengthOf(shift));
  }

  return people
    .filter(person => isOnRoster(person) && !obstacleToCovering(person, vacancy))
    .map(person => {
      const own = workingShiftOf(person);
      const weekMinutes = scheduled.get(person.id) ?? 0;
      const added = lengthOf(vacancy.shift) - (own ? lengthOf(own) : 0);
      const candidate = {
        ...person,
        weekMinutes,
        overtime: weekMinutes + added > OVERTIME_AFTER_MINUTES,
        qualified: isQualified(qualifications.get(person.id) ?? [], vanType),
      };
      return {candidate, penalties: penaltiesOf(candidate)};
    })
    .sort(
      (a, b) =>
        a.penalties.map((penalty, index) => penalty - (b.penalties[index] ?? 0)).find(Boolean) ??
        compareText(a.candidate.member.displayName, b.candidate.member.displayName),
    )
    .map(({candidate}) => candidate);
}
