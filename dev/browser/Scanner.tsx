import {QRCodeSVG} from 'qrcode.react';
import {useEffect, useEffectEvent, useState, type CSSProperties, type ReactNode} from 'react';
import {useCompany} from '../../src/context/CompanyContext';
import type {ScannerProps} from '../../src/device/ports/camera';
import {askGateway} from '../page/askGateway';
import {isProp, PROPS, PROPS_PATH, type PropValues} from '../timeclock/props';
import {readSettings} from './settings';

const FRAME_MILLIS = 300;

const CENTERED: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeContent: 'center',
  gap: 6,
  color: 'white',
  font: '13px system-ui',
  textAlign: 'center',
};
const BUTTON: CSSProperties = {
  width: 170,
  height: 44,
  border: 0,
  borderRadius: 10,
  font: 'inherit',
};

/** Draws and reads whatever the controls, or its own buttons, hold in front of the camera. */
const Scanner = ({onScan, onError}: ScannerProps): ReactNode => {
  const {org} = useCompany();
  const [values, setValues] = useState<PropValues>();
  const [chosen, setChosen] = useState<string>();
  const [seen, setSeen] = useState<string | null>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    askGateway<PropValues>(`${PROPS_PATH}/${org.id}`).then(setValues, error => fail(error));
  }, [org.id]);

  // A code is drawn for one frame before it is read, as a camera takes a moment to focus.
  const look = useEffectEvent(() => {
    const held = chosen ?? readSettings().codeInView;
    const value = held && isProp(held) ? values?.[held] : held;
    setSeen(value);
    if (!value || value !== seen) return;
    setChosen(undefined);
    onScan(value);
  });
  useEffect(() => {
    const timer = setInterval(() => look(), FRAME_MILLIS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div style={CENTERED}>
      {seen ? (
        <QRCodeSVG value={seen} size={180} marginSize={3} title="The code in view" />
      ) : (
        <>
          Stand-in camera. Hold up:
          {Object.entries(PROPS).map(([name, label]) => (
            <button
              key={name}
              style={BUTTON}
              disabled={!isProp(name) || !values?.[name]}
              onClick={() => setChosen(name)}>
              {label}
            </button>
          ))}
        </>
      )}
    </div>
  );
};

export default Scanner;
