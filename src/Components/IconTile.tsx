import type {ReactNode} from 'react';
import {View} from 'react-native';
import {tintOf, type Tone} from '../constant/colors';
import {useColors} from '../hooks/useColors';
import Icon, {type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  square?: boolean;
}

const IconTile = ({icon, tone = 'accent', size = 36, square}: Props): ReactNode => (
  <View
    style={{
      width: size,
      height: size,
      borderRadius: square ? size * 0.28 : size / 2,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: useColors()[tintOf(tone)],
    }}>
    <Icon name={icon} size={Math.round(size / 2)} color={tone} />
  </View>
);

export default IconTile;
