import {lazy} from 'react';
import {IoCloudUploadOutline} from 'react-icons/io5';
import type {Resource} from '../../../domain/access/permissions';
import type {PanelPage} from '../../shell/panelPage';

const IMPORTED: Resource[] = ['members', 'fleet', 'schedule', 'dispatch', 'scores'];

export const importsPages: PanelPage[] = [
  {
    path: '/import',
    Component: lazy(() => import('./ImportPage')),
    allowed: ({can}) => IMPORTED.some(resource => can('writeAll', resource)),
    link: {label: 'imports:titles.import', Icon: IoCloudUploadOutline, group: 'day'},
  },
];
