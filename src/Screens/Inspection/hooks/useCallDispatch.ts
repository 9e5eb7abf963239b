import {useTranslation} from 'react-i18next';
import {useCompany} from '../../../context/CompanyContext';
import {useDevice} from '../../../context/DeviceContext';
import {useAction} from '../../../hooks/useAction';

/** Undefined when the company has no dispatch number. */
export function useCallDispatch(): {label: string; onPress(): void} | undefined {
  const {t} = useTranslation('inspection');
  const {links} = useDevice();
  const {dispatchPhone} = useCompany().org;
  const dial = useAction((number: string) => links.open(`tel:${number.replace(/[^+\d]/g, '')}`));
  return dispatchPhone
    ? {label: t('stop.callDispatch'), onPress: () => dial.run(dispatchPhone)}
    : undefined;
}
