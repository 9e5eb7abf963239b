import {useTranslation} from 'react-i18next';
import {useCompany} from '../../../context/CompanyContext';
import {useDial} from '../../../hooks/useDial';

/** Undefined when the company has no dispatch number. */
export function useCallDispatch(): {label: string; onPress(): void} | undefined {
  const {t} = useTranslation('inspection');
  const {dispatchPhone} = useCompany().org;
  const dial = useDial();
  return dispatchPhone
    ? {label: t('stop.callDispatch'), onPress: () => dial(dispatchPhone)}
    : undefined;
}
