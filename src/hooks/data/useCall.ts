import {useCallback} from 'react';
import {useCompany} from '../../context/CompanyContext';
import {useServices} from '../../context/ServicesContext';
import type {Call} from '../../services/firebase/calls';

/** Calls the server in the open company. Rejects with a `Refusal` when offline or refused. */
export function useCall(): Call {
  const {call} = useServices();
  const {orgId} = useCompany().scope;
  return useCallback<Call>((callable, input) => call(callable, input, orgId), [call, orgId]);
}
