import type {Filter} from '../../../../domain/core/collection';
import {incidentCases, type IncidentCase} from '../../../../domain/incidents/records';
import type {Company} from '../../../context/CompanyContext';
import type {LiveQuery} from '../../../services/data/liveQuery';

export type CaseFilter = Filter<keyof IncidentCase>;

/** Everyone's cases for staff, and a driver's own. */
export const casesQuery = (
  {me, can}: Company,
  ...where: CaseFilter[]
): LiveQuery<IncidentCase> => ({
  collection: incidentCases,
  where: can('readAll', 'incidents') ? where : [['driverId', '==', me.id], ...where],
});
