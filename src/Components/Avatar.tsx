import type {ReactNode} from 'react';
import {View} from 'react-native';
import {tintOf, type Tone} from '../constant/colors';
import {useColors} from '../hooks/useColors';
import Text from './Text';

const TONES: Tone[] = ['accent', 'success', 'caution', 'neutral'];

interface Props {
  name: string;
  size?: number;
}

const Avatar = ({name, size = 40}: Props): ReactNode => {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(part => [...part][0]);
  const tone = TONES[name.length % TONES.length] ?? 'accent';
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        justifyContent: 'center',
        backgroundColor: useColors()[tintOf(tone)],
      }}>
      <Text
        variant="section"
        color={tone}
        center
        allowFontScaling={false}
        style={{fontSize: Math.max(11, size * 0.36), lineHeight: size * 0.6}}>
        {[first, others.at(-1)].join('').toUpperCase()}
      </Text>
    </View>
  );
};

export default Avatar;
