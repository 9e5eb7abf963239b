import {randomUUID} from 'node:crypto';
import {temporaryFile} from '../../dev/headless/memoryFiles';
import {dispatchChannelIdOf} from '../../domain/chat/channels';
import {cursorIdOf, cursors} from '../../domain/chat/cursors';
import {messages} from '../../domain/chat/messages';
import {chatMutes} from '../../domain/chat/mutes';
import {addDays} from '../../domain/core/time';
import {inspections, newInspection} from '../../domain/fleet/inspections';
import {incidents} from '../../domain/incidents/records';
import {inboxMarks, pushPreferences, TOPICS} from '../../domain/notifications/records';
import {receiptIdOf, receipts} from '../../domain/receipts/records';
import {availability} from '../../domain/schedule/availability';
import {punches} from '../../domain/timeclock/punches';

async function photo({app, dice}) {
  const content = randomUUID().repeat(1 + dice.below(2000));
  return {...(await app.localFiles.keepPhoto(temporaryFile(content))), content};
}

const receipt = ({scope, serial}, subjectType, subjectId, more = {}) => ({
  collection: receipts,
  id: receiptIdOf(subjectType, subjectId, more.version ?? 1, scope.uid),
  fields: {
    subjectType,
    subjectId,
    version: 1,
    contentHash: null,
    signatureId: null,
    acknowledgedAt: serial,
    ...more,
  },
});

/** One of each kind that the app queues. `serial` makes every action's fields its own. */
export const ACTIONS = {
  async inspection(turn) {
    const {place, serial, dice} = turn;
    const sides = ['front', 'left', 'rear', 'right'].slice(dice.below(5));
    const files = await Promise.all(sides.map(() => photo(turn)));
    const photos = Object.fromEntries(sides.map((side, index) => [side, files[index].id]));
    return {
      collection: inspections,
      files,
      fields: newInspection({
        vehicleId: place.vanId,
        date: place.today,
        submittedAt: place.began + serial,
        photos,
      }),
    };
  },
  punch: ({place, serial, dice}) => ({
    collection: punches,
    fields: {
      type: dice.pick(['in', 'out']),
      at: place.began - serial * 1_000_000,
      qrValue: place.code,
      offline: true,
    },
  }),
  async message(turn) {
    const channelId = dispatchChannelIdOf(turn.scope.orgId);
    const files = turn.dice.chance(0.2) ? [await photo(turn)] : [];
    const fields = {
      channelId,
      senderName: turn.user.name,
      text: `Stop ${turn.serial}`,
      imageId: files[0]?.id ?? null,
      sequence: turn.serial,
    };
    return {collection: messages, parentId: channelId, files, fields};
  },
  async incident(turn) {
    const file = await photo(turn);
    const fields = {
      type: 'dog',
      driverId: turn.memberId,
      vehicleId: null,
      occurredAt: turn.place.began,
      description: `Dog ${turn.serial}`,
      photoIds: [file.id],
    };
    return {collection: incidents, files: [file], fields};
  },
  acknowledgement(turn) {
    const policyId = turn.place.policyIds[turn.nth('policy')];
    return policyId && receipt(turn, 'announcement', policyId);
  },
  async signature(turn) {
    const document = turn.place.documents[turn.nth('document')];
    if (!document) return undefined;
    const content = `<svg id="${turn.serial}"/>`;
    const file = {...(await turn.app.localFiles.keepDrawing(content)), content};
    return {
      ...receipt(turn, 'document', document.id, {
        contentHash: document.contentHash,
        signatureId: file.id,
      }),
      files: [file],
    };
  },
  availability: ({memberId, place, serial}) => ({
    collection: availability,
    id: memberId,
    fields: {weekly: {}, dates: {[addDays(place.today, serial)]: 'unavailable'}},
  }),
  readMark({memberId, scope, user, serial}) {
    const channelId = dispatchChannelIdOf(scope.orgId);
    return {
      collection: cursors,
      id: cursorIdOf(memberId, channelId),
      fields: {channelId, readerName: user.name, readUpTo: serial},
    };
  },
  chatMutes: ({memberId, scope, serial}) => ({
    collection: chatMutes,
    id: memberId,
    fields: {channelIds: [`${scope.orgId}_${serial}`]},
  }),
  inboxMark: ({memberId, serial}) => ({
    collection: inboxMarks,
    id: memberId,
    fields: {seenUpTo: serial},
  }),
  preferences: ({memberId, dice}) => ({
    collection: pushPreferences,
    id: memberId,
    fields: {muted: TOPICS.filter(() => dice.chance(0.5))},
  }),
};
