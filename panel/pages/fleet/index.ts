import {lazy} from 'react';
import {IoBusOutline, IoCameraOutline, IoCheckboxOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

const readsFleet: PanelPage['allowed'] = ({can}) => can('readAll', 'fleet');

export const fleetPages: PanelPage[] = [
  {
    path: '/vans',
    Component: lazy(() => import('./VansPage')),
    allowed: readsFleet,
    link: {label: 'fleet:titles.vans', Icon: IoBusOutline, group: 'fleet'},
  },
  {
    path: '/damage',
    Component: lazy(() => import('./DamagePage')),
    allowed: readsFleet,
    link: {label: 'fleet:titles.damage', Icon: IoCameraOutline, group: 'fleet'},
  },
  {path: '/damage/:damageId', Component: lazy(() => import('./ClaimPage')), allowed: readsFleet},
  {
    path: '/checklist',
    Component: lazy(() => import('./ChecklistPage')),
    allowed: ({can}) => can('writeAll', 'fleet'),
    link: {label: 'fleet:titles.checklist', Icon: IoCheckboxOutline, group: 'fleet'},
  },
];
