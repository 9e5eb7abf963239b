import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Denied, Screen} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {seesOwnHours} from '../../hooks/timeclock/useHours';
import type {ScreenProps} from '../../Navigations/area';
import WeekHours from './components/WeekHours';

const MyHoursScreen = ({route}: ScreenProps<'MyHours'>): ReactNode => {
  const {t} = useTranslation('timeclock');
  const company = useCompany();
  return (
    <Screen title={t('titles.myHours')}>
      {seesOwnHours(company) ? (
        <WeekHours memberId={company.me.id} date={route.params?.date ?? company.today} />
      ) : (
        <Denied />
      )}
    </Screen>
  );
};

export default MyHoursScreen;
