import type {Area} from '../../Navigations/area';

export interface IncidentsRoutes {
  Incidents: undefined;
}

export const incidentsArea: Area = {};
