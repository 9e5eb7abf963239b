import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {needsSignIn} from '../../services/account/authErrors';
import {NO_COMPANY, scopePrefix} from '../../services/data/liveQuery';
import {useObserved} from '../useObserved';
import {useErrorText} from '../useWording';

export interface Failure {
  message: string;
  action: {label: string; onPress(): void};
}

/** A setup key or a set of codes: asked for once while its screen is open, and kept nowhere after. */
export function useSecret<T>(ask: () => Promise<T>): {
  value: T | undefined;
  failure: Failure | undefined;
} {
  const {t} = useTranslation(['access', 'common']);
  const {session} = useServices();
  const state = useObserved(session.state);
  const {uid, email} = state.phase === 'signedIn' ? state : {uid: '', email: ''};
  const errorText = useErrorText();
  const {data, error, refetch} = useQuery({
    queryKey: [scopePrefix({uid, orgId: NO_COMPANY}) + useId()],
    queryFn: ask,
    staleTime: Infinity,
    gcTime: 0,
  });
  const action = needsSignIn(error)
    ? {label: t('signIn.again'), onPress: () => session.prompt.set({step: 'password', email})}
    : {label: t('common:tryAgain'), onPress: () => void refetch()};
  return {value: data, failure: error ? {message: errorText(error), action} : undefined};
}
