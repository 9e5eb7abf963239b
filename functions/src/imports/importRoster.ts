import {memberIdOf, phones} from '../../../domain/access/records';
import {importedValues} from '../../../domain/imports/importedValues';
import {differIn, tallyOf} from '../../../domain/imports/plan';
import {
  importRoster,
  planRoster,
  type RosterEntry,
  type RosterRecords,
} from '../../../domain/imports/roster/rosterPlan';
import {addPeople, type NewPerson} from '../access/addPeople';
import {findUsers} from '../access/authUsers';
import {deactivateMember, editPerson, rehireMember} from '../access/membership';
import {syncMembers} from '../access/syncAccount';
import type {Change} from '../core/change';
import {handleInSteps, type CompanyCall} from '../core/handlers';
import type {Reader} from '../core/reader';
import {transact} from '../core/transact';
import {findPeople} from './people';
import {rememberImported} from './remember';

function newcomersIn(entries: readonly RosterEntry[]): NewPerson[] {
  return entries.flatMap(({outcome, after: {name, email, transporterId, phone, qualifications}}) =>
    outcome === 'new' && email
      ? {
          role: 'driver',
          displayName: name,
          email,
          transporterId,
          phone,
          qualifications: qualifications ?? [],
        }
      : [],
  );
}

async function applyChanges(
  change: Change,
  call: CompanyCall<unknown>,
  {memberId, before, after}: RosterEntry,
): Promise<void> {
  if (!memberId || !before) return;
  await editPerson(change, call, memberId, {
    displayName: after.name,
    transporterId: after.transporterId,
    qualifications: after.qualifications ?? undefined,
    phone: differIn(before, after, ['phone']) ? after.phone : undefined,
  });
  if (after.active === before.active) return;
  await (after.active ? rehireMember : deactivateMember)(change, call, memberId);
}

// Accounts can't be made inside a transaction, so newcomers go first and the rest is planned again.
export const importRosterHandler = handleInSteps(importRoster, async call => {
  const {server, org, actor, input} = call;
  const transporterIds = input.rows.map(row => row.transporterId);
  const emails = input.rows.flatMap(({email}) => (email ? {email} : []));
  const idsByEmail = (await findUsers(server, emails)).map(({uid}) => memberIdOf(org.id, uid));

  async function recordsIn(read: Reader): Promise<RosterRecords> {
    const people = await findPeople(read, transporterIds, idsByEmail);
    const ids = people.map(person => person.id);
    const [numbers, imported] = await Promise.all([
      read.getAll(phones, ids),
      read.getAll(importedValues, ids),
    ]);
    return {actor, people, phones: numbers, imported};
  }

  const planned = planRoster(input, await recordsIn(call.read));
  const newcomers = newcomersIn(planned);
  if (newcomers.length > 0) await addPeople(server, org.id, newcomers, actor);

  const changedIds = await transact(server, org.id, async change => {
    const records = await recordsIn(change);
    const entries = planRoster(input, records).filter(({outcome}) => outcome !== 'skipped');
    const changed = entries.filter(({outcome}) => outcome === 'changed');
    await Promise.all(changed.map(entry => applyChanges(change, call, entry)));
    const said = entries.flatMap(({memberId: id, remember}) => (id ? {id, values: remember} : []));
    rememberImported(change, 'roster', records.imported, said);
    return changed.flatMap(entry => entry.memberId ?? []);
  });
  await syncMembers(server, changedIds);
  return tallyOf(planned);
});
