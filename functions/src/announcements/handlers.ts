import {allows} from '../../../domain/access/permissions';
import {remindOfPolicy, sendAnnouncement} from '../../../domain/announcements/callables';
import {
  announcements,
  audiences,
  missingFrom,
  tallyOf,
} from '../../../domain/announcements/records';
import {indexById} from '../../../domain/core/lists';
import {receiptsFor} from '../../../domain/receipts/rollCall';
import {handle} from '../core/handlers';
import {activeMembers} from '../core/people';

export const sendAnnouncementHandler = handle(sendAnnouncement, async call => {
  const {server, change, actor, input} = call;
  const id = change.newId();
  const readers = (await activeMembers(change)).filter(
    member => member.id !== actor.id && allows(member.grants, ['readOwn', 'announcements']),
  );
  change.set(announcements, {
    ...input,
    id,
    authorId: actor.id,
    authorName: actor.displayName,
    sentAt: server.now(),
  });
  if (input.isPolicy) {
    change.set(audiences, {
      id,
      driverIds: readers.filter(({role}) => role === 'driver').map(reader => reader.id),
      staffIds: readers.filter(({role}) => role !== 'driver').map(reader => reader.id),
      remindedAt: null,
    });
  }
  change.notify({
    to: readers.map(reader => reader.id),
    topic: 'announcements',
    kind: input.isPolicy ? 'announcements:notices.policy' : 'announcements:notices.news',
    params: {title: input.title, name: actor.displayName},
    target: {screen: 'Announcement', params: {announcementId: id}},
  });
  change.audit(actor, 'announcements:audit.sent', {title: input.title});
  return {announcementId: id};
});

export const remindOfPolicyHandler = handle(remindOfPolicy, async call => {
  const {server, change, actor, input} = call;
  const {announcementId} = input;
  const [{title}, audience, people, given] = await Promise.all([
    change.require(announcements, announcementId),
    change.require(audiences, announcementId),
    activeMembers(change),
    change.list(receiptsFor('announcement', announcementId)),
  ]);
  const missing = missingFrom(tallyOf(audience, indexById(people), given));
  change.update(audiences, announcementId, {remindedAt: server.now()});
  change.notify({
    to: missing,
    topic: 'announcements',
    kind: 'announcements:notices.reminder',
    params: {title},
    target: {screen: 'Announcement', params: {announcementId}},
  });
  change.audit(actor, 'announcements:audit.reminded', {title});
  return {reminded: missing.length};
});
