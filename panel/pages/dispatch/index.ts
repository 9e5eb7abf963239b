import {lazy} from 'react';
import {IoMapOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const dispatchPages: PanelPage[] = [
  {
    path: '/routes',
    Component: lazy(() => import('./RoutesPage')),
    allowed: ({can}) => can('readAll', 'dispatch'),
    link: {label: 'dispatch:titles.routes', Icon: IoMapOutline, group: 'day'},
  },
];
