import {doc, getDoc, setDoc} from 'firebase/firestore';
import {defaultLevels, encodeGrants} from '../../../domain/access/permissions';
import {members} from '../../../domain/access/records';
import {daysFrom} from '../../../domain/core/time';
import {availability} from '../../../domain/schedule/availability';
import {draftDayOff} from '../../../domain/schedule/callables';
import {shiftIdOf} from '../../../domain/schedule/shifts';
import {createTeam} from '../../support/team';
import {firestoreAs, firestoreWith, isAllowed, ownedBy} from '../support/rules';

test('availability is taken only in its own shape, under its owner’s id @dispatch', async () => {
  const {company, driver, colleague} = await createTeam();
  const db = await firestoreAs(company, driver);
  const write = (fields, id = driver.id) =>
    isAllowed(
      setDoc(
        doc(db, availability.name, id),
        ownedBy(company, driver, availability, {weekly: {}, dates: {}, ...fields}),
      ),
    );
  const days = count =>
    Object.fromEntries(daysFrom('2031-01-01', count).map(day => [day, 'preferred']));

  expect(await write({})).toBe(true);
  expect(await write({dates: days(400)})).toBe(true);
  expect(await write({}, colleague.id)).toBe(false);
  for (const malformed of [
    {dates: days(401)},
    {dates: {tomorrow: 'preferred'}},
    {dates: {'2031-01-012031-01-02': 'preferred'}},
    {dates: {'2031-01-01': 'maybe'}},
    {weekly: {7: 'preferred'}},
    {weekly: ['preferred']},
    {note: 'extra'},
  ]) {
    expect(await write(malformed)).toBe(false);
  }
});

test('a driver who may read everyone’s shifts still can’t read a draft @dispatch', async () => {
  const {company, driver, colleague, dispatcher, addRoute} = await createTeam();
  const {memberId, date} = await addRoute('CX1', {memberId: colleague.id});
  await company.call(dispatcher, draftDayOff, {memberId, date});
  const grants = encodeGrants('driver', {...defaultLevels('driver'), schedule: 'read'});
  await company.change(change => change.update(members, driver.id, {grants}));
  const db = firestoreWith({uid: driver.uid, token: {orgs: {[company.orgId]: grants}}});
  const reads = collection => isAllowed(getDoc(doc(db, collection, shiftIdOf(memberId, date))));

  expect(await reads('shifts')).toBe(true);
  expect(await reads('shiftDrafts')).toBe(false);
});
