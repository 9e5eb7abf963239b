import {accessRows} from './access';
import {announcementsRows} from './announcements';
import {chatRows} from './chat';
import {coreRows} from './core';
import {dispatchRows} from './dispatch';
import {documentsRows} from './documents';
import {fleetRows} from './fleet';
import {fuelRows} from './fuel';
import {importsRows} from './imports';
import {incidentsRows} from './incidents';
import {notificationsRows} from './notifications';
import {scheduleRows} from './schedule';
import {scoresRows} from './scores';
import {timeclockRows} from './timeclock';
import {weatherRows} from './weather';

export const rows = [
  accessRows,
  announcementsRows,
  chatRows,
  coreRows,
  dispatchRows,
  documentsRows,
  fleetRows,
  fuelRows,
  importsRows,
  incidentsRows,
  notificationsRows,
  scheduleRows,
  scoresRows,
  timeclockRows,
  weatherRows,
];
