import type {ReactNode} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

interface Props extends ViewProps {
  /** Side by side, centred across. */
  row?: boolean;
  gap?: number;
  wrap?: boolean;
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

const Stack = ({row, gap = 8, wrap, grow, align, justify, style, ...rest}: Props): ReactNode => (
  <View
    {...rest}
    style={[
      {
        gap,
        flexDirection: row ? 'row' : 'column',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        alignItems: align ?? (row ? 'center' : 'stretch'),
        justifyContent: justify,
      },
      grow && {flex: 1},
      style,
    ]}
  />
);

export default Stack;
