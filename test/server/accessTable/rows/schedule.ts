import {availability} from '../../../../domain/schedule/availability';
import {
  cancelLeave,
  copyLastWeek,
  decideTimeOff,
  discardDraftDay,
  discardDraftWeek,
  draftDayOff,
  draftShift,
  publishWeek,
  requestTimeOff,
  withdrawTimeOff,
} from '../../../../domain/schedule/callables';
import {shiftDrafts} from '../../../../domain/schedule/drafts';
import {shifts} from '../../../../domain/schedule/shifts';
import {timeOffRequests} from '../../../../domain/schedule/timeOff';
import {aboutDriver, MEMBERS, SELF_AND_STAFF, STAFF, type AccessRows} from '../table';

export const scheduleRows: AccessRows = {
  collections: [
    {collection: shifts, example: aboutDriver, readers: SELF_AND_STAFF},
    {collection: shiftDrafts, example: aboutDriver, readers: STAFF},
    {collection: timeOffRequests, example: aboutDriver, readers: SELF_AND_STAFF},
    {
      collection: availability,
      example: ({driver}) => ({
        id: driver.id,
        weekly: {0: 'unavailable'},
        dates: {'2030-03-05': 'preferred', '2030-03-10': 'available'},
      }),
      readers: SELF_AND_STAFF,
      owned: true,
    },
  ],
  callables: [
    ...[requestTimeOff, withdrawTimeOff].map(callable => ({callable, callers: MEMBERS})),
    ...[
      draftShift,
      draftDayOff,
      discardDraftDay,
      discardDraftWeek,
      copyLastWeek,
      publishWeek,
      decideTimeOff,
      cancelLeave,
    ].map(callable => ({callable, callers: STAFF})),
  ],
};
