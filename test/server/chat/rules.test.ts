import {randomUUID} from 'node:crypto';
import {collection, doc, getDocs, query, setDoc, Timestamp, where} from 'firebase/firestore';
import {savePermissions} from '../../../domain/access/callables';
import {members} from '../../../domain/access/records';
import {saveGroup} from '../../../domain/chat/callables';
import {
  broadcastChannelIdOf,
  directChannelIdOf,
  dispatchChannelIdOf,
} from '../../../domain/chat/channels';
import {cursorIdOf, cursors} from '../../../domain/chat/cursors';
import {messages} from '../../../domain/chat/messages';
import {HOUR} from '../../../domain/core/time';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed, ownedBy} from '../support/rules';

let team, company, dispatch;

beforeAll(async () => {
  team = await createTeam();
  company = team.company;
  dispatch = dispatchChannelIdOf(company.orgId);
});

const mayWrite = async (person, path, kind, fields) =>
  isAllowed(
    setDoc(doc(await firestoreAs(company, person), path), ownedBy(company, person, kind, fields)),
  );

const mayPost = (person, channelId, more = {}) =>
  mayWrite(person, `channels/${channelId}/messages/${randomUUID()}`, messages, {
    channelId,
    senderName: person.name,
    text: 'Hi',
    imageId: null,
    sequence: 1,
    ...more,
  });

const mayMark = (person, channelId, more = {}, id = cursorIdOf(person.id, channelId)) =>
  mayWrite(person, `cursors/${id}`, cursors, {
    channelId,
    readerName: person.name,
    readUpTo: 1,
    ...more,
  });

const mayRead = async (person, channelId) =>
  isAllowed(
    getDocs(
      query(
        collection(await firestoreAs(company, person), `channels/${channelId}/messages`),
        where('orgId', '==', company.orgId),
      ),
    ),
  );

describe('chat rules @comms', () => {
  test('everyone reads the broadcast, and only those permitted post to it', async () => {
    const broadcast = broadcastChannelIdOf(company.orgId);
    expect(await mayRead(team.driver, broadcast)).toBe(true);
    expect(await mayPost(team.driver, broadcast)).toBe(false);
    expect(await mayPost(team.dispatcher, broadcast)).toBe(true);
  });

  test.each([
    ['2,000 characters', {text: 'é'.repeat(2000)}, true],
    ['a photo alone', {text: '', imageId: randomUUID()}, true],
    ['2,001 characters', {text: 'a'.repeat(2001)}, false],
    ['nothing', {text: ''}, false],
    ['another’s name', {senderName: 'Olga Owens'}, false],
    ['a time of its own', {sentAt: Timestamp.fromMillis(1)}, false],
    ['another channel’s id', {channelId: 'elsewhere'}, false],
  ])('a message with %s', async (_name, fields, allowed) => {
    expect(await mayPost(team.driver, dispatch, fields)).toBe(allowed);
  });

  test('a message queued before a rename is still taken', async () => {
    const person = await team.hire('Ann Old');
    await company.change(change =>
      change.update(members, person.id, {displayName: 'Ann New', formerNames: ['Ann Old']}),
    );
    expect(await mayPost(person, dispatch)).toBe(true);
  });

  test('a read tick can’t be given for someone else, or ahead of time', async () => {
    const {driver, colleague} = team;
    expect(await mayMark(driver, dispatch)).toBe(true);
    expect(await mayMark(driver, dispatch, {readUpTo: Date.now() + HOUR})).toBe(false);
    expect(await mayMark(driver, dispatch, {readerName: colleague.name})).toBe(false);
    expect(await mayMark(driver, dispatch, {}, cursorIdOf(colleague.id, dispatch))).toBe(false);
  });

  test('an owner is shut out of others’ direct chats, and of another company’s channels', async () => {
    const other = await createTeam();
    for (const channelId of [
      directChannelIdOf(company.orgId, team.driver.uid, team.colleague.uid),
      directChannelIdOf(other.company.orgId, team.owner.uid, other.driver.uid),
      dispatchChannelIdOf(other.company.orgId),
    ]) {
      for (const may of [mayRead, mayPost, mayMark])
        expect(await may(team.owner, channelId)).toBe(false);
    }
  });

  test('the company’s channels follow a hire, and a change of permission', async () => {
    const broadcast = broadcastChannelIdOf(company.orgId);
    const hired = await team.hire('Mia Moss', 'manager');
    const access = async () => [
      await mayRead(hired, dispatch),
      await mayPost(hired, dispatch),
      await mayRead(hired, broadcast),
    ];
    expect(await access()).toEqual([true, true, true]);

    const cells = [
      {role: 'manager', resource: 'broadcast', level: 'none'},
      {role: 'manager', resource: 'chat', level: 'readOwn'},
    ];
    await company.call(team.owner, savePermissions, {cells});
    expect(await access()).toEqual([true, false, false]);
  });

  test('removal from a group ends reading and posting at once', async () => {
    const {dispatcher, driver, colleague} = team;
    const {channelId} = await company.call(dispatcher, saveGroup, {
      channelId: null,
      name: 'Wave',
      memberIds: [driver.id],
    });
    expect(await mayRead(driver, channelId)).toBe(true);
    await company.call(dispatcher, saveGroup, {channelId, name: 'Wave', memberIds: [colleague.id]});
    expect(await mayRead(driver, channelId)).toBe(false);
    expect(await mayPost(driver, channelId)).toBe(false);
  });
});
