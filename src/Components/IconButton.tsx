import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorRole} from '../constant/colors';
import {TARGET} from '../constant/measures';
import {useColors} from '../hooks/useColors';
import Count from './Count';
import Icon, {type IconName} from './Icon';
import Touch, {type TouchProps} from './Touch';

interface Props extends TouchProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  fill?: ColorRole;
  count?: number;
}

const IconButton = ({icon, label, color, fill, count = 0, style, ...rest}: Props): ReactNode => {
  const colors = useColors();
  return (
    <Touch
      aria-label={label}
      {...rest}
      style={[styles.disc, fill && {backgroundColor: colors[fill]}, style]}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.count}>
        <Count value={count} />
      </View>
    </Touch>
  );
};

const styles = StyleSheet.create({
  disc: {width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: 'center'},
  count: {position: 'absolute', top: -2, right: -2},
});

export default IconButton;
