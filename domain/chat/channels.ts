import {z} from 'zod';
import {memberIdOf} from '../access/records';
import {defineCollection} from '../core/collection';
import {companyRecord, id, instant} from '../core/fields';

export const CHANNEL_TYPES = ['dispatch', 'broadcast', 'group', 'direct'] as const;
export type ChannelType = (typeof CHANNEL_TYPES)[number];

/** Stands in `memberIds` for everyone with that permission, so hires and leavers need no upkeep. */
export const EVERYONE_WITH = {chat: '@chat', broadcast: '@broadcast'} as const;

const arrivalSchema = z.object({memberId: id, sentAt: instant});

const channelSchema = companyRecord.extend({
  type: z.enum(CHANNEL_TYPES),
  /** A group's. The other types are named in the reader's language, or after the other person. */
  name: z.string(),
  memberIds: z.array(id),
  /** By member id. */
  memberNames: z.record(id, z.string()),
  last: arrivalSchema
    .extend({sequence: z.number(), senderName: z.string(), text: z.string()})
    .nullable(),
  /** The latest arrivals, newest first, which unread counts come from. */
  recent: z.array(arrivalSchema),
  /** Set on the marker that tells one person's phone that they are out of this group. */
  removedFrom: id.nullable(),
});
export type Channel = z.infer<typeof channelSchema>;
export const channels = defineCollection({name: 'channels', schema: channelSchema});

export const newChannel = (
  channel: Pick<Channel, 'id' | 'type'> & Partial<Channel>,
): Omit<Channel, 'orgId' | 'updatedAt'> => ({
  name: '',
  memberIds: [],
  memberNames: {},
  last: null,
  recent: [],
  removedFrom: null,
  ...channel,
});

export const dispatchChannelIdOf = (orgId: string): string => `${orgId}_dispatch`;
export const broadcastChannelIdOf = (orgId: string): string => `${orgId}_broadcast`;

const directPrefix = (orgId: string): string => `${orgId}_direct_`;

/** The same from both sides, so two people have one channel, and can start it without signal. */
export const directChannelIdOf = (orgId: string, uid: string, otherUid: string): string =>
  directPrefix(orgId) + [uid, otherUid].sort().join('_');

/** The two member ids of a direct channel, and none for another type. */
export const directPairOf = (orgId: string, channelId: string): string[] =>
  channelId.startsWith(directPrefix(orgId))
    ? channelId
        .slice(directPrefix(orgId).length)
        .split('_')
        .map(uid => memberIdOf(orgId, uid))
    : [];

/** Drops the markers, and each saved group that its reader has since been removed from. */
export function stillJoined(held: readonly Channel[]): Channel[] {
  const removedAt = new Map(held.map(marker => [marker.removedFrom, marker.updatedAt]));
  return held.filter(
    channel => !channel.removedFrom && channel.updatedAt > (removedAt.get(channel.id) ?? 0),
  );
}

export const latestFirst = (a: Channel, b: Channel): number =>
  (b.last?.sentAt ?? b.updatedAt) - (a.last?.sentAt ?? a.updatedAt);
