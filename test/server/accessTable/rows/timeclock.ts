import {randomUUID} from 'node:crypto';
import {
  addPunch,
  approveTimecards,
  changePunch,
  exportTimecards,
  getPoster,
  removePunch,
  reopenTimecard,
  replaceStationCode,
  reviewException,
} from '../../../../domain/timeclock/callables';
import {punches} from '../../../../domain/timeclock/punches';
import {stationCodeHashes, stationCodes} from '../../../../domain/timeclock/stationCode';
import {timecards} from '../../../../domain/timeclock/timecards';
import {aboutDriver, ADMINS, MEMBERS, SELF_AND_STAFF, STAFF, type AccessRows} from '../table';

export const timeclockRows: AccessRows = {
  collections: [
    {
      collection: punches,
      example: () => ({
        id: randomUUID(),
        type: 'in',
        at: Date.now(),
        qrValue: 'code',
        offline: false,
      }),
      readers: ['self'],
      owned: true,
    },
    {collection: timecards, example: aboutDriver, readers: SELF_AND_STAFF},
    {collection: stationCodes, example: aboutDriver, readers: []},
    {
      collection: stationCodeHashes,
      example: ({company}) => ({id: company.orgId}),
      readers: MEMBERS,
    },
  ],
  callables: [
    ...[getPoster, replaceStationCode, exportTimecards].map(callable => ({
      callable,
      callers: STAFF,
    })),
    ...[addPunch, changePunch, removePunch, reviewException, approveTimecards, reopenTimecard].map(
      callable => ({callable, callers: ADMINS}),
    ),
  ],
};
