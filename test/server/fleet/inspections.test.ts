import {randomUUID} from 'node:crypto';
import {doc, setDoc} from 'firebase/firestore';
import {until} from '../../../dev/headless/headlessPhone';
import {members} from '../../../domain/access/records';
import {DAY, HOUR} from '../../../domain/core/time';
import {closeDefect, reviewInspection, saveChecklist} from '../../../domain/fleet/callables';
import {MAX_CHECKLIST_ITEMS} from '../../../domain/fleet/checklist';
import {defects} from '../../../domain/fleet/defects';
import {
  inspectionFlags,
  inspections,
  MAX_DAMAGE_MARKS,
  newInspection,
} from '../../../domain/fleet/inspections';
import {vehicles} from '../../../domain/fleet/vehicles';
import {notifications} from '../../../domain/notifications/records';
import {serveArrival} from '../../../functions/src/serve';
import {createI18n, word} from '../../../src/i18n/createI18n';
import {failing, inspect, markOn} from '../../support/inspections';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed, ownedBy} from '../support/rules';

let team, company, van;

async function setUp() {
  team = await createTeam();
  company = team.company;
  van = await team.addVan('V-1');
}

const all = collection => company.read.list({collection});
const storedVan = () => company.read.require(vehicles, van.id);
const worded = ({kind, params}, language) => word(createI18n(language), `${kind}.body`, params);

const send = (db, more) => {
  const fields = newInspection({
    vehicleId: van.id,
    date: company.today,
    submittedAt: Date.now(),
    ...more,
  });
  return isAllowed(
    setDoc(
      doc(db, 'inspections', randomUUID()),
      ownedBy(company, team.driver, inspections, fields),
    ),
  );
};

describe('an arriving inspection', () => {
  beforeEach(setUp);

  test('that found nothing marks the van as inspected and disturbs nobody', async () => {
    await inspect(company, team.driver, van);
    expect((await storedVan()).lastPreRoute).toEqual({
      date: company.today,
      memberId: team.driver.id,
    });
    expect([...(await all(defects)), ...(await all(notifications))]).toEqual([]);
  });

  test('opens a defect per failed item and tells staff once, however often it is delivered', async () => {
    const id = await inspect(company, team.driver, van, {items: failing('lights', 'wheels')});
    await serveArrival(company.server, await company.server.db.doc(`inspections/${id}`).get());

    expect((await storedVan()).openDefects).toMatchObject([
      {key: 'wheels', critical: true},
      {key: 'lights', critical: false},
    ]);
    expect(await all(defects)).toHaveLength(2);
    const notices = await all(notifications);
    expect(notices.map(notice => notice.memberId).sort()).toEqual(
      [team.owner.id, team.dispatcher.id].sort(),
    );
    expect(worded(notices[0], 'en')).toBe('Rita Ruiz reported a critical defect: Wheels +1');
    expect(worded(notices[0], 'es')).toBe('Rita Ruiz reportó una falla crítica: Rines +1');
  });

  test('joins a defect that is open, and opens a new one after it was closed', async () => {
    await inspect(company, team.driver, van, {items: failing('horn')});
    await inspect(company, team.colleague, van, {items: failing('horn')});
    const [defect, ...others] = await all(defects);
    expect(others).toEqual([]);

    const repair = {findingId: defect.id, note: 'New relay'};
    await company.with({now: () => 1234}).call(team.dispatcher, closeDefect, repair);
    expect((await company.read.require(defects, defect.id)).repair).toEqual({
      memberId: team.dispatcher.id,
      name: 'Dev Patel',
      at: 1234,
      note: 'New relay',
    });
    expect((await storedVan()).openDefects).toEqual([]);
    await expect(company.call(team.owner, closeDefect, repair)).rejects.toThrow('alreadyRepaired');

    await inspect(company, team.driver, van, {items: failing('horn')});
    expect(await all(defects)).toHaveLength(2);
  });

  test('made under an older checklist is taken, and keeps its own questions', async () => {
    const items = [{key: 'ramp', label: 'Loading ramp', critical: false, pass: false, note: ''}];
    await company.call(team.owner, saveChecklist, {
      items: [{key: 'dolly', label: 'Dolly', critical: true}],
    });
    expect(await send(await firestoreAs(company, team.driver), {items})).toBe(true);
    await until(async () => (await all(defects)).length > 0);

    expect(await all(defects)).toMatchObject([{label: 'Loading ramp', critical: false}]);
    expect(worded((await all(notifications))[0], 'en')).toBe('Rita Ruiz reported: Loading ramp');
  });

  test('that names another company’s van changes nothing there', async () => {
    const other = await createTeam();
    const before = await storedVan();
    await inspect(other.company, other.driver, van, {items: failing('brakes')});
    expect(await storedVan()).toEqual(before);
    expect(await other.company.read.list({collection: defects})).toEqual([]);
  });

  test('from before a deactivation is taken for a week, and flagged for review', async () => {
    const db = await firestoreAs(company, team.driver);
    const leave = deactivatedAt =>
      company.change(change =>
        change.update(members, team.driver.id, {active: false, deactivatedAt}),
      );
    const now = Date.now();

    await leave(now - 7 * DAY - HOUR);
    expect(await send(db, {submittedAt: now - 8 * DAY})).toBe(false);
    await leave(now - 6 * DAY);
    expect(await send(db, {submittedAt: now - 5 * DAY})).toBe(false);
    expect(await send(db, {submittedAt: now - 6 * DAY - HOUR})).toBe(true);
    await until(async () => (await all(inspectionFlags)).length > 0);

    const [flag] = await all(inspectionFlags);
    expect(flag).toMatchObject({inspectionId: (await all(inspections))[0].id, reviewerName: null});
    expect((await all(notifications))[0].kind).toBe('fleet:notices.afterDeactivation');
    await company.call(team.dispatcher, reviewInspection, {flagId: flag.id});
    await company.call(team.owner, reviewInspection, {flagId: flag.id});
    expect(await all(inspectionFlags)).toMatchObject([{reviewerName: 'Dev Patel'}]);
  });
});

describe('the rules', () => {
  beforeAll(setUp);
  const marks = count => ({damageMarks: Array(count).fill(markOn('left'))});
  const items = count => ({items: Array(count).fill(failing()[0])});

  test.each([
    ['the most marks', marks(MAX_DAMAGE_MARKS), true],
    ['one mark more', marks(MAX_DAMAGE_MARKS + 1), false],
    ['the longest checklist', items(MAX_CHECKLIST_ITEMS), true],
    ['one item more', items(MAX_CHECKLIST_ITEMS + 1), false],
    ['an unknown phase', {phase: 'lunch'}, false],
    ['an unknown side', {photos: {roof: randomUUID()}}, false],
    ['a time that is no time', {submittedAt: 9e15}, false],
  ])('on an inspection with %s', async (_case, fields, allowed) => {
    expect(await send(await firestoreAs(company, team.driver), fields)).toBe(allowed);
  });
});
