import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {tintOf, type Tone} from '../constant/colors';
import {radius} from '../constant/measures';
import {useColors} from '../hooks/useColors';
import Icon, {type IconName} from './Icon';
import Text from './Text';

interface Props {
  label: string;
  tone?: Tone;
  /** In place of the dot. */
  icon?: IconName;
}

const Pill = ({label, tone = 'neutral', icon}: Props): ReactNode => {
  const colors = useColors();
  return (
    <View style={[styles.pill, {backgroundColor: colors[tintOf(tone)]}]}>
      {icon ? (
        <Icon name={icon} size={13} color={tone} />
      ) : (
        <View style={[styles.dot, {backgroundColor: colors[tone]}]} />
      )}
      <Text variant="micro" color={tone}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  dot: {width: 6, height: 6, borderRadius: 3},
});

export default Pill;
