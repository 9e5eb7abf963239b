import {members} from '../../../domain/access/records';
import {saveGroup} from '../../../domain/chat/callables';
import {channels, newChannel} from '../../../domain/chat/channels';
import {Refusal} from '../../../domain/core/refusal';
import {handle} from '../core/handlers';
import {membershipOf} from './membership';

export const saveGroupHandler = handle(saveGroup, async ({change, actor, input}) => {
  const {name} = input;
  const group = input.channelId
    ? await change.require(channels, input.channelId)
    : newChannel({id: change.newId(), type: 'group', memberIds: [actor.id]});
  if (group.type !== 'group' || !group.memberIds.includes(actor.id)) {
    throw new Refusal('common:errors.denied');
  }
  const chosen = await change.getAll(members, [actor.id, ...input.memberIds]);
  const membership = membershipOf(chosen.filter(person => person.active));
  change.set(channels, {...group, ...membership, name});

  // A phone reads only what changed, and a group that it may no longer read never would.
  for (const memberId of group.memberIds.filter(each => !(each in membership.memberNames))) {
    change.set(
      channels,
      newChannel({
        id: `${group.id}_without_${memberId}`,
        type: 'group',
        memberIds: [memberId],
        removedFrom: group.id,
      }),
    );
  }
  change.notify({
    to: membership.memberIds.filter(each => each !== actor.id && !(each in group.memberNames)),
    topic: 'chat',
    kind: 'chat:notices.added',
    params: {name: actor.displayName, group: name},
    target: {screen: 'Thread', params: {channelId: group.id}},
  });
  change.audit(actor, input.channelId ? 'chat:audit.groupEdited' : 'chat:audit.groupCreated', {
    size: membership.memberIds.length,
  });
  return {channelId: group.id};
});
