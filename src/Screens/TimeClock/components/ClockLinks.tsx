import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isWorking} from '../../../../domain/schedule/shifts';
import {Group, Row} from '../../../Components';
import {useMyWork} from '../../../hooks/data/useMyWork';
import {useEntryText} from '../../../hooks/timeclock/useEntryText';
import {useMyClock} from '../../../hooks/timeclock/useMyClock';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../Navigations/useNavigate';

const ClockLinks = (): ReactNode => {
  const {t} = useTranslation('timeclock');
  const navigate = useNavigate();
  const format = useFormat();
  const {hours} = useEntryText();
  const {stored, workedThisWeek} = useMyClock();
  const shift = useMyWork().data?.shift;
  const total = t('clock.thisWeek', {hours: hours(workedThisWeek)});
  return (
    <Group>
      {shift && isWorking(shift) && (
        <Row
          icon="calendar-outline"
          title={t('clock.scheduled')}
          subtitle={`${format.clock(shift.start)} – ${format.clock(shift.end)}`}
          onPress={() => navigate.to('Schedule')}
        />
      )}
      <Row
        icon="time-outline"
        tone="success"
        title={t('titles.myHours')}
        subtitle={stored.status === 'ready' ? total : undefined}
        onPress={() => navigate.to('MyHours')}
      />
    </Group>
  );
};

export default ClockLinks;
