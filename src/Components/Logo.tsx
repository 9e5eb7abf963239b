import type {ReactNode} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {MARK_PATHS} from '../constant/brand';
import {useColors} from '../hooks/useColors';

const Logo = ({size = 56}: {size?: number}): ReactNode => {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.brand} />
      {MARK_PATHS.map((path, index) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={colors.onFill}
          strokeOpacity={index === 0 ? 1 : 0.6}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
};

export default Logo;
