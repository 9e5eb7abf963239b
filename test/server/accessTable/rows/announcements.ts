import {remindOfPolicy, sendAnnouncement} from '../../../../domain/announcements/callables';
import {announcements, audiences} from '../../../../domain/announcements/records';
import {receipts} from '../../../../domain/receipts/records';
import {announce, receiptBy} from '../../../support/comms';
import {aboutDriver, ADMINS, MEMBERS, type AccessRows} from '../table';

export const announcementsRows: AccessRows = {
  collections: [
    {collection: announcements, example: aboutDriver, readers: MEMBERS},
    {collection: audiences, example: aboutDriver, readers: ADMINS},
    {
      collection: receipts,
      about: 'of a policy',
      example: async team => receiptBy(team.driver, await announce(team)),
      readers: ['self', ...ADMINS],
      owned: true,
    },
  ],
  callables: [sendAnnouncement, remindOfPolicy].map(callable => ({callable, callers: ['owner']})),
};
