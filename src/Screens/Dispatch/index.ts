import type {Area} from '../../Navigations/area';

export interface DispatchRoutes {
  DispatchBoard: undefined;
  Roster: {date: string} | undefined;
}

export const dispatchArea: Area = {};
