import {
  addPerson,
  deactivatePerson,
  hideMyPhone,
  joinCompany,
  rehirePerson,
  savePerson,
} from '../../../domain/access/callables';
import {requireRank} from '../../../domain/access/people';
import {memberIdOf, members, phones, profiles} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {handle, handleInSteps, type Handler} from '../core/handlers';
import type {Reader} from '../core/reader';
import {addPeople} from './addPeople';
import {handleThenSync} from './handleThenSync';
import {changeRole, deactivateMember, editPerson, rehireMember} from './membership';
import {markStale} from './syncAccount';

async function requireUnused(
  read: Reader,
  field: 'email' | 'transporterId',
  value: string | null,
  ownId?: string,
): Promise<void> {
  if (value === null) return;
  const holders = await read.list({collection: profiles, where: [[field, '==', value]], limit: 2});
  const other = holders.find(holder => holder.id !== ownId);
  if (!other) return;
  const {displayName} = await read.require(members, other.id);
  throw new Refusal(`company:errors.${field}Taken`, {name: displayName});
}

export const peopleHandlers: Handler[] = [
  handleInSteps(addPerson, async ({server, org, actor, read, input}) => {
    requireRank(actor.role, input.role);
    await requireUnused(read, 'email', input.email);
    await requireUnused(read, 'transporterId', input.transporterId);
    const [uid = ''] = await addPeople(server, org.id, [input], actor);
    return {memberId: memberIdOf(org.id, uid)};
  }),

  handleThenSync(savePerson, async (change, call) => {
    const {memberId, role, ...edit} = call.input;
    await editPerson(change, call, memberId, edit);
    await changeRole(change, call, memberId, role);
    await requireUnused(change, 'transporterId', edit.transporterId, memberId);
    return [memberId];
  }),

  handleThenSync(deactivatePerson, async (change, call) => {
    await deactivateMember(change, call, call.input.memberId);
    return [call.input.memberId];
  }),

  handleThenSync(rehirePerson, async (change, call) => {
    await rehireMember(change, call, call.input.memberId);
    return [call.input.memberId];
  }),

  handleThenSync(joinCompany, async (change, {actor}) => {
    change.update(members, actor.id, {joined: true});
    markStale(change, actor);
    return [actor.id];
  }),

  handle(hideMyPhone, async ({change, actor, input: {hidden}}) => {
    change.update(members, actor.id, {phoneHidden: hidden});
    change.update(phones, actor.id, {hidden});
  }),
];
