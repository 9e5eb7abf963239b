import type {ServerArea} from '../core/area';
import {removeStationHandler, saveStationHandler} from './stations';

export const fuelArea: ServerArea = {handlers: [saveStationHandler, removeStationHandler]};
