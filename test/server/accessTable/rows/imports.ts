import {importedValues} from '../../../../domain/imports/importedValues';
import {linkTransporterId} from '../../../../domain/imports/people';
import {importRoster} from '../../../../domain/imports/roster/rosterPlan';
import {importRoutes} from '../../../../domain/imports/routes/routesPlan';
import {importSchedule} from '../../../../domain/imports/schedule/schedulePlan';
import {importVehicles} from '../../../../domain/imports/vehicles/vehiclesPlan';
import {ADMINS, STAFF, type AccessRows} from '../table';

const importersOf = {roster: ADMINS, vehicles: STAFF, routes: STAFF, schedule: STAFF};

export const importsRows: AccessRows = {
  collections: Object.entries(importersOf).map(([kind, readers]) => ({
    collection: importedValues,
    about: `of ${kind}`,
    example: ({driver}) => ({id: `${driver.id}_${kind}`, kind}),
    readers,
  })),
  callables: [
    {callable: importRoster, callers: importersOf.roster},
    {callable: importVehicles, callers: importersOf.vehicles},
    {callable: importRoutes, callers: importersOf.routes},
    {callable: importSchedule, callers: importersOf.schedule},
    {callable: linkTransporterId, callers: ADMINS},
  ],
};
