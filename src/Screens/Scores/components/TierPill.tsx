import type {ReactNode} from 'react';
import {Pill} from '../../../Components';
import {tierTone} from '../../../hooks/scores/tones';
import {useScoreWording} from '../../../hooks/scores/useScoreWording';

const TierPill = ({tier}: {tier: string | null}): ReactNode => (
  <Pill label={useScoreWording().standing(tier)} tone={tierTone(tier)} />
);

export default TierPill;
