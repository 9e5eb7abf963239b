import type {Member} from '../access/records';
import {indexById} from '../core/lists';
import {daysFrom} from '../core/time';
import {availabilityOn, type Availability, type AvailabilityState} from './availability';
import {
  indexDays,
  intendedPlan,
  obstacleToPlanning,
  obstacleToPublishing,
  type ScheduleDay,
  type Plan,
  type ScheduleRecords,
} from './drafts';
import {OVERTIME_AFTER_MINUTES, shiftMinutesIn} from './shifts';

type Clash = 'onLeave' | 'askedOff' | 'unavailable';

export interface PlannedCell extends ScheduleDay {
  /** The shift as it will stand once the draft is published. */
  plan: Plan | null;
  /** Zero unless they are expected at work. */
  minutes: number;
  availability: AvailabilityState;
  /** A stale draft is one that publishing will leave out. */
  flag: Clash | 'stale' | undefined;
}

export interface PlannedPerson {
  id: string;
  member: Member;
  cells: PlannedCell[];
  minutes: number;
  overtime: boolean;
}

export interface HeadCount extends Record<Plan['kind'], number> {
  date: string;
  total: number;
}

export interface WeekPlan {
  people: PlannedPerson[];
  days: HeadCount[];
  changes: number;
}

/** What speaks against a shift on this day. */
export function clashOn({
  timeOff,
  availability,
}: Pick<PlannedCell, 'timeOff' | 'availability'>): Clash | undefined {
  if (timeOff) return timeOff.status === 'approved' ? 'onLeave' : 'askedOff';
  return availability === 'unavailable' ? 'unavailable' : undefined;
}

export const isFlagged = ({overtime, cells}: PlannedPerson): boolean =>
  overtime || cells.some(cell => cell.flag);

/** The week with its draft laid over it. Those who have left show only while they have a shift. */
export function planWeek(
  records: ScheduleRecords & {availability: readonly Availability[]},
  weekStart: string,
  timezone: string,
): WeekPlan {
  const dayOf = indexDays(records);
  const stated = indexById(records.availability);
  const days = daysFrom(weekStart, 7).map(date => ({
    date,
    total: 0,
    route: 0,
    standby: 0,
    training: 0,
  }));

  const lengthOf = shiftMinutesIn(timezone);

  function planCell(memberId: string, count: HeadCount): PlannedCell {
    const day = dayOf(memberId, count.date);
    const plan = intendedPlan(day);
    const obstacle = obstacleToPlanning(day);
    const expected = plan !== null && obstacle !== 'calledOut';
    const availability = availabilityOn(stated.get(memberId), day.date);
    const stale = day.draft && obstacleToPublishing(day, day.draft);
    const clash = expected && obstacle !== 'worked' ? clashOn({...day, availability}) : undefined;
    if (expected) {
      count.total += 1;
      count[plan.kind] += 1;
    }
    return {
      ...day,
      plan,
      availability,
      minutes: expected ? lengthOf({date: day.date, ...plan}) : 0,
      flag: stale ? 'stale' : clash,
    };
  }

  const people = records.members
    .map(member => {
      const cells = days.map(count => planCell(member.id, count));
      const minutes = cells.reduce((sum, cell) => sum + cell.minutes, 0);
      return {id: member.id, member, cells, minutes, overtime: minutes > OVERTIME_AFTER_MINUTES};
    })
    .filter(({member, cells}) => member.active || cells.some(cell => cell.plan || cell.draft))
    .sort((a, b) => Number(b.member.role === 'driver') - Number(a.member.role === 'driver'));
  return {people, days, changes: records.drafts.length};
}
