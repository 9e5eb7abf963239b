import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {ScannerProps} from '../ports/camera';

// A new array would rebuild the camera session on every render.
const FORMATS: 'qr-code'[] = ['qr-code'];

const Scanner = ({onScan, onError}: ScannerProps): ReactNode => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: ([code]) => void (code?.rawValue && onScan(code.rawValue)),
    onError,
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default Scanner;
