import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addDays, daysFrom, HOUR} from '../../../../domain/core/time';
import {totalsOf} from '../../../../domain/timeclock/hours';
import {lastDayOf, type Entry} from '../../../../domain/timeclock/timecards';
import {Hero, IconButton, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useEntryText} from '../../../hooks/timeclock/useEntryText';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';

const BAR_HEIGHT = 48;
const FULL_BAR = 12 * HOUR;

interface Props {
  weekStart: string;
  entries: readonly Entry[];
  /** False until the server's part has loaded, since a total without it would mislead. */
  whole: boolean;
  onChange(weekStart: string): void;
}

const WeekSummary = ({weekStart, entries, whole, onChange}: Props): ReactNode => {
  const {t} = useTranslation();
  const {today} = useCompany();
  const colors = useColors();
  const format = useFormat();
  const {hours} = useEntryText();
  const lastDay = lastDayOf(weekStart);
  return (
    <Hero>
      <Stack row>
        <IconButton
          icon="chevron-back"
          color="onFill"
          fill="onFillFaint"
          label={t('panel.previousWeek')}
          onPress={() => onChange(addDays(weekStart, -7))}
        />
        <Stack grow gap={0} aria-live="polite">
          <Text variant="label" color="onFill" center>
            {format.day(weekStart, 'date')} – {format.day(lastDay, 'date')}
          </Text>
          <Text variant="title" color="onFill" center>
            {whole ? hours(totalsOf(entries).worked) : '—'}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-forward"
          color="onFill"
          fill="onFillFaint"
          label={t('panel.nextWeek')}
          disabled={lastDay >= today}
          onPress={() => onChange(addDays(weekStart, 7))}
        />
      </Stack>
      <Stack row gap={0} aria-hidden>
        {daysFrom(weekStart, 7).map(day => {
          const {worked} = totalsOf(entries.filter(entry => entry.date === day));
          const height = Math.min(1, worked / FULL_BAR) * BAR_HEIGHT;
          return (
            <Stack key={day} grow gap={4} align="center">
              <View style={[styles.track, {backgroundColor: colors.onFillFaint}]}>
                <View style={[styles.bar, {height, backgroundColor: colors.onFill}]} />
              </View>
              <Text variant="micro" color="onFill" maxFontSizeMultiplier={1.2}>
                {format.day(day, 'weekday')}
              </Text>
            </Stack>
          );
        })}
      </Stack>
    </Hero>
  );
};

const styles = StyleSheet.create({
  track: {width: 14, height: BAR_HEIGHT, borderRadius: 7, justifyContent: 'flex-end'},
  bar: {borderRadius: 7},
});

export default WeekSummary;
