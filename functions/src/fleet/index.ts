import type {ServerArea} from '../core/area';
import {inspectionArrival} from './inspectionArrival';
import {saveChecklistHandler} from './inspectionKit';
import {closeDefectHandler, repairDamageHandler} from './repairs';
import {reviewInspectionHandler} from './reviewInspection';
import {saveVanHandler} from './saveVan';
import {traceDamageHandler} from './traceDamage';
import {vanEdited} from './vanEdited';
import {changeVanStatusHandler} from './vehicleStatus';

export const fleetArea: ServerArea = {
  handlers: [
    saveVanHandler,
    changeVanStatusHandler,
    saveChecklistHandler,
    closeDefectHandler,
    repairDamageHandler,
    traceDamageHandler,
    reviewInspectionHandler,
  ],
  reactions: [inspectionArrival, vanEdited],
};
