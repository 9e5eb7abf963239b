import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {id, optionalText, requiredText} from '../core/fields';
import {INCIDENT_STATUSES} from './records';

export const MAX_NOTES = 100;
const MAX_NOTE_LENGTH = 1000;

export const addIncidentNote = defineCallable({
  name: 'addIncidentNote',
  needs: ['writeOwn', 'incidents'],
  input: z.object({incidentId: id, text: requiredText(MAX_NOTE_LENGTH)}),
  output: done,
});

export const setIncidentStatus = defineCallable({
  name: 'setIncidentStatus',
  needs: ['writeAll', 'incidents'],
  input: z.object({
    incidentId: id,
    status: z.enum(INCIDENT_STATUSES),
    text: optionalText(MAX_NOTE_LENGTH),
  }),
  output: done,
});
