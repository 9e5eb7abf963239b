import {DAY} from '../../../domain/core/time';
import {fieldOverrides} from '../../../firestore.indexes.json';
import {announce} from '../../support/comms';
import {createTeam} from '../../support/team';
import {rows} from '../accessTable/rows';

test('a notice expires after 90 days, and what it tells of stays', async () => {
  const team = await createTeam();
  const {server, orgId} = team.company;
  await announce(team);
  async function daysLeftIn(name) {
    const {docs} = await server.db.collection(name).where('orgId', '==', orgId).get();
    return docs
      .map(stored => stored.get('expiresAt'))
      .map(end => end && Math.round((end.toMillis() - Date.now()) / DAY));
  }
  expect(await daysLeftIn('notifications')).toEqual([90, 90, 90]);
  expect(await daysLeftIn('announcements')).toEqual([undefined]);
});

test('every collection with a lifespan has a time-to-live policy', () => {
  const expiring = rows
    .flatMap(area => area.collections ?? [])
    .flatMap(({collection}) => (collection.lifespan ? collection.name : []));
  const policies = fieldOverrides.flatMap(({ttl, collectionGroup}) => (ttl ? collectionGroup : []));
  expect(expiring).toContain('notifications');
  expect(policies).toEqual(expect.arrayContaining(expiring));
});
