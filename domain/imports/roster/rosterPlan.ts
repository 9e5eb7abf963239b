import {z} from 'zod';
import {mayManage} from '../../access/people';
import type {Member, Phone} from '../../access/records';
import {defineCallable} from '../../core/callable';
import {indexById} from '../../core/lists';
import {
  mergeKeepingEdits,
  replaceEditsSchema,
  type ImportedValues,
  type Remembered,
} from '../importedValues';
import {byTransporterId, transporterIdSchema, type Person} from '../people';
import {outcomeOf, skipping, tallySchema, type Entry} from '../plan';
import {distinctRows, PEOPLE_PER_CALL} from '../rowLists';
import {rosterRowSchema, type RosterRow} from './rosterFile';

export const importRoster = defineCallable({
  name: 'importRoster',
  needs: ['writeAll', 'members'],
  input: z.object({
    rows: distinctRows(rosterRowSchema, PEOPLE_PER_CALL, [
      row => row.transporterId,
      row => (row.active ? row.email : null),
    ]),
    /** Those whose deactivation or rehire a person has confirmed. */
    confirmed: z.array(transporterIdSchema).default([]),
    replaceEdits: replaceEditsSchema,
  }),
  output: tallySchema,
  slow: true,
});
type Request = z.output<typeof importRoster.input>;

export interface RosterRecords {
  actor: Pick<Member, 'id' | 'role'>;
  people: readonly Person[];
  phones: readonly Phone[];
  imported: readonly ImportedValues[];
}

export interface RosterEntry extends Entry<RosterRow> {
  memberId: string | null;
  /** What the file asks for, and only a confirmation brings about. */
  toConfirm: 'deactivate' | 'rehire' | null;
  remember: Remembered;
}

const COMPARED = ['transporterId', 'name', 'active', 'phone', 'qualifications'] as const;

function planNewcomer(row: RosterRow, {role}: RosterRecords['actor']): RosterEntry {
  const entry: RosterEntry = {
    id: row.transporterId,
    outcome: 'new',
    before: null,
    after: row,
    kept: [],
    notes: [],
    memberId: null,
    toConfirm: null,
    remember: {},
  };
  if (!row.active) return skipping(entry, 'imports:rowNotes.inactiveNewcomer');
  if (!row.email) return skipping(entry, 'imports:rowNotes.noEmail');
  return mayManage(role, 'driver') ? entry : skipping(entry, 'imports:rowNotes.outranked');
}

export function planRoster(request: Request, records: RosterRecords): RosterEntry[] {
  const {actor, people} = records;
  const byId = byTransporterId(people);
  const byEmail = new Map(people.map(person => [person.email, person]));
  const phones = indexById(records.phones.filter(phone => !phone.hidden));
  const imported = indexById(records.imported);
  const confirmed = new Set(request.confirmed);

  function planMember(row: RosterRow, person: Person): RosterEntry {
    const phone = phones.get(person.id);
    const before: RosterRow = {
      transporterId: person.transporterId ?? '',
      name: person.displayName,
      email: person.email,
      active: person.active,
      phone: phone?.number ?? null,
      qualifications: person.qualifications,
    };
    const {merged, kept, remember} = mergeKeepingEdits(
      before,
      {name: row.name, qualifications: row.qualifications, phone: phone ? row.phone : null},
      imported.get(person.id)?.values ?? {},
      request.replaceEdits,
    );
    // Its owner may hide a number later, so no copy of it is kept.
    delete remember.phone;

    const asks = row.active !== person.active && person.id !== actor.id;
    const active = asks && confirmed.has(row.transporterId) ? row.active : person.active;
    const after = {...merged, transporterId: row.transporterId, active};
    const entry: RosterEntry = {
      id: row.transporterId,
      outcome: outcomeOf(before, after, COMPARED),
      before,
      after,
      kept: kept.map(field => `imports:fields.${field}` as const),
      notes: [],
      memberId: person.id,
      toConfirm: null,
      remember,
    };
    if (!mayManage(actor.role, person.role) && (asks || entry.outcome === 'changed')) {
      return skipping(entry, 'imports:rowNotes.outranked');
    }
    if (asks) entry.toConfirm = row.active ? 'rehire' : 'deactivate';
    if (active !== row.active) {
      entry.notes.push({key: `imports:rowNotes.${active ? 'staysActive' : 'staysInactive'}`});
    }
    if (row.email && row.email !== person.email) {
      entry.notes.push({key: 'imports:rowNotes.emailKept', params: {email: row.email}});
    }
    return entry;
  }

  return request.rows.map(row => {
    const known = byId.get(row.transporterId);
    if (known) return planMember(row, known);
    const holder = row.active ? byEmail.get(row.email ?? '') : undefined;
    if (holder?.transporterId === null) return planMember(row, holder);
    const newcomer = planNewcomer(row, actor);
    return holder
      ? skipping(newcomer, 'imports:rowNotes.emailTaken', {name: holder.displayName})
      : newcomer;
  });
}
