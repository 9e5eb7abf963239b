import type {Member} from '../access/records';
import {groupBy, indexById} from '../core/lists';
import {availabilityOn, type Availability, type AvailabilityState} from '../schedule/availability';
import {isWorking, type Shift} from '../schedule/shifts';
import {isLeaveOn, type TimeOffRequest} from '../schedule/timeOff';
import {isCalledOut} from './callOuts';
import type {Route} from './routes';

/** Everything about one person's date that decides what dispatch may ask of them. */
export interface PersonDay {
  id: string;
  member: Member;
  shift: Shift | null;
  routes: Route[];
  isHelper: boolean;
  onLeave: boolean;
  availability: AvailabilityState;
}

interface Records {
  members: readonly Member[];
  shifts: readonly Shift[];
  routes: readonly Route[];
  leave: readonly TimeOffRequest[];
  availability: readonly Availability[];
}

/** `shifts` and `routes` are those of the date. */
export function peopleOn(date: string, records: Records): PersonDay[] {
  const shiftOf = new Map(records.shifts.map(shift => [shift.memberId, shift]));
  const routesOf = groupBy(records.routes, route => route.memberId);
  const helpers = new Set(records.routes.flatMap(route => route.helperIds));
  const stated = indexById(records.availability);
  const away = new Set(
    records.leave.filter(request => isLeaveOn(request, date)).map(request => request.memberId),
  );
  return records.members.map(member => ({
    id: member.id,
    member,
    shift: shiftOf.get(member.id) ?? null,
    routes: routesOf.get(member.id) ?? [],
    isHelper: helpers.has(member.id),
    onLeave: away.has(member.id),
    availability: availabilityOn(stated.get(member.id), date),
  }));
}

export const workingShiftOf = ({shift}: PersonDay): Shift | null =>
  shift && isWorking(shift) ? shift : null;

/** Office staff count as drivers on the days that they have a shift. */
export const isOnRoster = ({member, shift}: PersonDay): boolean =>
  member.active && (member.role === 'driver' || shift !== null);

export type Absence = 'inactive' | 'onLeave' | 'calledOut';

/** Why someone can't be given any work that day. */
export function absenceOf({member, onLeave, shift}: PersonDay): Absence | null {
  if (!member.active) return 'inactive';
  if (onLeave) return 'onLeave';
  return isCalledOut(shift) ? 'calledOut' : null;
}

export type Duty = Absence | 'onRoute' | 'helping' | Shift['kind'] | 'off';

export function dutyOf(person: PersonDay): Duty {
  const absence = absenceOf(person);
  if (absence) return absence;
  if (person.routes.length > 0) return 'onRoute';
  return person.isHelper ? 'helping' : (workingShiftOf(person)?.kind ?? 'off');
}

export const ROSTER_GROUPS = ['working', 'free', 'out'] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

export function rosterGroupOf(person: PersonDay): RosterGroup {
  if (absenceOf(person)) return 'out';
  if (dutyOf(person) !== 'off') return 'working';
  return person.availability === 'unavailable' ? 'out' : 'free';
}
