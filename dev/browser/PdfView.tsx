import type {ReactNode} from 'react';
import type {PdfProps} from '../../src/device/ports/views';

const PdfView = ({uri}: PdfProps): ReactNode => (
  <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{flex: 1, border: 0}} />
);

export default PdfView;
