import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Reading} from '../../../../domain/scores/records';
import {Text} from '../../../Components';
import {useColors} from '../../../hooks/useColors';

const WIDTH = 120;
const STROKE = 12;
const RADIUS = (WIDTH - STROKE) / 2;
const HEIGHT = RADIUS + STROKE;
const LENGTH = Math.PI * RADIUS;
const ARC = {
  d: `M${STROKE / 2} ${WIDTH / 2} a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`,
  fill: 'none',
  strokeWidth: STROKE,
  strokeLinecap: 'round',
} as const;

/** The imported overall score on a half ring of 100, drawn on a hero. */
const ScoreDial = ({overall: {text, value}}: {overall: Reading}): ReactNode => {
  const {t} = useTranslation('scores');
  const colors = useColors();
  if (value === null) return null;
  return (
    <View accessible role="group" aria-label={`${t('score')}: ${text}`} style={styles.dial}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill} aria-hidden>
        <Path {...ARC} stroke={colors.onFillFaint} />
        {value > 0 && value <= 100 && (
          <Path
            {...ARC}
            stroke={colors.onFill}
            strokeDasharray={`${(value / 100) * LENGTH} ${2 * LENGTH}`}
          />
        )}
      </Svg>
      <Text variant="title" color="onFill" center allowFontScaling={false}>
        {text}
      </Text>
      <Text variant="micro" color="onFill" center allowFontScaling={false}>
        {t('score')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {width: WIDTH, height: HEIGHT + 6, justifyContent: 'flex-end'},
});

export default ScoreDial;
