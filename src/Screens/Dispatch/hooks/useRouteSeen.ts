import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import type {Route} from '../../../../domain/dispatch/routes';
import {useCompany} from '../../../context/CompanyContext';
import {useReceipts} from '../../../hooks/outbox/useReceipts';
import {useShowError} from '../../../hooks/useAction';

/** Tells dispatch that these routes have been on this driver's screen. */
export function useRouteSeen(shown: readonly Route[]): void {
  const {me} = useCompany();
  const {acknowledge} = useReceipts();
  const showError = useShowError();
  const focused = useIsFocused();
  const unseen = shown.filter(route => route.seenById !== me.id);
  const unseenIds = unseen.map(route => route.id).join();

  const report = useEffectEvent(() => {
    if (AppState.currentState === 'background') return;
    // A route that is moved, or handed back, has to be seen again: its stamp makes that a new receipt.
    for (const {id, updatedAt} of unseen) {
      acknowledge({type: 'route', id, version: Math.floor(updatedAt)}).catch(showError);
    }
  });
  useEffect(() => {
    if (!focused || !unseenIds) return undefined;
    report();
    const subscription = AppState.addEventListener('change', () => report());
    return () => subscription.remove();
  }, [focused, unseenIds]);
}
