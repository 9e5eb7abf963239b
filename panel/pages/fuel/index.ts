import {lazy} from 'react';
import {IoSpeedometerOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const fuelPages: PanelPage[] = [
  {
    path: '/fuel',
    Component: lazy(() => import('./FuelPage')),
    allowed: ({can}) => can('readAll', 'fuel'),
    link: {label: 'fuel:titles.stations', Icon: IoSpeedometerOutline, group: 'fleet'},
  },
];
