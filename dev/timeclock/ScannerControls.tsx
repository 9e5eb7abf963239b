import type {ReactNode} from 'react';

const ScannerControls = (): ReactNode => null;

export default ScannerControls;
