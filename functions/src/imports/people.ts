import {members, profiles, type Profile} from '../../../domain/access/records';
import {chunksOf} from '../../../domain/core/lists';
import {Refusal} from '../../../domain/core/refusal';
import {linkTransporterId, peopleOf, type Person} from '../../../domain/imports/people';
import {editPerson} from '../access/membership';
import {handle} from '../core/handlers';
import type {Reader} from '../core/reader';

/** As many values as one `in` filter takes. */
const VALUES_PER_QUERY = 30;

type Wanted = Partial<Record<'transporterId' | 'email', readonly string[]>>;

/** Reads only the people whom some rows name, so a part of a file costs the same in any company. */
export async function findPeople(read: Reader, wanted: Wanted): Promise<Person[]> {
  const lookUp = (field: keyof Wanted): Promise<Profile[]>[] =>
    chunksOf([...new Set(wanted[field])], VALUES_PER_QUERY).map(values =>
      read.list({collection: profiles, where: [[field, 'in', values]]}),
    );
  const found = (await Promise.all([...lookUp('transporterId'), ...lookUp('email')])).flat();
  const memberIds = found.map(profile => profile.id);
  return peopleOf(await read.getAll(members, memberIds), found);
}

export const linkTransporterIdHandler = handle(linkTransporterId, async call => {
  const {memberId, transporterId} = call.input;
  const [holder] = await findPeople(call.change, {transporterId: [transporterId]});
  if (holder && holder.id !== memberId) {
    throw new Refusal('imports:errors.idTaken', {name: holder.displayName});
  }
  await editPerson(call.change, call, memberId, {transporterId});
});
