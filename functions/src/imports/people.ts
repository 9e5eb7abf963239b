import {members, profiles} from '../../../domain/access/records';
import {indexById} from '../../../domain/core/lists';
import {peopleOf, type Person} from '../../../domain/imports/people';
import type {Reader} from '../core/reader';

/** Reads one range of ids, so the sorted parts of a long file read each profile once between them. */
export async function findPeople(
  read: Reader,
  transporterIds: readonly string[],
  otherMemberIds: readonly string[] = [],
): Promise<Person[]> {
  const [first, ...later] = [...transporterIds].sort();
  if (!first) return [];
  const inRange = await read.list({
    collection: profiles,
    where: [
      ['transporterId', '>=', first],
      ['transporterId', '<=', later.at(-1) ?? first],
    ],
  });
  const wanted = new Set<string | null>(transporterIds);
  const found = indexById(inRange.filter(profile => wanted.has(profile.transporterId)));
  const others = await read.getAll(
    profiles,
    otherMemberIds.filter(id => !found.has(id)),
  );
  for (const profile of others) found.set(profile.id, profile);
  return peopleOf(await read.getAll(members, [...found.keys()]), [...found.values()]);
}
