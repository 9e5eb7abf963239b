import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {PAD, padPoint, pathOf, type Stroke} from '../../../../domain/documents/signature';
import {radius} from '../../../constant/measures';
import {useColors} from '../../../hooks/useColors';

const SIGNING_LINE = 'M40 240H560M42 206l18 18m0-18l-18 18';

interface Props {
  strokes: Stroke[];
  onChange(change: (strokes: Stroke[]) => Stroke[]): void;
}

const SignaturePad = ({strokes, onChange}: Props): ReactNode => {
  const {t} = useTranslation('documents');
  const colors = useColors();
  const [width, setWidth] = useState(PAD.width);
  const pen = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: touch => onChange(drawn => [...drawn, [padPoint(touch, width)]]),
    onUpdate: touch =>
      onChange(drawn => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), padPoint(touch, width)]]),
  });
  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="img"
        aria-label={t('sign.pad')}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        style={[styles.pad, {backgroundColor: colors.paper, borderColor: colors.outline}]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
          <Path d={SIGNING_LINE} stroke={colors.outline} strokeWidth={1.5} />
          <Path
            d={pathOf(strokes)}
            fill="none"
            stroke={colors.ink}
            strokeWidth={PAD.pen}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  pad: {
    aspectRatio: PAD.width / PAD.height,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});

export default SignaturePad;
