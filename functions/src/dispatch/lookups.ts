import {members} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import type {Seat} from '../../../domain/dispatch/booking';
import {peopleOn, type PersonDay} from '../../../domain/dispatch/personDay';
import {routes, type Route} from '../../../domain/dispatch/routes';
import {availability} from '../../../domain/schedule/availability';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import {timeOffRequests} from '../../../domain/schedule/timeOff';
import type {Reader} from '../core/reader';

export const routesBooking = (
  read: Reader,
  date: string,
  seat: Seat,
  bookedId: string,
): Promise<Route[]> =>
  read.list({
    collection: routes,
    where: [
      ['date', '==', date],
      [seat, '==', bookedId],
    ],
  });

export async function personOn(read: Reader, date: string, memberId: string): Promise<PersonDay> {
  const [member, shift, stated, driven, helped, leave] = await Promise.all([
    read.getAll(members, [memberId]),
    read.getAll(shifts, [shiftIdOf(memberId, date)]),
    read.getAll(availability, [memberId]),
    routesBooking(read, date, 'memberId', memberId),
    read.list({
      collection: routes,
      where: [
        ['date', '==', date],
        ['helperIds', 'array-contains', memberId],
      ],
    }),
    read.list({
      collection: timeOffRequests,
      where: [
        ['memberId', '==', memberId],
        ['end', '>=', date],
      ],
    }),
  ]);
  const [person] = peopleOn(date, {
    members: member,
    shifts: shift,
    availability: stated,
    routes: [...driven, ...helped.filter(route => route.memberId !== memberId)],
    leave,
  });
  if (!person) throw new Refusal('common:errors.notFound');
  return person;
}
