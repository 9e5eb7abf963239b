import {z} from 'zod';
import {defineCallable} from '../core/callable';
import {id, requiredText} from '../core/fields';
import {errorKey} from '../core/refusal';

export const MAX_OTHERS_IN_GROUP = 249;

export const saveGroup = defineCallable({
  name: 'saveGroup',
  needs: ['writeAll', 'chat'],
  input: z.object({
    /** Null creates a group. */
    channelId: id.nullable(),
    name: requiredText(60),
    /** Beside the caller, who is always in. */
    memberIds: z.array(id).min(1).max(MAX_OTHERS_IN_GROUP, errorKey('chat:errors.groupTooLarge')),
  }),
  output: z.object({channelId: id}),
});
