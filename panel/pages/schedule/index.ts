import {lazy} from 'react';
import {IoCalendarOutline, IoCheckmarkDoneOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const schedulePages: PanelPage[] = [
  {
    path: '/schedule',
    Component: lazy(() => import('./SchedulePage')),
    allowed: ({can}) => can('readAll', 'schedule'),
    link: {label: 'schedule:titles.schedule', Icon: IoCalendarOutline, group: 'day'},
  },
  {
    path: '/approvals',
    Component: lazy(() => import('./ApprovalsPage')),
    allowed: ({can}) => can('readAll', 'timeOff'),
    link: {label: 'schedule:titles.approvals', Icon: IoCheckmarkDoneOutline, group: 'day'},
  },
];
