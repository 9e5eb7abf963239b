import {useCompany} from '../../../context/CompanyContext';
import {usePhoneServices} from '../../../context/ServicesContext';
import type {Participant} from '../../../services/chat/actions';

export function useParticipant(): Participant {
  const {scope, me} = useCompany();
  return {outbox: usePhoneServices().outbox, scope, name: me.displayName};
}
