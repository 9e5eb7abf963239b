import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {addDays, HOUR, instantOf, MINUTE} from '../../../domain/core/time';
import {addIncidentNote, setIncidentStatus} from '../../../domain/incidents/callables';
import {incidents, type IncidentFacts} from '../../../domain/incidents/records';
import {acknowledgeAs} from '../acknowledging';
import type {Person} from '../localCompany';
import {nth, type Sample} from '../sample';

interface Story extends Pick<IncidentFacts, 'type' | 'description'> {
  about: number;
  reporter?: Person;
  daysAgo: number;
  time: string;
  photo?: Uint8Array;
  note: string;
  closed?: boolean;
}

export async function seedIncidents({
  company,
  manager,
  dispatcher,
  drivers,
  vans,
}: Sample): Promise<void> {
  async function tell({
    about,
    reporter,
    daysAgo,
    time,
    photo,
    note,
    closed,
    ...facts
  }: Story): Promise<void> {
    const driver = nth(drivers, about);
    const occurredAt = instantOf(addDays(company.today, -daysAgo), time, company.timezone);
    const files = photo ? [{id: randomUUID(), type: 'jpg' as const, content: photo}] : [];
    const incidentId = await company.arrive(reporter ?? driver, {
      collection: incidents,
      fields: {
        ...facts,
        occurredAt,
        driverId: driver.id,
        vehicleId: nth(vans, about).id,
        photoIds: files.map(({id}) => id),
      },
      files,
      arrivedAt: occurredAt + 14 * MINUTE,
    });
    await acknowledgeAs(
      company,
      manager,
      {type: 'incident', id: incidentId},
      {at: occurredAt + HOUR},
    );
    const later = company.with({now: () => occurredAt + 2 * HOUR});
    await (closed
      ? later.call(manager, setIncidentStatus, {incidentId, text: note, status: 'closed'})
      : later.call(manager, addIncidentNote, {incidentId, text: note}));
  }

  await Promise.all([
    tell({
      type: 'propertyDamage',
      about: 0,
      reporter: dispatcher,
      daysAgo: 1,
      time: '14:20',
      description:
        'The van brushed a mailbox post while pulling away from the curb on Winchester. The post leans and the side panel is scraped. Nobody was hurt, and Marisol spoke to the homeowner.',
      photo: await readFile('dev/sample/vanPhotos/scrape.jpg'),
      note: 'I called the homeowner. We will reset the post this week.',
    }),
    tell({
      type: 'dog',
      about: 4,
      daysAgo: 2,
      time: '16:05',
      description:
        'A loose dog came around the side of the house and caught my sleeve. No broken skin. I brought the package back.',
      note: 'Asked the station to put a dog warning on the address.',
    }),
    tell({
      type: 'injury',
      about: 7,
      daysAgo: 9,
      time: '11:40',
      description:
        'Slipped on an icy porch step and twisted my left ankle. I finished the route slowly.',
      note: 'Seen at the clinic and cleared for full duty. Ice cleats issued.',
      closed: true,
    }),
  ]);
}
