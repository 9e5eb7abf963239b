import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatTile} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useEntryText} from '../../../hooks/timeclock/useEntryText';
import {seesOwnHours} from '../../../hooks/timeclock/useHours';
import {useMyClock} from '../../../hooks/timeclock/useMyClock';
import {useNavigate} from '../../../Navigations/useNavigate';

const WeekStat = (): ReactNode => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {hours} = useEntryText();
  const {stored, workedThisWeek} = useMyClock();
  return (
    seesOwnHours(useCompany()) && (
      <StatTile
        label={t('panel.thisWeek')}
        value={stored.status === 'ready' ? hours(workedThisWeek) : '—'}
        onPress={() => navigate.to('MyHours')}
      />
    )
  );
};

export default WeekStat;
