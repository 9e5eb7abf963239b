import {members} from '../../../domain/access/records';
import {channels, directPairOf, newChannel} from '../../../domain/chat/channels';
import {messages, previewOf, summaryWith} from '../../../domain/chat/messages';
import {onArrival} from '../core/area';
import {Reader} from '../core/reader';
import {membershipOf} from './membership';
import {needToRead, peopleToWake} from './peopleToWake';

export const messageArrived = onArrival({
  name: 'summarize',
  collection: messages,
  async work({server, change, record: message}) {
    const {channelId} = message;
    const [stored, pair] = await Promise.all([
      change.get(channels, channelId),
      change.getAll(members, directPairOf(change.orgId, channelId)),
    ]);
    // A direct channel comes into being with its first message, and its names are renewed by each.
    const channel =
      pair.length === 2
        ? newChannel({id: channelId, type: 'direct', ...stored, ...membershipOf(pair)})
        : stored;
    if (!channel) return;
    change.set(channels, {...channel, ...summaryWith(channel, message)});
    change.notify({
      // Outside the transaction, so that a broadcast doesn't lock every member.
      to: await peopleToWake(new Reader(server.db, change.orgId), channel, message.memberId, pair),
      needs: needToRead(channel),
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
