import type {Area} from '../../Navigations/area';

export interface ScheduleRoutes {
  Schedule: undefined;
  Approvals: undefined;
}

export const scheduleArea: Area = {};
