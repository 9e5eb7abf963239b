import {registerPush, unregisterPush} from '../../../../domain/notifications/callables';
import {inboxMarks, notifications, pushPreferences, TOPICS} from '../../../../domain/notifications/records';
import {pushDirectory} from '../../../../functions/src/notifications/pushDirectory';
import {aboutDriver, PERSONAS, SIGNED_IN, type AccessRows} from '../table';

export const notificationsRows: AccessRows = {
  collections: [
    {collection: notifications, example: aboutDriver, readers: ['self']},
    {collection: pushDirectory, example: aboutDriver, readers: []},
    {
      collection: inboxMarks,
      example: ({driver}) => ({id: driver.id, seenUpTo: Date.now()}),
      readers: ['self'],
      owned: true,
    },
    {
      collection: pushPreferences,
      example: ({driver}) => ({id: driver.id, muted: [...TOPICS]}),
      readers: ['self'],
      owned: true,
    },
  ],
  callables: [
    {callable: registerPush, callers: SIGNED_IN},
    {callable: unregisterPush, callers: PERSONAS},
  ],
};
