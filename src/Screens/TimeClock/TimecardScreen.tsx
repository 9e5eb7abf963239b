import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {members} from '../../../domain/access/records';
import {Denied, Screen, Text} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useRecord} from '../../hooks/data/useRecord';
import type {ScreenProps} from '../../Navigations/area';
import WeekHours from './components/WeekHours';

/** Someone else's hours, reached from their route or from a notice. */
const TimecardScreen = ({route: {params}}: ScreenProps<'Timecard'>): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {can} = useCompany();
  const member = useRecord(members, params.memberId).data;
  return (
    <Screen title={member?.displayName ?? t('titles.timecards')}>
      {can('readAll', 'timecards') ? (
        <>
          <WeekHours {...params} />
          {can('writeAll', 'timecards') && (
            <Text variant="secondary" center>
              {t('hours.correctInPanel')}
            </Text>
          )}
        </>
      ) : (
        <Denied />
      )}
    </Screen>
  );
};

export default TimecardScreen;
