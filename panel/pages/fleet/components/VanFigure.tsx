import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Spot} from '../../../../domain/fleet/inspections';
import {
  placePin,
  VAN_HEIGHT,
  VAN_SHAPES,
  VAN_WIDTH,
} from '../../../../src/Components/van/vanShapes';
import type {ColorRole} from '../../../../src/constant/colors';

const paint = (role: ColorRole | undefined): string => (role ? `var(--${role})` : 'none');

/** The side of the van that a spot is on, as the phone draws it. */
const VanFigure = ({spot}: {spot: Spot}): ReactNode => {
  const {t} = useTranslation('inspection');
  return (
    <svg
      role="img"
      aria-label={t(`sides.${spot.side}`)}
      viewBox={`0 0 ${VAN_WIDTH} ${VAN_HEIGHT}`}
      display="block"
      strokeLinejoin="round">
      {[...VAN_SHAPES[spot.side], placePin(spot).shape].map((shape, index) => (
        <path key={index} {...shape} fill={paint(shape.fill)} stroke={paint(shape.stroke)} />
      ))}
    </svg>
  );
};

export default VanFigure;
