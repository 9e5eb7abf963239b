import type {Area} from '../../Navigations/area';
import AnnouncementScreen from './AnnouncementScreen';
import AnnouncementsScreen from './AnnouncementsScreen';
import WaitingPolicies from './components/WaitingPolicies';
import ComposerScreen from './ComposerScreen';

export interface AnnouncementsRoutes {
  Announcements: undefined;
  Announcement: {announcementId: string};
  AnnouncementComposer: undefined;
}

export const announcementsArea: Area = {
  screens: {
    Announcements: AnnouncementsScreen,
    Announcement: AnnouncementScreen,
    AnnouncementComposer: ComposerScreen,
  },
  destinations: [
    {
      screen: 'Announcements',
      label: 'announcements:titles.list',
      icon: 'megaphone-outline',
      tone: 'accent',
      group: 'mine',
      shown: ({can}) => can('readOwn', 'announcements'),
    },
  ],
  slots: {todayWaiting: WaitingPolicies},
};
