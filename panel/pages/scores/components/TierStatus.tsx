import type {ReactNode} from 'react';
import {tierTone} from '../../../../src/hooks/scores/tones';
import {useScoreWording} from '../../../../src/hooks/scores/useScoreWording';
import {Status} from '../../../components';

const TierStatus = ({tier}: {tier: string | null}): ReactNode => (
  <Status label={useScoreWording().standing(tier)} tone={tierTone(tier)} />
);

export default TierStatus;
