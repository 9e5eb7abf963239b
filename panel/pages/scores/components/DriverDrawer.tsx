import {Button, Group, Stack, Text} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {costsOf, targetText} from '../../../../domain/scores/metrics';
import type {Place} from '../../../../domain/scores/standing';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useDriverScores, type DriverWeek} from '../../../../src/hooks/scores/useDriverScores';
import {useScoreWording} from '../../../../src/hooks/scores/useScoreWording';
import {DataTable, Dialog, Loaded, Status, TwoLines} from '../../../components';
import MetricValue from './MetricValue';
import NoteDialog from './NoteDialog';
import TierStatus from './TierStatus';

const WEEKS_SHOWN = 4;

interface Line {
  id: string;
  label: string;
  target?: string | null;
  show(week: DriverWeek): ReactNode;
}

interface Props {
  place: Place;
  weekStart: string;
  onClose(): void;
}

/** One driver's metrics over the weeks up to the chosen one. */
const DriverDrawer = ({place, weekStart, onClose}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const words = useScoreWording();
  const [writing, setWriting] = useState(false);
  const history = useDriverScores([place.transporterId], weekStart);
  const weeks = history.data?.slice(0, WEEKS_SHOWN) ?? [];
  const costs = costsOf(place);
  const lines: Line[] = [
    {id: ':standing', label: t('standing'), show: ({row}) => <TierStatus tier={row.standing} />},
    {id: ':score', label: t('score'), show: ({row}) => <b>{words.reading(row.overall)}</b>},
    ...(weeks[0]?.goals ?? []).map(goal => ({
      id: goal.key,
      label: goal.label,
      target: targetText(goal),
      show: ({row, goals}: DriverWeek) => (
        <MetricValue row={row} goal={goals.find(({key}) => key === goal.key)} />
      ),
    })),
  ];

  return (
    <Dialog drawer size={820} title={place.displayName} onClose={onClose}>
      <Stack>
        {costs.length > 0 && (
          <Group gap={6}>
            <Text size="sm" fw={700} w="100%">
              {t('progress.costs')}
            </Text>
            {costs.map(({key, label, points}) => (
              <Status
                tag
                key={key}
                tone="caution"
                label={`${label} ${t('pointsLost', {points: points.toFixed(1)})}`}
              />
            ))}
          </Group>
        )}
        <Loaded source={history}>
          {() => (
            <DataTable
              label={t('titles.scorecard')}
              rows={lines}
              columns={[
                {
                  title: t('metric'),
                  sticky: true,
                  cell: ({label, target}) => (
                    <TwoLines main={label} below={target && `${t('target')} ${target}`} />
                  ),
                },
                ...weeks.map(week => ({
                  title: week.week,
                  numeric: true,
                  cell: (line: Line) => line.show(week),
                })),
              ]}
            />
          )}
        </Loaded>
        {place.member?.active && can('writeAll', 'coaching') && (
          <Button ml="auto" onClick={() => setWriting(true)}>
            {t('coaching.write')}
          </Button>
        )}
      </Stack>
      {writing && (
        <NoteDialog draft={{memberId: place.member?.id}} onClose={() => setWriting(false)} />
      )}
    </Dialog>
  );
};

export default DriverDrawer;
