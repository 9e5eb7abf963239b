import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../../../context/DeviceContext';
import type {Locator, Position} from '../../../device/ports/location';
import {usePermission} from '../../../hooks/usePermission';

const FIX_TIMEOUT = 10_000;

interface Found {
  source: 'searching' | 'fix' | 'lastKnown' | 'none' | 'denied';
  here: Position | null;
}

export interface Whereabouts extends Found {
  lookAgain(): void;
}

async function locate(locator: Locator): Promise<Found> {
  const fix = await locator.currentFix(FIX_TIMEOUT);
  if (fix) return {source: 'fix', here: fix};
  const here = await locator.lastKnown();
  return {source: here ? 'lastKnown' : 'none', here};
}

/** Looks again whenever the app comes back to the front, since the van has probably moved. */
export function usePosition(): Whereabouts {
  const {locator, crashes} = useDevice();
  const permission = usePermission('location');
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState<Found & {attempt: number}>();

  useEffect(() => {
    if (permission !== 'granted') return;
    let wanted = true;
    void locate(locator)
      .catch((error): Found => {
        crashes.report(error);
        return {source: 'none', here: null};
      })
      .then(result => wanted && setFound({...result, attempt}));
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') setAttempt(attempt + 1);
    });
    return () => {
      wanted = false;
      subscription.remove();
    };
  }, [locator, crashes, permission, attempt]);

  const lookAgain = (): void => setAttempt(attempt + 1);
  if (permission && permission !== 'granted') return {source: 'denied', here: null, lookAgain};
  const source = found?.attempt === attempt ? found.source : 'searching';
  return {source, here: found?.here ?? null, lookAgain};
}
