import {doc, setDoc} from 'firebase/firestore';
import {members} from '../../../domain/access/records';
import {receiptIdOf, receipts} from '../../../domain/receipts/records';
import {removeScoreWeek, sendCoachingNote} from '../../../domain/scores/callables';
import {coachingNotes} from '../../../domain/scores/records';
import {BAD_WEEK, carl, giveId, publish, rita, startOfWeek} from '../../support/scores';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed, ownedBy} from '../support/rules';

let team;
beforeEach(async () => {
  team = await createTeam();
});

const send = (more = {}) =>
  team.company.call(team.owner, sendCoachingNote, {
    memberId: team.driver.id,
    topic: 'Photos',
    body: 'Show the door.',
    metricKey: null,
    ...more,
  });
const theNote = async () => (await team.company.read.list({collection: coachingNotes}))[0];
const receiptOf = (note, person, acknowledgedAt) => ({
  collection: receipts,
  id: receiptIdOf('coaching', note.id, 1, person.uid),
  fields: {
    subjectType: 'coaching',
    subjectId: note.id,
    version: 1,
    contentHash: null,
    signatureId: null,
    acknowledgedAt,
  },
});

test('a note follows its metric through the three weeks after it', async () => {
  await giveId(team, team.driver, 'ARITA');
  await publish(team, 34, [rita(BAD_WEEK), carl()]);
  await send({metricKey: 'pod'});
  const before = {week: '2026-W34', text: '98.1%', value: 98.1};
  expect((await theNote()).metric).toEqual({
    key: 'pod',
    label: 'POD',
    better: 'higher',
    before,
    after: null,
  });

  await publish(team, 35, [rita({POD: 0.5})]);
  await publish(team, 37, [rita({POD: 0.1})]);
  await publish(team, 38, [rita()]);
  expect((await theNote()).metric).toMatchObject({
    before,
    after: {week: '2026-W37', text: '99.8%'},
  });
  await team.company.call(team.owner, removeScoreWeek, {weekStart: startOfWeek(37)});
  expect((await theNote()).metric).toMatchObject({
    before,
    after: {week: '2026-W35', text: '99.0%'},
  });
});

test('only its driver acknowledges a note, and a wrong clock can’t backdate that', async () => {
  const {company, driver, colleague} = team;
  await send();
  const note = await theNote();
  const {id, fields} = receiptOf(note, colleague, Date.now());
  const ref = doc(await firestoreAs(company, colleague), receipts.name, id);
  expect(await isAllowed(setDoc(ref, ownedBy(company, colleague, receipts, fields)))).toBe(false);
  await company.arrive(colleague, receiptOf(note, colleague, Date.now()));
  expect((await theNote()).acknowledgedAt).toBeNull();

  await company.arrive(driver, receiptOf(note, driver, 1000));
  expect((await theNote()).acknowledgedAt).toBe(note.sentAt);
});

test('a note is refused for a leaver, another company’s driver or an unknown metric', async () => {
  const other = await createTeam();
  await team.company.change(change => change.update(members, team.colleague.id, {active: false}));
  await expect(send({memberId: team.colleague.id})).rejects.toThrow('scores:errors.cannotReceive');
  await expect(send({memberId: other.driver.id})).rejects.toThrow('common:errors.notFound');
  await expect(send({metricKey: 'pod'})).rejects.toThrow('scores:errors.metricGone');
  expect(await theNote()).toBeUndefined();
});
