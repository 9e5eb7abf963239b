import type {ReactNode} from 'react';
import Pdf from 'react-native-pdf';
import {useColors} from '../../hooks/useColors';
import type {PdfProps} from '../ports/views';

const FIT_WIDTH = 0;

const PdfView = ({uri, onError}: PdfProps): ReactNode => (
  <Pdf
    source={{uri}}
    fitPolicy={FIT_WIDTH}
    trustAllCerts={false}
    onError={onError}
    style={{flex: 1, backgroundColor: useColors().inset}}
  />
);

export default PdfView;
