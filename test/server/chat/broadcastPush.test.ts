import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {defaultLevels, encodeGrants} from '../../../domain/access/permissions';
import {members} from '../../../domain/access/records';
import {broadcastChannelIdOf, directChannelIdOf} from '../../../domain/chat/channels';
import {registerPush} from '../../../domain/notifications/callables';
import {markStale, syncMembers} from '../../../functions/src/access/syncAccount';
import {messageArrived} from '../../../functions/src/chat/messageArrived';
import {createTeam} from '../../support/team';

let company, dispatcher, driver, colleague;

beforeEach(async () => {
  ({company, dispatcher, driver, colleague} = await createTeam());
  for (const person of [dispatcher, driver, colleague])
    await company.call(person, registerPush, {token: person.uid, language: 'en'});
});

async function reached(channelId = broadcastChannelIdOf(company.orgId)) {
  const tokens = new Set();
  async function send(pushes) {
    for (const {token} of pushes) tokens.add(token);
    return {deadTokens: []};
  }
  // It isn't stored, or the emulator's own trigger might react first and push elsewhere.
  const [id, now] = [randomUUID(), Timestamp.now()];
  const data = () => ({
    orgId: company.orgId,
    ownerUid: dispatcher.uid,
    memberId: dispatcher.id,
    senderName: dispatcher.name,
    channelId,
    text: 'Gate 2 today',
    imageId: null,
    sequence: 1,
    sentAt: now,
    updatedAt: now,
  });
  await messageArrived.run({...company.server, push: {send}}, {id, ref: {path: id}, data});
  return tokens;
}

describe('a push @comms', () => {
  test('goes to the company for a broadcast, and to one person for a direct message', async () => {
    expect(await reached()).toEqual(new Set([driver.uid, colleague.uid]));
    const direct = directChannelIdOf(company.orgId, dispatcher.uid, driver.uid);
    expect(await reached(direct)).toEqual(new Set([driver.uid]));
  });

  test.each([
    ['has left', {active: false}],
    [
      'lost the permission',
      {grants: encodeGrants('driver', {...defaultLevels('driver'), broadcast: 'none'})},
    ],
  ])('passes over someone who %s, before and after their claims follow', async (_name, loss) => {
    await company.change(change => {
      change.update(members, driver.id, loss);
      markStale(change, {id: driver.id, userId: driver.uid});
    });
    expect(await reached()).toEqual(new Set([colleague.uid]));
    await syncMembers(company.server, [driver.id]);
    expect(await reached()).toEqual(new Set([colleague.uid]));
  });
});
