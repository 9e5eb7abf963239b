import type {Area} from '../../Navigations/area';
import Bell from './components/Bell';
import PushCompanion from './components/PushCompanion';
import InboxScreen from './InboxScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';

export interface NotificationsRoutes {
  Inbox: undefined;
  NotificationSettings: undefined;
}

export const notificationsArea: Area = {
  screens: {Inbox: InboxScreen, NotificationSettings: NotificationSettingsScreen},
  slots: {headerAction: Bell, companion: PushCompanion},
};
