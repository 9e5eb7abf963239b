import {allows, type Need} from '../../../domain/access/permissions';
import {members, staleAccounts, type Member} from '../../../domain/access/records';
import type {Channel} from '../../../domain/chat/channels';
import {chatMutes} from '../../../domain/chat/mutes';
import type {Unstamped} from '../core/change';
import {staffWho} from '../core/people';
import type {Reader} from '../core/reader';
import {peopleWithPhones} from '../notifications/pushDirectory';

export const needToRead = ({type}: Pick<Channel, 'type'>): Need => [
  'readOwn',
  type === 'broadcast' ? 'broadcast' : 'chat',
];

const mayRead = ({active, grants}: Member, need: Need): boolean => active && allows(grants, need);

/** Claims decide as the push is sent, so only the members whose claims may lag are read. */
async function wholeCompany(read: Reader, need: Need): Promise<string[]> {
  const [listed, marks] = await Promise.all([
    peopleWithPhones(read),
    read.list({collection: staleAccounts}),
  ]);
  const lagging = await read.getAll(
    members,
    marks.map(({id}) => id),
  );
  const barred = new Set(lagging.filter(person => !mayRead(person, need)).map(({id}) => id));
  return listed.filter(memberId => !barred.has(memberId));
}

async function audienceOf(
  read: Reader,
  channel: Unstamped<Channel>,
  senderId: string,
  pair: readonly Member[],
): Promise<string[]> {
  const need = needToRead(channel);
  // What a driver tells dispatch is for the staff, not for every other driver on the road.
  if (channel.type === 'dispatch') {
    const staff = await staffWho(read, need);
    if (!staff.includes(senderId)) return staff;
  }
  if (channel.type === 'dispatch' || channel.type === 'broadcast') return wholeCompany(read, need);
  const people = channel.type === 'direct' ? pair : await read.getAll(members, channel.memberIds);
  return people.filter(person => mayRead(person, need)).map(({id}) => id);
}

/**
 * The ids to address a message's push to. Those of a company-wide channel are checked as it is
 * sent, so the notice must carry `needToRead`. `pair` is a direct channel's two members.
 */
export async function peopleToWake(
  read: Reader,
  channel: Unstamped<Channel>,
  senderId: string,
  pair: readonly Member[],
): Promise<string[]> {
  const [audience, muting] = await Promise.all([
    audienceOf(read, channel, senderId, pair),
    read.list({collection: chatMutes, where: [['channelIds', 'array-contains', channel.id]]}),
  ]);
  const spared = new Set([senderId, ...muting.map(({memberId}) => memberId)]);
  return audience.filter(memberId => !spared.has(memberId));
}
