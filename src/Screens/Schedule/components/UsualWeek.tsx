import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {daysFrom} from '../../../../domain/core/time';
import {
  availabilityOn,
  repeatWeekly,
  usualOn,
  type Stated,
} from '../../../../domain/schedule/availability';
import {Button, Card, CardHeading, Text} from '../../../Components';
import {useFeedback} from '../../../context/FeedbackContext';
import {useFormat} from '../../../hooks/useFormat';

interface Props {
  stated: Stated;
  weekStart: string;
  onChange(next: Stated): void;
}

const UsualWeek = ({stated, weekStart, onChange}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const {confirm} = useFeedback();
  const format = useFormat();
  const days = daysFrom(weekStart, 7);
  const differs = days.some(date => availabilityOn(stated, date) !== usualOn(stated, date));
  const pattern = (['preferred', 'unavailable'] as const).flatMap(state => {
    const weekdays = days
      .filter(date => usualOn(stated, date) === state)
      .map(date => format.day(date, 'weekday'));
    return weekdays.length > 0
      ? `${t(`availability.states.${state}`)}: ${weekdays.join(', ')}`
      : [];
  });

  async function stopRepeating(): Promise<void> {
    const sure = await confirm({
      title: t('availability.stopQuestion'),
      message: t('availability.stopDetail'),
      confirmLabel: t('availability.stop'),
      destructive: true,
    });
    if (sure) onChange({...stated, weekly: {}});
  }

  return (
    <Card label={t('availability.usual')}>
      <CardHeading
        icon="repeat-outline"
        title={t('availability.usual')}
        subtitle={pattern.join('\n') || t('availability.everyDay')}
      />
      <Button
        look="accent"
        compact
        label={t('availability.repeat')}
        disabled={!differs}
        onPress={() => onChange(repeatWeekly(stated, weekStart))}
      />
      <Text variant="caption" center>
        {t(differs ? 'availability.repeatHint' : 'availability.sameAsUsual')}
      </Text>
      {pattern.length > 0 && (
        <Button look="link" label={t('availability.stop')} onPress={stopRepeating} />
      )}
    </Card>
  );
};

export default UsualWeek;
