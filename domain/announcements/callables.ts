import {z} from 'zod';
import {defineCallable} from '../core/callable';
import {id, requiredText} from '../core/fields';

export const sendAnnouncement = defineCallable({
  name: 'sendAnnouncement',
  needs: ['writeAll', 'announcements'],
  input: z.object({title: requiredText(120), body: requiredText(5000), isPolicy: z.boolean()}),
  output: z.object({announcementId: id}),
});

export const remindOfPolicy = defineCallable({
  name: 'remindOfPolicy',
  needs: ['writeAll', 'announcements'],
  input: z.object({announcementId: id}),
  output: z.object({reminded: z.number()}),
});
