import {lazy} from 'react';
import {IoThunderstormOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const weatherPages: PanelPage[] = [
  {
    path: '/safety',
    Component: lazy(() => import('./WeatherPage')),
    allowed: ({can}) => can('readAll', 'dispatch'),
    link: {label: 'weather:titles.weather', Icon: IoThunderstormOutline, group: 'day'},
  },
];
