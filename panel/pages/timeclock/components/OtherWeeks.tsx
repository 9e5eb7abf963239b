import {Alert, Button, Group} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {weekStartOf} from '../../../../domain/core/time';
import {timecards} from '../../../../domain/timeclock/timecards';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useList} from '../../../../src/hooks/data/useList';
import {useFormat} from '../../../../src/hooks/useFormat';

const CARDS_READ = 200;

interface Props {
  shown: string;
  onChoose(weekStart: string): void;
}

/** A late punch, or one from a phone with the wrong date, lands in a week that nobody is watching. */
const OtherWeeks = ({shown, onChoose}: Props): ReactNode => {
  const {t} = useTranslation('timeclock');
  const {org} = useCompany();
  const format = useFormat();
  const [openedAt] = useState(Date.now);
  const {data: cards = []} = useList({
    collection: timecards,
    where: [['attentionAt', '<=', openedAt]],
    limit: CARDS_READ,
    savedAs: 'timecardsWithExceptions',
  });
  const weeks = [...new Set(cards.map(card => weekStartOf(card.weekStart, org.weekStart)))]
    .filter(week => week !== shown)
    .sort();
  return (
    weeks.length > 0 && (
      <Alert color="caution" role="note" py="xs">
        <Group gap="xs">
          {t('week.others')}
          {weeks.map(week => (
            <Button key={week} variant="default" size="xs" onClick={() => onChoose(week)}>
              {t('week.of', {date: format.day(week, 'withYear')})}
            </Button>
          ))}
        </Group>
      </Alert>
    )
  );
};

export default OtherWeeks;
