import {lazy} from 'react';
import {IoDocumentTextOutline} from 'react-icons/io5';
import type {PanelPage} from '../../shell/panelPage';

const allowed: PanelPage['allowed'] = ({can}) => can('readAll', 'documents');

export const documentsPages: PanelPage[] = [
  {
    path: '/documents',
    Component: lazy(() => import('./DocumentsPage')),
    allowed,
    link: {label: 'documents:titles.list', Icon: IoDocumentTextOutline, group: 'team'},
  },
  {path: '/documents/:documentId', Component: lazy(() => import('./DocumentPage')), allowed},
  {path: '/documents/records/:receiptId', Component: lazy(() => import('./RecordPage')), allowed},
];
