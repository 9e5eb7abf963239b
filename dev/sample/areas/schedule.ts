import {addDays, DAY, weekdayOf} from '../../../domain/core/time';
import {availability, type Stated} from '../../../domain/schedule/availability';
import {
  decideTimeOff,
  draftShift,
  requestTimeOff,
  type Decision,
} from '../../../domain/schedule/callables';
import {nth, type Sample} from '../sample';

/** Days count from today. The approved spans leave today's routes and standby list alone. */
const REQUESTS: [driver: number, first: number, last: number, string, Decision?, string?][] = [
  [0, -20, -20, 'Concert downtown', 'denied', 'We are short that day. The day after would work.'],
  [0, 5, 5, 'Dentist appointment', 'approved', 'Covered. Hope it goes well!'],
  [0, 16, 18, "My sister's wedding in San Antonio"],
  [35, -1, 1, 'Moving apartments', 'approved'],
  [12, 15, 19, 'Family trip', 'approved', 'Enjoy the break.'],
  [14, 4, 6, 'Citizenship interview and oath ceremony'],
  [7, 3, 3, 'Parent-teacher conference'],
];

async function seedTimeOff({company, manager, drivers}: Sample): Promise<void> {
  for (const [index, first, last, reason, decision, note = ''] of REQUESTS) {
    const then = company.with({now: () => Date.now() + Math.min(0, first - 2) * DAY});
    const span = {start: addDays(company.today, first), end: addDays(company.today, last)};
    const {id} = await then.call(nth(drivers, index), requestTimeOff, {...span, reason});
    if (decision) await then.call(manager, decideTimeOff, {id, decision, note});
  }
}

export async function seedSchedule(sample: Sample): Promise<void> {
  const {company, dispatcher, drivers} = sample;
  const inDays = (offset: number): string => addDays(company.today, offset);
  const usually = (preferred: number, unavailable: number): Stated => ({
    weekly: {
      [weekdayOf(inDays(preferred))]: 'preferred',
      [weekdayOf(inDays(unavailable))]: 'unavailable',
    },
    dates: {},
  });
  const stated: [driver: number, Stated][] = [
    [0, usually(2, 1)],
    [1, usually(0, 3)],
    [28, usually(0, 3)],
    [30, usually(0, 6)],
    [32, usually(1, 0)],
    [33, usually(4, 0)],
  ];

  await Promise.all(
    stated.map(([index, fields]) => {
      const person = nth(drivers, index);
      return company.arrive(person, {collection: availability, id: person.id, fields});
    }),
  );
  await seedTimeOff(sample);
  for (const index of [1, 12, 23]) {
    await company.call(dispatcher, draftShift, {
      memberId: nth(drivers, index).id,
      dates: [inDays(7)],
      kind: 'training',
      start: '08:00',
      end: '12:00',
    });
  }
}
