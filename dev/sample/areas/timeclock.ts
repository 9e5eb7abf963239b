import {randomUUID} from 'node:crypto';
import {orgs} from '../../../domain/access/records';
import {addDays, clockTimeAt, DAY, MINUTE, weekStartOf} from '../../../domain/core/time';
import {isWorking, shifts, shiftSpan, type Shift} from '../../../domain/schedule/shifts';
import {changePunch, getPoster, replaceStationCode} from '../../../domain/timeclock/callables';
import {newEntry} from '../../../domain/timeclock/entries';
import {punches, type PunchType} from '../../../domain/timeclock/punches';
import {timecardIdOf, type Entry} from '../../../domain/timeclock/timecards';
import {recordEntries} from '../../../functions/src/timeclock/recordEntries';
import {nth, type Sample} from '../sample';

const [FORGETFUL, FAST_CLOCK, NO_MEAL, NEVER_LEFT] = [1, 29, 27, 39];
const AT_THE_STATION = [2, 3, 5, 6, 7, 9, 10, 11, 14, 15];

/** What each of these drivers left out of their last shift. */
const LAPSES: Record<number, PunchType[]> = {
  [FORGETFUL]: ['out'],
  [FAST_CLOCK]: ['out'],
  [NO_MEAL]: ['mealStart', 'mealEnd'],
  [NEVER_LEFT]: ['out'],
};

function usualDay(shift: Shift, variety: number, timezone: string): Entry[] {
  const {from} = shiftSpan(shift, timezone);
  const meal = 255 + ((variety * 17) % 50);
  const minutesIn: [PunchType, number][] = [
    ['in', -((variety * 5) % 13)],
    ['mealStart', meal],
    ['mealEnd', meal + 30 + (variety % 4)],
    ['out', 470 + ((variety * 37) % 130)],
  ];
  return minutesIn.map(([type, minutes]) => {
    const at = from + minutes * MINUTE;
    return newEntry({id: randomUUID(), type, at, arrivedAt: at}, timezone);
  });
}

export async function seedTimeclock({
  company,
  manager,
  dispatcher,
  driver,
  drivers,
}: Sample): Promise<void> {
  const {server, today, timezone} = company;
  await company.with({now: () => server.now() - 30 * DAY}).call(manager, replaceStationCode, {});
  const [org, poster, scheduled] = await Promise.all([
    company.read.require(orgs, company.orgId),
    company.call(manager, getPoster, {}),
    company.read.list({collection: shifts, where: [['date', '<=', today]]}),
  ]);
  // The schedule goes back seven days, so its pattern is repeated to fill last week.
  const lastWeek = addDays(weekStartOf(today, org.weekStart), -7);
  const earlier = scheduled
    .filter(({date}) => date < today)
    .map(shift => ({...shift, date: addDays(shift.date, -7)}))
    .filter(({date}) => date >= lastWeek);
  const worked = drivers.map(({id}, index) =>
    [...earlier, ...scheduled]
      .filter(shift => shift.memberId === id && isWorking(shift))
      .flatMap((shift, day) => usualDay(shift, index + day * 3, timezone)),
  );
  const lastOf = (index: number, type: PunchType): Entry =>
    nth(worked, index).findLast(entry => entry.type === type && entry.date < today) as Entry;

  // The ordinary punches skip the trigger, which would take minutes for so many.
  await company.change(change =>
    Promise.all(
      drivers.map(({id: memberId}, index) => {
        const lapses = LAPSES[index]?.map(type => lastOf(index, type));
        const entries = nth(worked, index)
          .filter(
            ({date, type}) => date < today || (type === 'in' && AT_THE_STATION.includes(index)),
          )
          .filter(entry => !lapses?.includes(entry))
          .map(entry => {
            const at = Math.min(entry.at, server.now());
            return {...entry, at, arrivedAt: at};
          });
        return recordEntries({server, change, org}, {memberId, entries});
      }),
    ),
  );

  await company.arrive(nth(drivers, FORGETFUL), {
    collection: punches,
    fields: {type: 'forgotOut', at: lastOf(FORGETFUL, 'out').at, qrValue: null, offline: false},
  });
  const opened = server.now() - 95 * MINUTE;
  await company.arrive(dispatcher, {
    collection: punches,
    fields: {type: 'in', at: opened, qrValue: poster.value, offline: false},
    arrivedAt: opened,
  });
  const {at: arrivedAt} = lastOf(FAST_CLOCK, 'out');
  await company.arrive(nth(drivers, FAST_CLOCK), {
    collection: punches,
    fields: {type: 'out', at: arrivedAt + 26 * MINUTE, qrValue: poster.value, offline: false},
    arrivedAt,
  });
  const {id: entryId, date, at} = lastOf(0, 'in');
  await company.call(manager, changePunch, {
    timecardId: timecardIdOf(driver.id, weekStartOf(date, org.weekStart)),
    entryId,
    type: 'in',
    date,
    time: clockTimeAt(at - 25 * MINUTE, timezone),
    reason: 'Came in early to help stage carts.',
  });
}
