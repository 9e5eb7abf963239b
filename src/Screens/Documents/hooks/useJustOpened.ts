import {NavigationContainerRefContext} from '@react-navigation/native';
import {use, useEffect, useRef, useState} from 'react';
import {HOUR} from '../../../../domain/core/time';
import {useInForeground} from '../../../hooks/useInForeground';

/** Coming back sooner than this, as from the maps app, isn't opening the app. */
const LONG_AWAY = 4 * HOUR;

/** True from opening the app until the person leaves its first screen, or ends it. */
export function useJustOpened(): [justOpened: boolean, end: () => void] {
  const container = use(NavigationContainerRefContext);
  const inForeground = useInForeground();
  const leftAt = useRef(Infinity);
  const [justOpened, setJustOpened] = useState(true);

  useEffect(() => {
    function onFirstScreen(): boolean {
      const stack = container?.getRootState();
      return !stack?.index && !stack?.routes[0]?.state?.index;
    }
    if (!inForeground) leftAt.current = Date.now();
    else if (Date.now() - leftAt.current > LONG_AWAY) setJustOpened(onFirstScreen());
    return container?.addListener('state', () => {
      if (!onFirstScreen()) setJustOpened(false);
    });
  }, [container, inForeground]);

  return [justOpened, () => setJustOpened(false)];
}
