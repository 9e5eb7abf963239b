import type {Area} from '../../Navigations/area';

export interface SettingsRoutes {
  Settings: undefined;
}

export const settingsArea: Area = {};
