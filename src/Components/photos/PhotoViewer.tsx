import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {GUTTER} from '../../constant/measures';
import IconButton from '../IconButton';
import Stack from '../Stack';
import DarkRoom from './DarkRoom';

const MAX_ZOOM = 6;

interface Props {
  uri: string;
  label: string;
  onClose(): void;
}

const PhotoViewer = ({uri, label, onClose}: Props): ReactNode => {
  const {t} = useTranslation();
  const view = useSharedValue({zoom: 1, x: 0, y: 0});
  const frame = useSharedValue({width: 0, height: 0});

  const move = (factor: number, dx: number, dy: number): void => {
    'worklet';
    const {zoom: before, x, y} = view.get();
    const zoom = clamp(before * factor, 1, MAX_ZOOM);
    const slackX = (frame.get().width * (zoom - 1)) / 2;
    const slackY = (frame.get().height * (zoom - 1)) / 2;
    view.set({zoom, x: clamp(x + dx, -slackX, slackX), y: clamp(y + dy, -slackY, slackY)});
  };
  const pinch = usePinchGesture({onUpdate: ({scaleChange}) => move(scaleChange, 0, 0)});
  const pan = usePanGesture({onUpdate: ({changeX, changeY}) => move(1, changeX, changeY)});
  const gestures = useSimultaneousGestures(pinch, pan);
  const placed = useAnimatedStyle(() => {
    const {zoom, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale: zoom}]};
  });

  return (
    <DarkRoom title={label} onClose={onClose}>
      <GestureDetector gesture={gestures}>
        <View
          style={styles.frame}
          onLayout={({nativeEvent: {layout}}) =>
            frame.set({width: layout.width, height: layout.height})
          }>
          <Animated.View style={[styles.fill, placed]}>
            <Image source={{uri}} aria-label={label} resizeMode="contain" style={styles.fill} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Stack row justify="center" gap={16} style={styles.zoom}>
        <IconButton
          icon="remove"
          color="onFill"
          fill="onFillFaint"
          label={t('photo.zoomOut')}
          onPress={() => move(0.5, 0, 0)}
        />
        <IconButton
          icon="add"
          color="onFill"
          fill="onFillFaint"
          label={t('photo.zoomIn')}
          onPress={() => move(2, 0, 0)}
        />
      </Stack>
    </DarkRoom>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  zoom: {padding: GUTTER},
});

export default PhotoViewer;
