import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useColors} from '../hooks/useColors';
import Text from './Text';

const SIZE = 58;
const STROKE = 6;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;

interface Props {
  done: number;
  total: number;
}

/** Decoration beside a fraction that is also written out. */
const Ring = ({done, total}: Props): ReactNode => {
  const colors = useColors();
  const share = total > 0 ? done / total : 0;
  const circle = {cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none'};
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...circle} stroke={colors.divider} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={`${share * AROUND} ${AROUND}`}
          />
        )}
      </Svg>
      <Text variant="label" center allowFontScaling={false}>
        {Math.floor(share * 100)}%
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {width: SIZE, height: SIZE, justifyContent: 'center'},
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});

export default Ring;
