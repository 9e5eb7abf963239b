import type {Area} from '../../Navigations/area';

export interface HelpRoutes {
  Help: undefined;
}

export const helpArea: Area = {};
