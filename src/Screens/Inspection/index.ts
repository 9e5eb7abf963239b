import type {Area} from '../../Navigations/area';

export interface InspectionRoutes {
  Inspection: {phase: 'pre' | 'post'};
}

export const inspectionArea: Area = {};
