import type {Area} from '../../Navigations/area';
import DocumentNotice from './components/DocumentNotice';
import WaitingDocuments from './components/WaitingDocuments';
import DocumentScreen from './DocumentScreen';
import DocumentsScreen from './DocumentsScreen';
import EditionScreen from './EditionScreen';
import RecordsScreen from './RecordsScreen';

export interface DocumentsRoutes {
  Documents: undefined;
  Document: {documentId: string};
  DocumentRecords: {documentId: string};
  DocumentEdition: {documentId: string; version: number};
}

export const documentsArea: Area = {
  screens: {
    Documents: DocumentsScreen,
    Document: DocumentScreen,
    DocumentRecords: RecordsScreen,
    DocumentEdition: EditionScreen,
  },
  destinations: [
    {
      screen: 'Documents',
      label: 'documents:titles.list',
      icon: 'document-text-outline',
      tone: 'accent',
      group: 'mine',
      shortcut: true,
      shown: ({can}) => can('readOwn', 'documents'),
    },
  ],
  slots: {todayWaiting: WaitingDocuments, companion: DocumentNotice},
};
