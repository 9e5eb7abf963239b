import type {Area} from '../../Navigations/area';

export interface ScoresRoutes {
  Progress: undefined;
}

export const scoresArea: Area = {};
