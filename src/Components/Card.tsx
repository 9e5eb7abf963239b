import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {tintOf, type Tone} from '../constant/colors';
import {radius} from '../constant/measures';
import {useColors} from '../hooks/useColors';
import Touch from './Touch';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it mustn't hold another. */
  onPress?(): void;
  label?: string;
  tint?: Tone;
  outline?: Tone;
  style?: StyleProp<ViewStyle>;
}

const Card = ({children, onPress, label, tint, outline, style}: Props): ReactNode => {
  const colors = useColors();
  const fill = tint && tintOf(tint);
  const look = [
    styles.card,
    {backgroundColor: colors[fill ?? 'card'], borderColor: colors[outline ?? fill ?? 'divider']},
    style,
  ];
  return onPress ? (
    <Touch onPress={onPress} aria-label={label} style={look}>
      {children}
    </Touch>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {padding: 14, gap: 10, borderWidth: 1, borderRadius: radius.card},
});

export default Card;
