import type {ServerArea} from '../core/area';
import {archiveDocumentHandler, publishDocumentHandler} from './publish';
import {reserveDocumentFileHandler} from './pdfs';

export const documentsArea: ServerArea = {
  handlers: [reserveDocumentFileHandler, publishDocumentHandler, archiveDocumentHandler],
};
