import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorRole} from '../constant/colors';
import {typeScale, type TypeStyle} from '../constant/fonts';
import {useColors} from '../hooks/useColors';

const QUIET: TypeStyle[] = ['caption', 'overline', 'secondary'];

interface Props extends TextProps {
  variant?: TypeStyle;
  color?: ColorRole;
  center?: boolean;
  /** Takes the free width of its row, and wraps within it. */
  grow?: boolean;
}

const Text = ({variant = 'body', color, center, grow, style, ...rest}: Props): ReactNode => {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typeScale[variant],
        {color: colors[color ?? (QUIET.includes(variant) ? 'secondary' : 'text')], flexShrink: 1},
        center && {textAlign: 'center'},
        grow && {flex: 1},
        style,
      ]}
    />
  );
};

export default Text;
