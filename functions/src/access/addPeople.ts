import {claimsFor} from '../../../domain/access/claims';
import type {PersonDetails} from '../../../domain/access/people';
import {memberIdOf, members, phones, profiles, type Member} from '../../../domain/access/records';
import {indexById} from '../../../domain/core/lists';
import {searchable} from '../../../domain/core/text';
import type {Change} from '../core/change';
import {Reader} from '../core/reader';
import type {Server} from '../core/server';
import {transact} from '../core/transact';
import {requireRoom} from './accountRecords';
import {findUsers, issueUsers} from './authUsers';
import {grantsByRole} from './grants';
import {inGroups} from './pacing';
import {markStale, syncMembers} from './syncAccount';

const PEOPLE_IN_A_TRANSACTION = 100;

export type NewPerson = Pick<PersonDetails, 'email' | 'displayName' | 'role'> &
  Partial<PersonDetails & Pick<Member, 'joined'>>;

function writePerson(change: Change, userId: string, grants: string, person: NewPerson): void {
  const {email, role, displayName} = person;
  const id = memberIdOf(change.orgId, userId);
  change.set(members, {
    id,
    userId,
    role,
    grants,
    factorId: null,
    displayName,
    searchName: searchable(displayName),
    phoneHidden: false,
    active: true,
    joined: person.joined ?? false,
    deactivatedAt: null,
  });
  change.set(profiles, {
    id,
    memberId: id,
    email,
    transporterId: person.transporterId ?? null,
    payrollId: person.payrollId ?? null,
    qualifications: person.qualifications ?? [],
  });
  change.set(phones, {id, memberId: id, number: person.phone ?? null, hidden: false});
  markStale(change, {id, userId});
}

/**
 * Gives each person a membership, and an account if their email has none. Someone who is already a
 * member is left as they are, so it is safe to repeat. Returns their user ids, in order. With `by`,
 * each addition is audited.
 */
export async function addPeople(
  server: Server,
  orgId: string,
  people: readonly NewPerson[],
  by?: Pick<Member, 'id' | 'displayName'>,
): Promise<string[]> {
  const listed = people.map(person => ({...person, email: person.email.toLowerCase()}));
  const distinct = [...new Map(listed.map(person => [person.email, person])).values()];
  const [known, grantsAtStart] = await Promise.all([
    findUsers(
      server,
      distinct.map(({email}) => ({email})),
    ),
    grantsByRole(new Reader(server.db, orgId)),
  ]);
  const uids = new Map(known.map(({email, uid}) => [email, uid]));
  await requireRoom(server, [...uids.values()], orgId);

  const newcomers = distinct
    .filter(({email}) => !uids.has(email))
    .map(({email, role}) => ({
      email,
      customClaims: claimsFor([{orgId, grants: grantsAtStart[role]}]),
    }));
  for (const {email, uid} of await issueUsers(server, newcomers)) uids.set(email, uid);
  const uidOf = ({email}: NewPerson): string => uids.get(email) as string;
  const idOf = (person: NewPerson): string => memberIdOf(orgId, uidOf(person));

  await inGroups(distinct, PEOPLE_IN_A_TRANSACTION, group =>
    transact(server, orgId, async change => {
      const grants = await grantsByRole(change);
      const present = indexById(await change.getAll(members, group.map(idOf)));
      for (const person of group.filter(each => !present.has(idOf(each)))) {
        writePerson(change, uidOf(person), grants[person.role], person);
        const added = {name: person.displayName, role: `common:roles.${person.role}`};
        if (by) change.audit(by, 'company:audit.personAdded', added);
      }
    }),
  );
  await syncMembers(server, distinct.map(idOf));
  return listed.map(uidOf);
}
