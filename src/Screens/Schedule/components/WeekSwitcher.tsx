import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays, daysBetween, weekStartOf} from '../../../../domain/core/time';
import {MAX_WEEKS_AHEAD} from '../../../../domain/schedule/availability';
import {weekFrom} from '../../../../domain/schedule/drafts';
import {Button, IconButton, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useSpanFormat} from '../../../hooks/schedule/useSpanFormat';

interface Props {
  value: string;
  /** Undefined stands for this week, so the screen moves on when the week does. */
  onChange(weekStart: string | undefined): void;
}

const WeekSwitcher = ({value, onChange}: Props): ReactNode => {
  const {t} = useTranslation();
  const {org, today} = useCompany();
  const spans = useSpanFormat();
  const ahead = daysBetween(weekStartOf(today, org.weekStart), value) / 7;
  const move = (weeks: number): void =>
    onChange(ahead + weeks === 0 ? undefined : addDays(value, weeks * 7));
  return (
    <Stack row gap={6}>
      <Text variant="section" role="heading" aria-level={2} aria-live="polite" grow>
        {spans.days(weekFrom(value), 'date')}
      </Text>
      {ahead !== 0 && <Button look="link" label={t('today')} onPress={() => move(-ahead)} />}
      <IconButton
        icon="chevron-back"
        fill="neutralTint"
        label={t('panel.previousWeek')}
        onPress={() => move(-1)}
      />
      <IconButton
        icon="chevron-forward"
        fill="neutralTint"
        label={t('panel.nextWeek')}
        disabled={ahead >= MAX_WEEKS_AHEAD}
        onPress={() => move(1)}
      />
    </Stack>
  );
};

export default WeekSwitcher;
