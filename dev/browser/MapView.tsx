import type {ReactNode} from 'react';
import {fonts} from '../../src/constant/fonts';
import type {MapProps, Position} from '../../src/device/ports/location';
import {useColors} from '../../src/hooks/useColors';

/** The room that pins may take, around the middle of the narrowest phone's map. */
const ROOM = {width: 190, height: 110};
const PIN = 'M0 0C-3-7-9-10-9-17a9 9 0 0 1 18 0C9-10 3-7 0 0Z';

/** Scales positions to fit, north up, the same in both directions. */
function fitting(points: readonly Position[]): (point: Position) => string {
  const extent = (values: number[]): {middle: number; size: number} => ({
    middle: (Math.max(...values) + Math.min(...values)) / 2,
    size: Math.max(...values) - Math.min(...values) || 0.01,
  });
  const lat = extent(points.map(point => point.lat));
  const lng = extent(points.map(point => point.lng));
  const squeeze = Math.cos((lat.middle * Math.PI) / 180);
  const scale = Math.min(ROOM.width / (lng.size * squeeze), ROOM.height / lat.size);
  return point =>
    `translate(${(point.lng - lng.middle) * squeeze * scale} ${(lat.middle - point.lat) * scale})`;
}

/** True relative positions over made-up streets. It loads no tiles. */
const MapView = ({pins, here}: MapProps): ReactNode => {
  const colors = useColors();
  const place = fitting(here ? [here, ...pins] : pins);
  const [first] = pins;
  return (
    <svg
      role="img"
      aria-label={pins.map(pin => pin.title).join(', ')}
      viewBox="-300 -96 600 180"
      preserveAspectRatio="xMidYMid slice"
      style={{width: '100%', height: '100%', background: colors.pageMuted}}>
      <pattern id="blocks" width={44} height={30} patternUnits="userSpaceOnUse">
        <path d="M0 15H44M22 0V30" stroke={colors.divider} strokeWidth={2} />
      </pattern>
      <rect x={-300} y={-96} width={600} height={180} fill="url(#blocks)" />
      <path d="M-152 17h84v56h-84zM112-73h40v56h-40z" fill={colors.successTint} opacity={0.7} />
      <g fill="none">
        <path d="M-300 70Q-40 40 300-90" stroke={colors.divider} strokeWidth={8} />
        <path
          d="M-210-96Q-120 0 40 30T220 90"
          stroke={colors.accent}
          strokeWidth={9}
          opacity={0.18}
        />
      </g>
      {here && (
        <g transform={place(here)}>
          <circle r={16} fill={colors.accent} opacity={0.2} />
          <circle r={6} fill={colors.accentFill} stroke={colors.onFill} strokeWidth={2.5} />
        </g>
      )}
      {pins.map(pin => (
        <g key={pin.id} transform={place(pin)}>
          <path d={PIN} fill={colors.dangerFill} stroke={colors.onFill} />
          <circle cy={-17} r={3.2} fill={colors.onFill} />
        </g>
      ))}
      {first && (
        <text
          transform={place(first)}
          y={13}
          textAnchor="middle"
          fontFamily={fonts.semiBold}
          fontSize={11}
          fill={colors.text}
          stroke={colors.pageMuted}
          strokeWidth={3}
          paintOrder="stroke">
          {first.title}
        </text>
      )}
    </svg>
  );
};

export default MapView;
