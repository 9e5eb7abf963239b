import type {Phase} from '../../../domain/fleet/inspections';
import type {Area} from '../../Navigations/area';
import FetchAhead from './components/FetchAhead';
import TodayVan from './components/TodayVan';
import InspectionReportScreen from './InspectionReportScreen';
import InspectionScreen from './InspectionScreen';
import MyInspectionsScreen from './MyInspectionsScreen';

export interface InspectionRoutes {
  Inspection: {phase: Phase};
  InspectionReport: {inspectionId: string};
  MyInspections: undefined;
}

export const inspectionArea: Area = {
  screens: {
    Inspection: InspectionScreen,
    InspectionReport: InspectionReportScreen,
    MyInspections: MyInspectionsScreen,
  },
  destinations: [
    {
      screen: 'MyInspections',
      label: 'inspection:titles.inspections',
      icon: 'clipboard-outline',
      tone: 'success',
      group: 'mine',
      shown: ({can}) => can('readOwn', 'inspections'),
    },
  ],
  slots: {todayVan: TodayVan, companion: FetchAhead},
};
