import {lazy} from 'react';
import {
  IoBusinessOutline,
  IoLockClosedOutline,
  IoPeopleOutline,
  IoReceiptOutline,
} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

export const accessPages: PanelPage[] = [
  {
    path: '/people',
    Component: lazy(() => import('./PeoplePage')),
    allowed: ({can}) => can('readAll', 'members'),
    link: {label: 'company:titles.people', Icon: IoPeopleOutline, group: 'team'},
  },
  {
    path: '/company',
    Component: lazy(() => import('./CompanyPage')),
    allowed: ({can}) => can('readAll', 'company'),
    link: {label: 'company:titles.company', Icon: IoBusinessOutline, group: 'company'},
  },
  {
    path: '/permissions',
    Component: lazy(() => import('./PermissionsPage')),
    allowed: ({can}) => can('readAll', 'permissions'),
    link: {label: 'company:titles.permissions', Icon: IoLockClosedOutline, group: 'company'},
  },
  {
    path: '/audit',
    Component: lazy(() => import('./AuditPage')),
    allowed: ({can}) => can('readAll', 'company'),
    link: {label: 'company:titles.audit', Icon: IoReceiptOutline, group: 'company'},
  },
];
