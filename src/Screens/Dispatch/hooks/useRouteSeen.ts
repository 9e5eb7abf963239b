import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {versionOf, type Route} from '../../../../domain/dispatch/routes';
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
  const unseenVersions = unseen.map(route => `${route.id}/${versionOf(route)}`).join();

  const report = useEffectEvent(() => {
    if (AppState.currentState === 'background') return;
    for (const route of unseen) {
      acknowledge({type: 'route', id: route.id, version: versionOf(route)}).catch(showError);
    }
  });
  useEffect(() => {
    if (!focused || !unseenVersions) return undefined;
    report();
    const subscription = AppState.addEventListener('change', () => report());
    return () => subscription.remove();
  }, [focused, unseenVersions]);
}
