import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isWorking, shiftMinutes} from '../../../../domain/schedule/shifts';
import {Banner, Button, EmptyState, Loaded, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import {useMyWeek, type MyDay, type MyWeek} from '../hooks/useMyWeek';
import DayCard from './DayCard';
import DayStrip from './DayStrip';

const cardsOf = (days: MyDay[]): ReactNode => days.map(day => <DayCard key={day.date} day={day} />);

const Agenda = ({days, whole}: MyWeek): ReactNode => {
  const {t} = useTranslation('schedule');
  const {timezone} = useCompany().org;
  const format = useFormat();
  const booked = days.filter(day => day.shift || day.timeOff);
  const coming = booked.filter(day => !day.over);
  const earlier = booked.filter(day => day.over);
  const working = days.flatMap(({shift}) => (shift && isWorking(shift) ? shift : []));
  const minutes = working.reduce((sum, shift) => sum + shiftMinutes(shift, timezone), 0);

  if (booked.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t(whole ? 'week.empty' : 'week.noneLeft')}
        message={t('week.emptyDetail')}
      />
    );
  }
  return (
    <>
      {whole && working.length > 0 && (
        <Banner
          icon="time-outline"
          message={t('week.total', {count: working.length, time: format.duration(minutes)})}
        />
      )}
      {coming.length > 0 && <Stack gap={10}>{cardsOf(coming)}</Stack>}
      {earlier.length > 0 && (
        <Stack gap={10}>
          {coming.length > 0 && <Text variant="overline">{t('week.earlier')}</Text>}
          {cardsOf(earlier)}
        </Stack>
      )}
    </>
  );
};

const ShiftsWeek = ({weekStart}: {weekStart: string}): ReactNode => {
  const {t} = useTranslation('schedule');
  const [chosen, setChosen] = useState<string>();
  return (
    <Loaded source={useMyWeek(weekStart)}>
      {week => (
        <>
          <DayStrip days={week.days} chosen={chosen} onChoose={setChosen} />
          {chosen ? (
            <Stack gap={4}>
              {cardsOf(week.days.filter(day => day.date === chosen))}
              <Button look="link" label={t('week.showAll')} onPress={() => setChosen(undefined)} />
            </Stack>
          ) : (
            <Agenda {...week} />
          )}
        </>
      )}
    </Loaded>
  );
};

export default memo(ShiftsWeek);
