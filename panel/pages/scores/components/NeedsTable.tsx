import {Button, Group, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmarkDoneOutline} from 'react-icons/io5';
import type {CoachingDraft} from '../../../../domain/scores/callables';
import type {ScoreWeek} from '../../../../domain/scores/records';
import {gradeTone} from '../../../../src/hooks/scores/tones';
import {useCoachingNeeds} from '../../../../src/hooks/scores/useCoaching';
import {useNewestWeeks} from '../../../../src/hooks/scores/useScoreWeeks';
import {useScoreWording} from '../../../../src/hooks/scores/useScoreWording';
import {DataTable, Empty, Loaded, Status} from '../../../components';
import NoWeeks from './NoWeeks';
import TierStatus from './TierStatus';

interface Props {
  /** Left out for someone who may only read. */
  onCoach?(draft: CoachingDraft): void;
}

const NeedsIn = ({newest, onCoach}: Props & {newest: ScoreWeek}): ReactNode => {
  const {t} = useTranslation('scores');
  const words = useScoreWording();
  const {week} = newest;
  return (
    <Loaded source={useCoachingNeeds(newest)}>
      {needs => (
        <Stack gap="sm">
          {needs.length > 0 && (
            <Text size="sm">{t('coaching.needCount', {count: needs.length, week})}</Text>
          )}
          <DataTable
            label={t('coaching.needs')}
            rows={needs}
            empty={
              <Empty
                Icon={IoCheckmarkDoneOutline}
                tone="success"
                title={t('coaching.nobody')}
                message={t('coaching.nobodyDetail', {week})}
              />
            }
            columns={[
              {title: t('driver'), width: 220, cell: ({place}) => <b>{place.displayName}</b>},
              {title: t('standing'), cell: ({place}) => <TierStatus tier={place.standing} />},
              {
                title: t('coaching.shortOn'),
                cell: ({misses}) => (
                  <Group gap={6}>
                    {misses.map(({goal, result, grade}) => (
                      <Status
                        tag
                        key={goal.key}
                        tone={gradeTone(grade)}
                        label={`${goal.label}: ${words.reading(result)}`}
                      />
                    ))}
                  </Group>
                ),
              },
              {
                title: t('coaching.coach'),
                actions: true,
                cell: need =>
                  onCoach && (
                    <Button
                      variant="light"
                      aria-label={t('coaching.coachName', {name: need.place.displayName})}
                      onClick={() => onCoach(words.draft(need, week))}>
                      {t('coaching.coach')}
                    </Button>
                  ),
              },
            ]}
          />
        </Stack>
      )}
    </Loaded>
  );
};

const NeedsTable = ({onCoach}: Props): ReactNode => {
  const weeks = useNewestWeeks(1);
  const newest = weeks.data?.[0];
  return newest ? <NeedsIn newest={newest} onCoach={onCoach} /> : <NoWeeks weeks={weeks} />;
};

export default NeedsTable;
