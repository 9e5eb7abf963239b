import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useSpareVans} from '../../../hooks/dispatch/useBooking';

const SpareVansButton = ({date, count}: {date: string; count: number}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {can} = useCompany();
  const {busy, run} = useSpareVans(date);
  if (!can('writeAll', 'dispatch')) return null;
  return (
    <Button
      look="outline"
      compact
      icon="bus-outline"
      label={t('spares.giveAll', {count})}
      busy={busy}
      onPress={run}
    />
  );
};

export default SpareVansButton;
