import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatTile} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useMyScoreIds, useScoredWeeks} from '../../../hooks/scores/useDriverScores';
import {useNewestWeeks} from '../../../hooks/scores/useScoreWeeks';
import {useNavigate} from '../../../Navigations/useNavigate';

/** One week off doesn't blank the tile. */
const WEEKS_LOOKED_AT = 2;

const Tile = (): ReactNode => {
  const {t} = useTranslation('scores');
  const navigate = useNavigate();
  const scored = useScoredWeeks(
    useMyScoreIds().data,
    useNewestWeeks(WEEKS_LOOKED_AT),
    'latestTier',
  );
  return (
    <StatTile
      label={t('latestTier')}
      value={scored.data?.[0]?.row.standing ?? '—'}
      onPress={() => navigate.to('Progress')}
    />
  );
};

const LatestTier = (): ReactNode => useCompany().can('readOwn', 'scores') && <Tile />;

export default LatestTier;
