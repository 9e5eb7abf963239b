import type {Member} from '../../../domain/access/records';
import type {IncidentCase} from '../../../domain/incidents/records';
import type {Notice} from '../../../domain/notifications/records';
import {staffWho} from '../core/people';
import type {Reader} from '../core/reader';

/** The driver named and the staff who read incidents, apart from the one who acted. */
export const concernedBy = async (
  read: Reader,
  driverId: string,
  actorId: string,
): Promise<string[]> =>
  [driverId, ...(await staffWho(read, ['readAll', 'incidents']))].filter(id => id !== actorId);

export const noticeAbout = (
  {incidentId, type, driverName}: IncidentCase,
  actor: Member,
): Omit<Notice, 'to' | 'kind'> => ({
  topic: 'incidents',
  params: {type: `incidents:types.${type}`, driver: driverName ?? '', name: actor.displayName},
  target: {screen: 'Incident', params: {incidentId}},
});
