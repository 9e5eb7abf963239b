import {randomUUID} from 'node:crypto';
import {sendAnnouncement} from '../../domain/announcements/callables';
import {incidents} from '../../domain/incidents/records';
import {notifications} from '../../domain/notifications/records';
import {receiptIdOf} from '../../domain/receipts/records';

export async function announce({company, owner}, more = {}) {
  const policy = {title: 'No backing', body: 'Park on the street.', isPolicy: true, ...more};
  return {
    type: 'announcement',
    id: (await company.call(owner, sendAnnouncement, policy)).announcementId,
  };
}

export const reportAbout = (driver, more = {}) => ({
  type: 'dog',
  driverId: driver.id,
  vehicleId: null,
  occurredAt: Date.now(),
  description: 'A dog caught my sleeve.',
  photoIds: [],
  ...more,
});

export async function fileIncident({company, dispatcher, driver}, more = {}, id = randomUUID()) {
  await company.arrive(dispatcher, {collection: incidents, id, fields: reportAbout(driver, more)});
  return {type: 'incident', id};
}

export const receiptBy = (person, {type, id, version = 1, contentHash = null}) => ({
  id: receiptIdOf(type, id, version, person.uid),
  subjectType: type,
  subjectId: id,
  version,
  contentHash,
  signatureId: null,
  acknowledgedAt: Date.now(),
});

export const idsOf = (...people) => people.map(({id}) => id).sort();

export const toldOf = async (company, kind) =>
  (await company.read.list({collection: notifications, where: [['kind', '==', kind]]}))
    .map(({memberId}) => memberId)
    .sort();
