import type {Area} from '../../Navigations/area';
import WaitingIncidents from './components/WaitingIncidents';
import IncidentScreen from './IncidentScreen';
import IncidentsScreen from './IncidentsScreen';
import ReportScreen from './ReportScreen';

export interface IncidentsRoutes {
  Incidents: undefined;
  Incident: {incidentId: string};
  IncidentReport: undefined;
}

export const incidentsArea: Area = {
  screens: {Incidents: IncidentsScreen, Incident: IncidentScreen, IncidentReport: ReportScreen},
  destinations: (['mine', 'team'] as const).map(group => ({
    screen: 'Incidents',
    label: 'incidents:titles.list',
    icon: 'warning-outline',
    tone: 'danger',
    group,
    shortcut: true,
    shown: ({can}) =>
      can('readOwn', 'incidents') && can('readAll', 'incidents') === (group === 'team'),
  })),
  slots: {todayWaiting: WaitingIncidents},
};
