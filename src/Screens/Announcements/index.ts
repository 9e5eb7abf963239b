import type {Area} from '../../Navigations/area';

export interface AnnouncementsRoutes {
  Announcements: undefined;
}

export const announcementsArea: Area = {};
