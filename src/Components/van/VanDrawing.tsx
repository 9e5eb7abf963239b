import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Svg, {G, Path, Text} from 'react-native-svg';
import type {Side} from '../../../domain/fleet/inspections';
import {fonts} from '../../constant/fonts';
import {useColors} from '../../hooks/useColors';
import {placePin, VAN_HEIGHT, VAN_SHAPES, VAN_WIDTH, type Pin, type Shape} from './vanShapes';

const Shapes = memo(({shapes}: {shapes: Shape[]}): ReactNode => {
  const colors = useColors();
  return shapes.map(({fill, stroke, ...shape}, index) => (
    <Path
      key={index}
      {...shape}
      fill={fill ? colors[fill] : 'none'}
      stroke={stroke && colors[stroke]}
      strokeLinejoin="round"
    />
  ));
});

interface Props {
  side: Side;
  /** Those on other sides are left out. */
  pins?: readonly Pin[];
  width?: DimensionValue;
}

const VanDrawing = ({side, pins = [], width = '100%'}: Props): ReactNode => {
  const {onFill} = useColors();
  return (
    <View aria-hidden style={[styles.frame, {width}]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VAN_WIDTH} ${VAN_HEIGHT}`}>
        <Shapes shapes={VAN_SHAPES[side]} />
        {pins
          .filter(pin => pin.side === side)
          .map((pin, index) => {
            const {x, y, shape} = placePin(pin);
            return (
              <G key={index}>
                <Shapes shapes={[shape]} />
                <Text
                  x={x}
                  y={y + 4}
                  fill={onFill}
                  fontFamily={fonts.bold}
                  fontSize={11}
                  textAnchor="middle">
                  {pin.number}
                </Text>
              </G>
            );
          })}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {aspectRatio: VAN_WIDTH / VAN_HEIGHT, pointerEvents: 'none'},
});

export default memo(VanDrawing);
