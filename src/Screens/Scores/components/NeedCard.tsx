import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoachingNeed} from '../../../../domain/scores/coaching';
import {Button, Card, CardHeading, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {gradeTone} from '../../../hooks/scores/tones';
import {useScoreWording} from '../../../hooks/scores/useScoreWording';
import {useNavigate} from '../../../Navigations/useNavigate';
import TierPill from './TierPill';

const NeedCard = ({need, week}: {need: CoachingNeed; week: string}): ReactNode => {
  const {t} = useTranslation('scores');
  const words = useScoreWording();
  const navigate = useNavigate();
  const {displayName: name, standing} = need.place;
  return (
    <Card label={name}>
      <CardHeading title={name} aside={<TierPill tier={standing} />} />
      {need.misses.map(({goal, result, grade}) => (
        <Stack key={goal.key} row>
          <Text variant="secondary" grow>
            {goal.label}
          </Text>
          <Text variant="strong" color={gradeTone(grade)}>
            {words.reading(result)}
          </Text>
        </Stack>
      ))}
      {useCompany().can('writeAll', 'coaching') && (
        <Button
          look="tinted"
          compact
          icon="create-outline"
          label={t('coaching.coach')}
          aria-label={t('coaching.coachName', {name})}
          onPress={() => navigate.to('CoachingComposer', words.draft(need, week))}
        />
      )}
    </Card>
  );
};

export default memo(NeedCard);
