import type {ServerArea} from '../core/area';
import {copyLastWeekHandler} from './copyLastWeek';
import {draftHandlers} from './drafts';
import {publishWeekHandler} from './publishWeek';
import {timeOffHandlers} from './timeOff';

export const scheduleArea: ServerArea = {
  handlers: [...draftHandlers, copyLastWeekHandler, publishWeekHandler, ...timeOffHandlers],
};
