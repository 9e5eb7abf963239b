import {useMemo} from 'react';
import {phones} from '../../../../domain/access/records';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';

/** The numbers that their owners haven't hidden, by member id. */
export function usePhoneBook(): Map<string, string | null> {
  const {can} = useCompany();
  const {data} = useList(
    can('readAll', 'members') ? {collection: phones, where: [['hidden', '==', false]]} : null,
  );
  return useMemo(() => new Map(data?.map(phone => [phone.memberId, phone.number])), [data]);
}
