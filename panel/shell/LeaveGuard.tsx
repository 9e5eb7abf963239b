import {useWindowEvent} from '@mantine/hooks';
import {useCallback, useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useBlocker, type BlockerFunction, type Location} from 'react-router';
import {useDiscardQuestion} from '../../src/hooks/useConfirmDiscard';
import {UnsavedFormsContext} from '../hooks/useDiscardGuard';

const addressOf = ({pathname, search}: Location): string => pathname + search;

/** Asks before a page with unsaved input is left. A router takes one blocker, so all forms share it. */
const LeaveGuard = ({children}: {children: ReactNode}): ReactNode => {
  const [forms] = useState(() => new Set<string>());
  useWindowEvent('beforeunload', event => forms.size > 0 && event.preventDefault());

  const losesInput = useCallback<BlockerFunction>(
    ({currentLocation, nextLocation}) =>
      forms.size > 0 && addressOf(currentLocation) !== addressOf(nextLocation),
    [forms],
  );
  const blocker = useBlocker(losesInput);
  const ask = useEffectEvent(useDiscardQuestion());
  const settle = useEffectEvent((leave: boolean) => (leave ? blocker.proceed : blocker.reset)?.());
  useEffect(() => {
    if (blocker.state === 'blocked') void ask().then(leave => settle(leave));
  }, [blocker.state]);

  return <UnsavedFormsContext value={forms}>{children}</UnsavedFormsContext>;
};

export default LeaveGuard;
