import {randomUUID} from 'node:crypto';
import {doc, getDoc, setDoc} from 'firebase/firestore';
import {addIncidentNote, MAX_NOTES, setIncidentStatus} from '../../../domain/incidents/callables';
import {
  caseIdOf,
  INCIDENT_TYPES,
  incidentCases,
  incidents,
} from '../../../domain/incidents/records';
import {MAX_INCIDENT_PHOTOS} from '../../../domain/incidents/report';
import {receipts} from '../../../domain/receipts/records';
import {fileIncident, idsOf, receiptBy, reportAbout, toldOf} from '../../support/comms';
import {createTeam} from '../../support/team';
import {firestoreAs, isAllowed, ownedBy} from '../support/rules';

let team, company;

beforeEach(async () => {
  team = await createTeam();
  company = team.company;
});

const caseOf = ({id}) => company.read.require(incidentCases, caseIdOf(company.orgId, id));

const mayStore = async (person, collection, {id = randomUUID(), ...fields}) =>
  isAllowed(
    setDoc(
      doc(await firestoreAs(company, person), collection.name, id),
      ownedBy(company, person, collection, fields),
    ),
  );

describe('incidents @comms', () => {
  test('a report asks the driver named and the other staff, once however often it is delivered', async () => {
    const van = await team.addVan('V-7');
    const incident = await fileIncident(team, {vehicleId: van.id});
    await fileIncident(team, {vehicleId: van.id}, incident.id);

    const opened = await caseOf(incident);
    expect(opened).toMatchObject({
      status: 'open',
      driverName: 'Rita Ruiz',
      reporterName: 'Dev Patel',
      vehicleLabel: 'V-7',
    });
    expect(idsOf(...opened.asked)).toEqual(idsOf(team.driver, team.owner));
    expect(await toldOf(company, 'incidents:notices.reported')).toEqual(
      idsOf(team.driver, team.owner),
    );
  });

  test('another company’s driver, van and photo stay out of a case', async () => {
    const other = await createTeam();
    const incident = await fileIncident(team, {
      driverId: other.driver.id,
      vehicleId: (await other.addVan('Theirs')).id,
    });
    expect(await caseOf(incident)).toMatchObject({
      driverName: null,
      vehicleLabel: null,
      asked: [{id: team.owner.id}],
    });

    const path = `files/${randomUUID()}`;
    await company.server.db
      .doc(path)
      .set({
        orgId: other.company.orgId,
        ownerUid: other.driver.uid,
        parentType: 'incidents',
        parentId: incident.id,
      });
    expect(await isAllowed(getDoc(doc(await firestoreAs(company, team.owner), path)))).toBe(false);
  });

  test('a driver reports and acknowledges only what is about themselves', async () => {
    const {driver, colleague, dispatcher} = team;
    expect(await mayStore(driver, incidents, reportAbout(colleague))).toBe(false);
    expect(await mayStore(dispatcher, incidents, reportAbout(colleague))).toBe(true);
    expect(
      await mayStore(colleague, receipts, receiptBy(colleague, await fileIncident(team))),
    ).toBe(false);
  });

  test('the rules take what the form allows, and no more', async () => {
    const photos = length => Array.from({length}, () => randomUUID());
    const mayReport = fields => mayStore(team.driver, incidents, reportAbout(team.driver, fields));
    for (const type of INCIDENT_TYPES) {
      expect(
        await mayReport({
          type,
          photoIds: photos(MAX_INCIDENT_PHOTOS),
          description: 'ñ'.repeat(4000),
        }),
      ).toBe(true);
    }
    for (const fields of [
      {type: 'alien'},
      {photoIds: photos(MAX_INCIDENT_PHOTOS + 1)},
      {photoIds: ['a/b']},
      {photoIds: ['']},
      {description: 'a'.repeat(4001)},
      {occurredAt: 1e15},
    ]) {
      expect(await mayReport(fields)).toBe(false);
    }
  });

  test('closing twice keeps both people’s words, and reopening is logged', async () => {
    const incident = await fileIncident(team);
    const change = (person, status, text) =>
      company.call(person, setIncidentStatus, {incidentId: incident.id, status, text});
    await change(team.dispatcher, 'closed', 'Settled');
    await change(team.owner, 'closed', 'Paid');
    await change(team.owner, 'open', '');

    expect(await caseOf(incident)).toMatchObject({
      status: 'open',
      notes: [
        {authorName: 'Dev Patel', text: 'Settled', status: 'closed'},
        {text: 'Paid', status: null},
        {text: '', status: 'open'},
      ],
    });
  });

  test('a full case refuses another note, and can still be closed', async () => {
    const incident = await fileIncident(team);
    const notes = Array(MAX_NOTES).fill({
      authorName: 'Dev Patel',
      at: 1,
      text: 'Note',
      status: null,
    });
    await company.change(change =>
      change.update(incidentCases, caseIdOf(company.orgId, incident.id), {notes}),
    );

    await expect(
      company.call(team.driver, addIncidentNote, {incidentId: incident.id, text: 'More'}),
    ).rejects.toThrow('incidents:errors.tooManyNotes');
    await company.call(team.owner, setIncidentStatus, {
      incidentId: incident.id,
      status: 'closed',
      text: '',
    });
    expect((await caseOf(incident)).status).toBe('closed');
  });
});
