import {announcementsArea} from '../Screens/Announcements';
import {chatArea} from '../Screens/Chat';
import {dispatchArea} from '../Screens/Dispatch';
import {documentsArea} from '../Screens/Documents';
import {fleetArea} from '../Screens/Fleet';
import {fuelArea} from '../Screens/Fuel';
import {helpArea} from '../Screens/Help';
import {homeArea} from '../Screens/Home';
import {incidentsArea} from '../Screens/Incidents';
import {inspectionArea} from '../Screens/Inspection';
import {notificationsArea} from '../Screens/Notifications';
import {scheduleArea} from '../Screens/Schedule';
import {scoresArea} from '../Screens/Scores';
import {settingsArea} from '../Screens/Settings';
import {timeClockArea} from '../Screens/TimeClock';
import {weatherArea} from '../Screens/Weather';
import type {Area} from './area';

/** In the order that their rows and cards appear. */
export const areas: Area[] = [
  homeArea,
  dispatchArea,
  scheduleArea,
  notificationsArea,
  chatArea,
  timeClockArea,
  scoresArea,
  documentsArea,
  announcementsArea,
  incidentsArea,
  fleetArea,
  inspectionArea,
  weatherArea,
  fuelArea,
  helpArea,
  settingsArea,
];
