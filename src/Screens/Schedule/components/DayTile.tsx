import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../../constant/colors';
import {Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useColors} from '../../../hooks/useColors';
import {useFormat} from '../../../hooks/useFormat';

interface Props {
  date: string;
  selected?: boolean;
  dot?: Tone;
}

/** As wide as its parent. Today's is outlined. */
const DayTile = ({date, selected, dot}: Props): ReactNode => {
  const colors = useColors();
  const format = useFormat();
  const isToday = date === useCompany().today;
  const accent = selected ? 'onFill' : isToday ? 'accent' : undefined;
  const fill = selected ? 'accentFill' : isToday ? 'accentTint' : 'card';
  return (
    <View
      style={[
        styles.tile,
        {backgroundColor: colors[fill], borderColor: colors[accent ? 'accentFill' : 'divider']},
      ]}>
      <Text variant="micro" color={accent ?? 'secondary'} maxFontSizeMultiplier={1.3}>
        {format.day(date, 'weekday')}
      </Text>
      <Text variant="section" color={accent} maxFontSizeMultiplier={1.3}>
        {format.day(date, 'dayOfMonth')}
      </Text>
      {dot && <View style={[styles.dot, {backgroundColor: colors[selected ? 'onFill' : dot]}]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', paddingTop: 6, paddingBottom: 10, borderWidth: 1, borderRadius: 10},
  dot: {position: 'absolute', bottom: 4, width: 5, height: 5, borderRadius: 3},
});

export default DayTile;
