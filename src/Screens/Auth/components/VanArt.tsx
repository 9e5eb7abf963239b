import type {ReactNode} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {MARK_PATHS} from '../../../constant/brand';
import {useColors} from '../../../hooks/useColors';

const VanArt = ({width}: {width: number}): ReactNode => {
  const colors = useColors();
  return (
    <Svg width={width} height={width * 0.8} viewBox="0 0 150 120" aria-hidden>
      <Circle cx={108} cy={30} r={20} fill={colors.accent} opacity={0.25} />
      <G fill="none" strokeWidth={4} strokeLinecap="round">
        <Path d="M8 106H144" stroke={colors.divider} />
        <Path d="M8 52H18M2 66H18M10 80H18" stroke={colors.accent} />
      </G>
      <Path
        d="M34 34H104Q112 34 116 41L128 62 138 66Q144 68 144 75V89Q144 94 139 94H31Q26 94 26 89V42Q26 34 34 34Z"
        fill={colors.brand}
      />
      <Path d="M96 43H104Q107 43 109 46L118 62H96Z" fill={colors.onFill} opacity={0.85} />
      <Rect x={136} y={72} width={8} height={6} rx={2} fill={colors.onFill} />
      <Rect x={26} y={82} width={118} height={3} fill={colors.onFillFaint} />
      <G
        transform="translate(35 34)"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round">
        {MARK_PATHS.map(path => (
          <Path key={path} d={path} />
        ))}
      </G>
      {[52, 118].map(x => (
        <G key={x}>
          <Circle
            cx={x}
            cy={93}
            r={12}
            fill={colors.outline}
            stroke={colors.page}
            strokeWidth={3}
          />
          <Circle cx={x} cy={93} r={4} fill={colors.onFill} />
        </G>
      ))}
    </Svg>
  );
};

export default VanArt;
