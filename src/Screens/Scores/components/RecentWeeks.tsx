import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Section, Stack, Text} from '../../../Components';
import type {DriverWeek} from '../../../hooks/scores/useDriverScores';
import TierPill from './TierPill';
import TrendChart from './TrendChart';

/** The trend of the overall score, or of the standing where the files have no score. */
const RecentWeeks = ({weeks}: {weeks: DriverWeek[]}): ReactNode => {
  const {t} = useTranslation('scores');
  if (weeks.length < 2) return null;
  const hasScores = weeks.filter(({row}) => row.overall.value !== null).length > 1;
  return (
    <Card>
      <Section title={t('progress.trend')}>
        {hasScores ? (
          <TrendChart weeks={weeks} readingOf={row => row.overall} />
        ) : (
          weeks.map(({id, week, row}) => (
            <Stack key={id} row>
              <Text grow>{week}</Text>
              <TierPill tier={row.standing} />
            </Stack>
          ))
        )}
      </Section>
    </Card>
  );
};

export default RecentWeeks;
