import {accessArea} from './access';
import {announcementsArea} from './announcements';
import {chatArea} from './chat';
import {dispatchArea} from './dispatch';
import {documentsArea} from './documents';
import {fleetArea} from './fleet';
import {fuelArea} from './fuel';
import {importsArea} from './imports';
import {incidentsArea} from './incidents';
import {notificationsArea} from './notifications';
import {scheduleArea} from './schedule';
import {scoresArea} from './scores';
import {timeclockArea} from './timeclock';
import {weatherArea} from './weather';
import type {ServerArea} from './core/area';
import {arrivalPulses} from './core/arrivalPulses';

export const areas: ServerArea[] = [
  arrivalPulses,
  accessArea,
  announcementsArea,
  chatArea,
  dispatchArea,
  documentsArea,
  fleetArea,
  fuelArea,
  importsArea,
  incidentsArea,
  notificationsArea,
  scheduleArea,
  scoresArea,
  timeclockArea,
  weatherArea,
];
