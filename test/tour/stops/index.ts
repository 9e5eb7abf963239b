import {access} from './access';
import {announcements} from './announcements';
import {chat} from './chat';
import {dispatch} from './dispatch';
import {documents} from './documents';
import {fleet} from './fleet';
import {fuel} from './fuel';
import {home} from './home';
import {imports} from './imports';
import {incidents} from './incidents';
import {notifications} from './notifications';
import {schedule} from './schedule';
import {scores} from './scores';
import {timeclock} from './timeclock';
import {weather} from './weather';

export const stopsByArea = {
  access,
  announcements,
  chat,
  dispatch,
  documents,
  fleet,
  fuel,
  home,
  imports,
  incidents,
  notifications,
  schedule,
  scores,
  timeclock,
  weather,
};
