import type {ServerArea} from '../core/area';
import {awardBadgeHandler, noteAcknowledged, sendNoteHandler} from './coaching';
import {rememberMappingHandler} from './mappings';
import {publishWeekHandler, removeWeekHandler} from './publishWeek';
import {clearTargetHandler, importTargetsHandler, setTargetHandler} from './targets';

export const scoresArea: ServerArea = {
  handlers: [
    publishWeekHandler,
    removeWeekHandler,
    rememberMappingHandler,
    importTargetsHandler,
    setTargetHandler,
    clearTargetHandler,
    sendNoteHandler,
    awardBadgeHandler,
  ],
  reactions: [noteAcknowledged],
};
