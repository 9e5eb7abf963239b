import {members} from '../../../domain/access/records';
import {channels, directPairOf, newChannel, type Channel} from '../../../domain/chat/channels';
import {messages, previewOf, summaryWith} from '../../../domain/chat/messages';
import {onArrival} from '../core/area';
import type {Unstamped} from '../core/change';
import {Reader} from '../core/reader';
import {membershipOf} from './membership';
import {peopleToWake} from './peopleToWake';

/** A direct channel comes into being with its first message, and its names are renewed by each. */
async function channelFor(read: Reader, id: string): Promise<Unstamped<Channel> | null> {
  const [stored, pair] = await Promise.all([
    read.get(channels, id),
    read.getAll(members, directPairOf(read.orgId, id)),
  ]);
  return pair.length === 2
    ? newChannel({id, type: 'direct', ...stored, ...membershipOf(pair)})
    : stored;
}

export const messageArrived = onArrival({
  name: 'summarize',
  collection: messages,
  async work({server, change, record: message}) {
    const {channelId} = message;
    const channel = await channelFor(change, channelId);
    if (!channel) return;
    change.set(channels, {...channel, ...summaryWith(channel, message)});
    change.notify({
      // Outside the transaction, so that a broadcast doesn't lock every member.
      to: await peopleToWake(new Reader(server.db, change.orgId), channel, message.memberId),
      pushOnly: true,
      topic: 'chat',
      kind: `chat:notices.${channel.type}`,
      params: {
        sender: message.senderName,
        group: channel.name,
        text: previewOf(`${message.imageId ? '📷 ' : ''}${message.text}`.trim()),
      },
      target: {screen: 'Thread', params: {channelId}},
    });
  },
});
