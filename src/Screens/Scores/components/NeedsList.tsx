import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScoreWeek} from '../../../../domain/scores/records';
import {EmptyState, List, Loaded, Text} from '../../../Components';
import {useCoachingNeeds} from '../../../hooks/scores/useCoaching';
import {useNewestWeeks} from '../../../hooks/scores/useScoreWeeks';
import NeedCard from './NeedCard';
import NoWeeks from './NoWeeks';

const NeedsIn = ({week}: {week: ScoreWeek}): ReactNode => {
  const {t} = useTranslation('scores');
  const needs = useCoachingNeeds(week);
  const count = needs.data?.length ?? 0;
  return (
    <List
      items={needs.data ?? []}
      renderItem={need => <NeedCard need={need} week={week.week} />}
      header={
        count > 0 && (
          <Text variant="secondary">{t('coaching.needCount', {count, week: week.week})}</Text>
        )
      }
      empty={
        <Loaded source={needs}>
          {() => (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t('coaching.nobody')}
              message={t('coaching.nobodyDetail', {week: week.week})}
            />
          )}
        </Loaded>
      }
    />
  );
};

const NeedsList = (): ReactNode => {
  const weeks = useNewestWeeks(1);
  const week = weeks.data?.[0];
  return week ? <NeedsIn week={week} /> : <NoWeeks weeks={weeks} />;
};

export default NeedsList;
