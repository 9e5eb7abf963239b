import type {Area} from '../../Navigations/area';

export interface DocumentsRoutes {
  Documents: undefined;
}

export const documentsArea: Area = {};
