import {use, useEffect, useState} from 'react';
import {CoveredContext} from '../../context/CoveredContext';
import {useObserved} from '../../hooks/useObserved';
import {useFeedbackState} from './FeedbackLayer';

/** For an overlay that no tap opens: true once no other is open, and then for as long as wanted. */
export function useOverlayTurn(wanted: boolean): boolean {
  const state = useFeedbackState();
  const layers = useObserved(state.layers);
  const dialog = useObserved(state.dialog);
  const taken = use(CoveredContext) || dialog !== null || layers.some(({depth}) => depth > 0);
  const [granted, setGranted] = useState(false);
  if (granted && !wanted) setGranted(false);

  useEffect(() => {
    if (!wanted || taken) return undefined;
    // An overlay that is mounting right now registers first.
    const timer = setTimeout(() => setGranted(true), 0);
    return () => clearTimeout(timer);
  }, [wanted, taken]);

  return wanted && granted;
}
