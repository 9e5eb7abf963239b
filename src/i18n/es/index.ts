import access from './access.json';
import announcements from './announcements.json';
import chat from './chat.json';
import common from './common.json';
import company from './company.json';
import dispatch from './dispatch.json';
import documents from './documents.json';
import fleet from './fleet.json';
import fuel from './fuel.json';
import help from './help.json';
import home from './home.json';
import imports from './imports.json';
import incidents from './incidents.json';
import inspection from './inspection.json';
import notifications from './notifications.json';
import schedule from './schedule.json';
import scores from './scores.json';
import settings from './settings.json';
import timeclock from './timeclock.json';
import weather from './weather.json';

export default {
  access,
  announcements,
  chat,
  common,
  company,
  dispatch,
  documents,
  fleet,
  fuel,
  help,
  home,
  imports,
  incidents,
  inspection,
  notifications,
  schedule,
  scores,
  settings,
  timeclock,
  weather,
};
