import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius} from '../constant/measures';
import {useColors} from '../hooks/useColors';

interface Props {
  children?: ReactNode;
  night?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The gradient card. Text on it is `onFill`. */
const Hero = ({children, night, style}: Props): ReactNode => {
  const colors = useColors();
  const [from, to] = night
    ? [colors.night, colors.nightBlue]
    : [colors.accentFill, colors.accentDeep];
  return (
    <View
      style={[
        styles.hero,
        {backgroundColor: from, backgroundImage: `linear-gradient(135deg, ${from}, ${to})`},
        style,
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {padding: 16, gap: 14, borderRadius: radius.card, overflow: 'hidden'},
});

export default Hero;
