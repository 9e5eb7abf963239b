import type {ServerArea} from '../core/area';
import {importRosterHandler} from './importRoster';
import {importRoutesHandler} from './importRoutes';
import {importScheduleHandler} from './importSchedule';
import {importVehiclesHandler} from './importVehicles';
import {linkTransporterIdHandler} from './linkTransporterId';

export const importsArea: ServerArea = {
  handlers: [
    importRosterHandler,
    importVehiclesHandler,
    importScheduleHandler,
    importRoutesHandler,
    linkTransporterIdHandler,
  ],
};
