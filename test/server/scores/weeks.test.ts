import {randomUUID} from 'node:crypto';
import {collection, getDocs, query, where} from 'firebase/firestore';
import {HOUR} from '../../../domain/core/time';
import {notifications} from '../../../domain/notifications/records';
import {
  awardBadge,
  clearScoreTarget,
  importScoreTargets,
  removeScoreWeek,
  setScoreTarget,
} from '../../../domain/scores/callables';
import {
  badges,
  scorePages,
  scoreTargets,
  scoreWeeks,
  weeklyScores,
} from '../../../domain/scores/records';
import {rowsInPages, sheetOf} from '../../../domain/scores/sheet';
import {stageRevision} from '../../../functions/src/scores/revisions';
import {BAD_WEEK, carl, giveId, publish, rita, rowsOfWeek, startOfWeek} from '../../support/scores';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed} from '../support/rules';

let team;
beforeEach(async () => {
  team = await createTeam();
  await giveId(team, team.driver, 'ARITA');
});

const all = stored => team.company.read.list({collection: stored});
const asOwner = (callable, input) => team.company.call(team.owner, callable, input);
const storedRows = async () =>
  (await all(weeklyScores)).map(row => `${row.transporterId} ${row.standing}`).sort();
const told = async () => (await all(notifications)).map(notice => notice.memberId).sort();
const held = async () =>
  (await all(badges)).map(({holder, kind, name}) => `${holder} ${kind} ${name}`).sort();

test('a republished week replaces the old one whole, and nobody is told twice', async () => {
  await giveId(team, team.colleague, 'ACARL');
  await publish(team, 38, [rita(), {transporterId: 'AGONE', name: 'Gil Gone'}]);
  await publish(team, 38, [rita(BAD_WEEK), carl()]);
  expect(await storedRows()).toEqual(['ACARL Platinum', 'ARITA Silver']);

  await asOwner(removeScoreWeek, {weekStart: startOfWeek(38)});
  for (const stored of [scoreWeeks, scorePages, weeklyScores, badges])
    expect(await all(stored)).toEqual([]);
  await publish(team, 38, [rita(), carl()], {weekStart: startOfWeek(39)});
  await publish(team, 38, [rita(), carl()], {weekStart: startOfWeek(37)});
  expect(await all(scoreWeeks)).toMatchObject([{week: '2026-W38', weekStart: startOfWeek(37)}]);
  expect(await storedRows()).toHaveLength(2);
  expect(await told()).toEqual([team.driver.id, team.colleague.id].sort());
});

test('filling in an older week tells nobody', async () => {
  await publish(team, 38, [carl()]);
  await publish(team, 37, [rita()]);
  expect(await told()).toEqual([]);
});

test('a late retry doesn’t bring back the week that it first published', async () => {
  const requestId = randomUUID();
  await publish(team, 38, [rita()], {}, requestId);
  await publish(team, 38, [rita()], {}, requestId);
  expect(await storedRows()).toEqual(['ARITA Platinum']);
  await publish(team, 38, [rita(BAD_WEEK)]);
  await publish(team, 38, [rita()], {}, requestId);
  expect(await storedRows()).toEqual(['ARITA Silver']);
});

test('of two imports of one week at once, one stands whole', async () => {
  const crowd = prefix =>
    Array.from({length: 260}, (_, n) => ({...carl(BAD_WEEK), transporterId: `${prefix}${n}`}));
  await Promise.all([publish(team, 38, crowd('X')), publish(team, 38, crowd('Y'))]);
  const [{revision}] = await all(scoreWeeks);
  const pages = await all(scorePages);
  expect(pages.map(page => page.revision)).toEqual([revision, revision]);
  expect(rowsInPages(pages)).toHaveLength(260);
  expect((await all(weeklyScores)).map(row => row.revision)).toEqual(Array(260).fill(revision));
});

test('an import that died halfway shows nothing, and a later one clears it away', async () => {
  const {server, orgId} = team.company;
  await stageRevision(
    server,
    orgId,
    {weekStart: startOfWeek(38), revision: 'dead'},
    sheetOf(rowsOfWeek(38, [carl()])),
  );
  expect(await all(scoreWeeks)).toEqual([]);
  await publish({...team, company: team.company.with({now: () => Date.now() + HOUR})}, 38, [
    rita(),
  ]);
  expect(await storedRows()).toEqual(['ARITA Platinum']);
});

test('a week with a driver twice is refused', async () => {
  const [row] = rowsOfWeek(38, [rita()]);
  await expect(publish(team, 38, [], {sheet: sheetOf([row, row])})).rejects.toThrow(
    'common:errors.invalid',
  );
  expect(await storedRows()).toEqual([]);
});

test('an unmatched row is its driver’s to read for as long as they have its ID', async () => {
  const {company, colleague} = team;
  await publish(team, 38, [rita(), carl()]);
  const db = await firestoreAs(company, colleague);
  const rowsOf = scoreId =>
    getDocs(
      query(
        collection(db, weeklyScores.name),
        where('orgId', '==', company.orgId),
        where('transporterId', 'in', [scoreId, colleague.email.toUpperCase()]),
      ),
    );
  expect(await isAllowed(rowsOf('ACARL'))).toBe(false);
  await giveId(team, colleague, 'ACARL');
  expect((await rowsOf('ACARL')).docs.map(row => row.get('name'))).toEqual(['Carl Wei Chen']);
  expect(await isAllowed(rowsOf('ARITA'))).toBe(false);
  await giveId(team, colleague, null);
  expect(await isAllowed(rowsOf('ACARL'))).toBe(false);
});

test.each([[[35, 36, 37, 38, 39]], [[39, 37, 35, 38, 36, 37]]])(
  'each badge is earned once, with weeks imported as %j',
  async order => {
    for (const number of order)
      await publish(team, number, [rita(), carl(number === 37 ? {} : BAD_WEEK)]);
    expect(await held()).toEqual([
      'ACARL mostImproved 2026-W37',
      'ACARL topTier 2026-W37',
      'ARITA streak 2026-W38',
      'ARITA topTier 2026-W35',
    ]);
  },
);

test('a corrected week takes back only the badges that no longer hold', async () => {
  for (const number of [35, 36, 37, 38]) await publish(team, number, [rita()]);
  await publish(team, 35, [rita(BAD_WEEK)]);
  expect(await held()).toEqual(['ARITA mostImproved 2026-W36', 'ARITA topTier 2026-W36']);
});

test('an owner awards a badge of one name once', async () => {
  const memberId = team.colleague.id;
  await asOwner(awardBadge, {memberId, name: 'Rescue hero'});
  await expect(asOwner(awardBadge, {memberId, name: 'rescue  HERO'})).rejects.toThrow(
    'scores:errors.badgeHeld',
  );
  expect(await held()).toEqual([`${memberId} byHand Rescue hero`]);
  expect(await told()).toEqual([memberId]);
});

test('a thresholds file replaces its own week’s, and leaves targets set by hand', async () => {
  const pod = target => ({metric: 'POD', better: 'higher', target});
  await asOwner(setScoreTarget, pod(96));
  await asOwner(setScoreTarget, pod(97));
  for (const [number, target] of [
    [38, 90],
    [38, 99],
    [30, 98],
  ])
    await asOwner(importScoreTargets, {weekStart: startOfWeek(number), targets: [pod(target)]});
  expect(await all(scoreTargets)).toMatchObject([
    {byHand: [pod(97)], imported: [{targets: [pod(98)]}, {targets: [pod(99)]}]},
  ]);
  await asOwner(clearScoreTarget, {metric: 'pod'});
  expect(await all(scoreTargets)).toMatchObject([{byHand: []}]);
});
