import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {movementOf} from '../../../../domain/scores/standing';
import {Avatar, Hero, Icon, Stack, Text} from '../../../Components';
import type {DriverWeek} from '../../../hooks/scores/useDriverScores';
import {useScoreWording} from '../../../hooks/scores/useScoreWording';
import ScoreDial from './ScoreDial';

interface Props {
  name: string;
  week: DriverWeek;
  weekBefore: DriverWeek | undefined;
}

const TierHero = ({name, week: {row, weekStart}, weekBefore}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const words = useScoreWording();
  const standing = words.standing(row.standing);
  const movement = weekBefore && words.movement(movementOf(weekBefore.row, row));
  return (
    <Hero>
      <Stack row gap={12}>
        <Avatar name={name} size={44} />
        <Stack grow gap={0}>
          <Text variant="section" color="onFill">
            {name}
          </Text>
          <Text variant="secondary" color="onFill">
            {words.dates(weekStart)}
          </Text>
        </Stack>
      </Stack>
      <Stack row wrap justify="space-between" align="flex-end">
        <Stack gap={2}>
          <Stack gap={0} accessible role="group" aria-label={`${t('standing')}: ${standing}`}>
            <Text variant="overline" color="onFill">
              {t('standing')}
            </Text>
            <Text variant="headline" color="onFill">
              {standing}
            </Text>
          </Stack>
          {movement && (
            <Stack row gap={4}>
              <Icon
                name={movement.tone === 'success' ? 'arrow-up' : 'arrow-down'}
                size={14}
                color="onFill"
              />
              <Text variant="label" color="onFill">
                {movement.text}
              </Text>
            </Stack>
          )}
        </Stack>
        <ScoreDial overall={row.overall} />
      </Stack>
    </Hero>
  );
};

export default TierHero;
