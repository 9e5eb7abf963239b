import {lazy} from 'react';
import {IoHomeOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const overviewPages: PanelPage[] = [
  {
    path: '/',
    Component: lazy(() => import('./OverviewPage')),
    allowed: () => true,
    link: {label: 'company:titles.overview', Icon: IoHomeOutline, group: 'day'},
  },
];
