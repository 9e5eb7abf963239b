import type {Area} from '../../Navigations/area';
import ApprovalsScreen from './ApprovalsScreen';
import RequestTimeOffScreen from './RequestTimeOffScreen';
import ScheduleScreen from './ScheduleScreen';

export interface ScheduleRoutes {
  /** `week` is any date in it. */
  Schedule: {view?: 'shifts' | 'availability' | 'timeOff'; week?: string} | undefined;
  RequestTimeOff: undefined;
  Approvals: undefined;
}

export const scheduleArea: Area = {
  screens: {
    Schedule: ScheduleScreen,
    RequestTimeOff: RequestTimeOffScreen,
    Approvals: ApprovalsScreen,
  },
  destinations: [
    {
      screen: 'Approvals',
      label: 'schedule:titles.approvals',
      icon: 'checkmark-done-outline',
      tone: 'success',
      group: 'team',
      shown: ({can}) => can('readAll', 'timeOff'),
    },
  ],
};
