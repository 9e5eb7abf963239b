import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {id, ownedRecord} from '../core/fields';

/** The channels that a member wants no pushes for. Its id is the member's, and only they read it. */
export const chatMutes = defineCollection({
  name: 'chatMutes',
  pulseBy: 'memberId',
  schema: ownedRecord.extend({channelIds: z.array(id)}),
  replaceable: true,
});
