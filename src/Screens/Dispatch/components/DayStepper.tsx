import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {addDays} from '../../../../domain/core/time';
import {Button, Icon, IconButton, Stack, Text, Touch} from '../../../Components';
import {GUTTER, radius} from '../../../constant/measures';
import {useCompany} from '../../../context/CompanyContext';
import {useDevice} from '../../../context/DeviceContext';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';

const DayStepper = ({date, onChange}: {date: string; onChange(date: string): void}): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  const {today} = useCompany();
  const {DatePicker} = useDevice();
  const format = useFormat();
  const colors = useColors();
  const [picking, setPicking] = useState(false);
  const isToday = date === today;
  const shown = isToday ? `${t('common:today')} · ${format.day(date)}` : format.day(date);
  return (
    <Stack
      row
      gap={0}
      style={[styles.bar, {backgroundColor: isToday ? colors.inset : colors.accentTint}]}>
      <IconButton
        icon="chevron-back"
        label={t('day.previous')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touch
        aria-label={`${t('day.label')}: ${shown}`}
        onPress={() => setPicking(true)}
        style={styles.date}>
        <Icon name="calendar-outline" size={16} color="secondary" />
        <Text variant="strong">{shown}</Text>
      </Touch>
      {!isToday && <Button look="link" label={t('common:today')} onPress={() => onChange(today)} />}
      <IconButton
        icon="chevron-forward"
        label={t('day.next')}
        onPress={() => onChange(addDays(date, 1))}
      />
      {picking && (
        <DatePicker
          mode="date"
          label={t('day.label')}
          value={date}
          onCancel={() => setPicking(false)}
          onPick={picked => {
            setPicking(false);
            onChange(picked);
          }}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  bar: {marginHorizontal: GUTTER, marginBottom: 4, borderRadius: radius.control},
  date: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
});

export default DayStepper;
