import {useEffect, useEffectEvent, type ReactNode} from 'react';
import type {ScannerProps} from '../../src/device/ports/camera';
import {readSettings} from './settings';

const FRAME_MILLIS = 200;

const Scanner = ({onScan}: ScannerProps): ReactNode => {
  const look = useEffectEvent(() => {
    const {codeInView} = readSettings();
    if (codeInView) onScan(codeInView);
  });
  useEffect(() => {
    const timer = setInterval(() => look(), FRAME_MILLIS);
    return () => clearInterval(timer);
  }, []);
  return null;
};

export default Scanner;
