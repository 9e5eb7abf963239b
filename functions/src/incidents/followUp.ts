import {Refusal} from '../../../domain/core/refusal';
import {addIncidentNote, MAX_NOTES, setIncidentStatus} from '../../../domain/incidents/callables';
import {caseIdOf, incidentCases, type IncidentStatus} from '../../../domain/incidents/records';
import type {Change} from '../core/change';
import {handle, type CompanyCall} from '../core/handlers';
import {concernedBy, noticeAbout} from './tell';

type FollowUp = CompanyCall<{incidentId: string; text: string; status?: IncidentStatus}>;

async function followUp({
  server,
  change,
  actor,
  input,
}: FollowUp & {change: Change}): Promise<void> {
  const {incidentId, text} = input;
  const found = await change.require(incidentCases, caseIdOf(change.orgId, incidentId));
  if (found.driverId !== actor.id && !actor.can('writeAll', 'incidents')) {
    throw new Refusal('common:errors.denied');
  }
  // When two people close it at once, the second one's words are kept as a plain note.
  const status = input.status && input.status !== found.status ? input.status : null;
  if (!status && text === '') return;
  if (text !== '' && found.notes.length >= MAX_NOTES) {
    throw new Refusal('incidents:errors.tooManyNotes', {max: MAX_NOTES});
  }
  change.update(incidentCases, found.id, {
    status: status ?? found.status,
    notes: [...found.notes, {authorName: actor.displayName, at: server.now(), text, status}],
  });
  const notice = noticeAbout(found, actor);
  change.notify({
    ...notice,
    to: await concernedBy(change, found.driverId, actor.id),
    kind: `incidents:notices.${status ?? 'noted'}`,
  });
  if (status) change.audit(actor, `incidents:audit.${status}`, notice.params);
}

export const addIncidentNoteHandler = handle(addIncidentNote, followUp);
export const setIncidentStatusHandler = handle(setIncidentStatus, followUp);
