import {allows, type Need} from '../../../domain/access/permissions';
import {members} from '../../../domain/access/records';
import type {Channel} from '../../../domain/chat/channels';
import {cursors} from '../../../domain/chat/cursors';
import type {Unstamped} from '../core/change';
import {activeMembers, staffWho} from '../core/people';
import type {Reader} from '../core/reader';

async function audienceOf(
  read: Reader,
  channel: Unstamped<Channel>,
  senderId: string,
): Promise<string[]> {
  const need: Need = ['readOwn', channel.type === 'broadcast' ? 'broadcast' : 'chat'];
  // What a driver tells dispatch is for the staff, not for every other driver on the road.
  if (channel.type === 'dispatch') {
    const staff = await staffWho(read, need);
    if (!staff.includes(senderId)) return staff;
  }
  const people = await (channel.type === 'group' || channel.type === 'direct'
    ? read.getAll(members, channel.memberIds)
    : activeMembers(read));
  return people.filter(person => person.active && allows(person.grants, need)).map(({id}) => id);
}

/** The ids of those who get a push for a message. */
export async function peopleToWake(
  read: Reader,
  channel: Unstamped<Channel>,
  senderId: string,
): Promise<string[]> {
  const [audience, muting] = await Promise.all([
    audienceOf(read, channel, senderId),
    read.list({
      collection: cursors,
      where: [
        ['channelId', '==', channel.id],
        ['muted', '==', true],
      ],
    }),
  ]);
  const spared = new Set([senderId, ...muting.map(({memberId}) => memberId)]);
  return audience.filter(memberId => !spared.has(memberId));
}
