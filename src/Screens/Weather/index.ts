import type {Area} from '../../Navigations/area';

export interface WeatherRoutes {
  SafetyAlert: undefined;
}

export const weatherArea: Area = {};
