import {lazy} from 'react';
import {IoQrCodeOutline, IoTimeOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const timeclockPages: PanelPage[] = [
  {
    path: '/timecards',
    Component: lazy(() => import('./TimecardsPage')),
    allowed: ({can}) => can('readAll', 'timecards'),
    link: {label: 'timeclock:titles.timecards', Icon: IoTimeOutline, group: 'team'},
  },
  {
    path: '/poster',
    Component: lazy(() => import('./PosterPage')),
    allowed: ({can}) => can('writeAll', 'timeClock'),
    link: {label: 'timeclock:titles.poster', Icon: IoQrCodeOutline, group: 'company'},
  },
];
