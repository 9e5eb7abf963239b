import {randomUUID} from 'node:crypto';
import {files} from '../../../../domain/files/records';
import {addIncidentNote, setIncidentStatus} from '../../../../domain/incidents/callables';
import {caseIdOf, incidentCases, incidents} from '../../../../domain/incidents/records';
import {receipts} from '../../../../domain/receipts/records';
import {fileIncident, receiptBy, reportAbout} from '../../../support/comms';
import {SELF_AND_STAFF, STAFF, type AccessRows} from '../table';

const ownedByDriver = {readers: SELF_AND_STAFF, owned: true};
let noted;

export const incidentsRows: AccessRows = {
  collections: [
    {
      collection: incidents,
      example: ({driver}) =>
        reportAbout(driver, {id: randomUUID(), photoIds: [randomUUID(), randomUUID()]}),
      ...ownedByDriver,
    },
    {
      collection: incidentCases,
      example: async team => ({id: caseIdOf(team.company.orgId, (await fileIncident(team)).id)}),
      readers: SELF_AND_STAFF,
    },
    {
      collection: receipts,
      about: 'of an incident',
      example: async team => receiptBy(team.driver, await fileIncident(team)),
      ...ownedByDriver,
    },
    {
      collection: files,
      about: 'of an incident',
      example: async team => ({
        id: randomUUID(),
        type: 'jpg',
        parentType: 'incidents',
        parentId: (await fileIncident(team)).id,
        remotePath: null,
      }),
      ...ownedByDriver,
    },
  ],
  callables: [
    {
      callable: addIncidentNote,
      callers: SELF_AND_STAFF,
      input: async team => ({
        incidentId: (await (noted ??= fileIncident(team))).id,
        text: 'Seen at the clinic',
      }),
    },
    {callable: setIncidentStatus, callers: STAFF},
  ],
};
