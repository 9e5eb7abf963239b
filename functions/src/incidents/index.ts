import type {ServerArea} from '../core/area';
import {addIncidentNoteHandler, setIncidentStatusHandler} from './followUp';
import {incidentArrived} from './incidentArrived';

export const incidentsArea: ServerArea = {
  handlers: [addIncidentNoteHandler, setIncidentStatusHandler],
  reactions: [incidentArrived],
};
