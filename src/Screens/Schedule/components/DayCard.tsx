import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DAY, MINUTE} from '../../../../domain/core/time';
import {isWorking, shiftMinutes, shiftSpan, type Shift} from '../../../../domain/schedule/shifts';
import {Card, Divider, Icon, Pill, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {KIND_TONES, REQUEST_TONES} from '../../../hooks/schedule/tones';
import {useSpanFormat} from '../../../hooks/schedule/useSpanFormat';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import type {MyDay} from '../hooks/useMyWeek';

const Progress = ({shift}: {shift: Shift}): ReactNode => {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const wait = shiftSpan(shift, useCompany().org.timezone).from - useNow();
  if (!isWorking(shift))
    return <Pill tone="danger" label={t(shift.replacedById ? 'day.covered' : 'day.calledOut')} />;
  if (shift.status === 'completed') return <Pill icon="checkmark" label={t('day.completed')} />;
  if (shift.clockedInAt !== null) return <Pill tone="success" label={t('day.clockedIn')} />;
  if (wait <= 0 || wait > DAY) return null;
  return (
    <Pill
      tone="accent"
      icon="time-outline"
      label={t('day.startsIn', {time: format.duration(wait / MINUTE)})}
    />
  );
};

const DayCard = ({day: {date, shift, routes, timeOff}}: {day: MyDay}): ReactNode => {
  const {t} = useTranslation(['schedule', 'common']);
  const {org, today} = useCompany();
  const format = useFormat();
  const spans = useSpanFormat();
  const onLeave = timeOff?.status === 'approved';
  return (
    <Card label={format.day(date, 'long')} outline={date === today ? 'accent' : undefined}>
      <Stack gap={2}>
        <Stack row wrap justify="space-between" gap={4}>
          <Text variant="label" color={date === today ? 'accent' : 'secondary'}>
            {date === today && `${t('common:today')} · `}
            {format.day(date)}
          </Text>
          {shift && <Progress shift={shift} />}
        </Stack>
        <Text variant="section">
          {shift ? spans.hours(shift) : t(onLeave ? 'day.onLeave' : 'noShift')}
        </Text>
      </Stack>
      {(shift || timeOff) && (
        <Stack row wrap gap={6}>
          {shift && (
            <>
              <Pill tone={KIND_TONES[shift.kind]} label={t(`kinds.${shift.kind}`)} />
              <Pill
                icon="hourglass-outline"
                label={format.duration(shiftMinutes(shift, org.timezone))}
              />
              {shift.end <= shift.start && <Pill icon="moon-outline" label={t('day.overnight')} />}
            </>
          )}
          {timeOff && (
            <Pill
              tone={REQUEST_TONES[timeOff.status]}
              icon="airplane-outline"
              label={t(onLeave ? 'day.leaveApproved' : 'day.askedOff')}
            />
          )}
        </Stack>
      )}
      {routes.length > 0 && <Divider />}
      {routes.map(route => (
        <Stack key={route.id} row>
          <Icon name="navigate-outline" size={16} color="accent" />
          <Text variant="label">
            {[route.code, route.stagingLocation].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
};

export default DayCard;
