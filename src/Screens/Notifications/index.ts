import type {Area} from '../../Navigations/area';

export interface NotificationsRoutes {
  Inbox: undefined;
  NotificationSettings: undefined;
}

export const notificationsArea: Area = {};
