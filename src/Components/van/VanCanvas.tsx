import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Side, Spot} from '../../../domain/fleet/inspections';
import {radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import {useHaptics} from '../../hooks/useHaptics';
import VanDrawing from './VanDrawing';
import type {Pin} from './vanShapes';

export interface VanCanvasProps {
  side: Side;
  pins: readonly Pin[];
  onTap?(spot: Spot): void;
}

/** One side of the van, large enough to mark. */
const VanCanvas = ({side, pins, onTap}: VanCanvasProps): ReactNode => {
  const {t} = useTranslation('inspection');
  const vibrate = useHaptics();
  const size = useRef({width: 0, height: 0});
  return (
    <View
      accessible
      role="img"
      aria-label={t('damage.diagram', {side: t(`sides.${side}`)})}
      onLayout={({nativeEvent}) => void (size.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={({nativeEvent: {locationX, locationY}}) => {
        const [x, y] = [locationX / size.current.width, locationY / size.current.height];
        if (![x, y].every(share => share >= 0 && share <= 1)) return;
        vibrate('tap');
        onTap?.({side, x, y});
      }}
      style={[styles.canvas, {backgroundColor: useColors().accentTint}]}>
      <VanDrawing side={side} pins={pins} />
    </View>
  );
};

const styles = StyleSheet.create({canvas: {borderRadius: radius.control}});

export default VanCanvas;
