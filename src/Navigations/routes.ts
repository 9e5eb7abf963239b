import type {AnnouncementsRoutes} from '../Screens/Announcements';
import type {ChatRoutes} from '../Screens/Chat';
import type {DispatchRoutes} from '../Screens/Dispatch';
import type {DocumentsRoutes} from '../Screens/Documents';
import type {FleetRoutes} from '../Screens/Fleet';
import type {FuelRoutes} from '../Screens/Fuel';
import type {HelpRoutes} from '../Screens/Help';
import type {HomeRoutes} from '../Screens/Home';
import type {IncidentsRoutes} from '../Screens/Incidents';
import type {InspectionRoutes} from '../Screens/Inspection';
import type {NotificationsRoutes} from '../Screens/Notifications';
import type {ScheduleRoutes} from '../Screens/Schedule';
import type {ScoresRoutes} from '../Screens/Scores';
import type {SettingsRoutes} from '../Screens/Settings';
import type {TimeClockRoutes} from '../Screens/TimeClock';
import type {WeatherRoutes} from '../Screens/Weather';

/** Every screen's parameters, by its name. */
export type Routes = AnnouncementsRoutes &
  ChatRoutes &
  DispatchRoutes &
  DocumentsRoutes &
  FleetRoutes &
  FuelRoutes &
  HelpRoutes &
  HomeRoutes &
  IncidentsRoutes &
  InspectionRoutes &
  NotificationsRoutes &
  ScheduleRoutes &
  ScoresRoutes &
  SettingsRoutes &
  TimeClockRoutes &
  WeatherRoutes;
