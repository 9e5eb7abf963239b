import {lazy, Suspense, type ReactNode} from 'react';
import type {PdfProps} from '../../src/device/ports/views';

const PdfPages = lazy(() => import('../../panel/components/PdfPages'));

const PdfView = (props: PdfProps): ReactNode => (
  <div title="PDF" tabIndex={0} style={{flex: 1, overflowY: 'auto', padding: '0 16px'}}>
    <Suspense>
      <PdfPages {...props} />
    </Suspense>
  </div>
);

export default PdfView;
