import {lazy} from 'react';
import {IoPodiumOutline, IoSchoolOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const scoresPages: PanelPage[] = [
  {
    path: '/standing',
    Component: lazy(() => import('./StandingPage')),
    allowed: ({can}) => can('readAll', 'scores'),
    link: {label: 'scores:titles.standing', Icon: IoPodiumOutline, group: 'team'},
  },
  {
    path: '/standing/targets',
    Component: lazy(() => import('./TargetsPage')),
    allowed: ({can}) => can('readAll', 'scores'),
  },
  {
    path: '/coaching',
    Component: lazy(() => import('./CoachingPage')),
    allowed: ({can}) => can('readAll', 'coaching'),
    link: {label: 'scores:titles.coaching', Icon: IoSchoolOutline, group: 'team'},
  },
];
