import {Anchor, Group, UnstyledButton} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoArrowDown, IoArrowUp} from 'react-icons/io5';
import type {Goal} from '../../../../domain/scores/metrics';
import type {Place} from '../../../../domain/scores/standing';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useScoreWording} from '../../../../src/hooks/scores/useScoreWording';
import type {StandingView} from '../../../../src/hooks/scores/useStandingView';
import {DataTable, Status, type Column} from '../../../components';
import MetricValue from './MetricValue';
import MovementText from './MovementText';
import TierStatus from './TierStatus';

interface Props {
  view: StandingView;
  goals: Goal[];
  onOpen(place: Place): void;
}

const StandingTable = ({view, goals, onOpen}: Props): ReactNode => {
  const {t} = useTranslation('scores');
  const {can} = useCompany();
  const words = useScoreWording();

  function sortable(title: string, metricKey: string | null): Omit<Column<Place>, 'cell'> {
    const active = (view.metric?.key ?? null) === metricKey;
    const Arrow = view.worstFirst ? IoArrowUp : IoArrowDown;
    const order = t(view.worstFirst ? 'team.worstFirst' : 'team.bestFirst');
    const heading = (
      <UnstyledButton
        fz="inherit"
        fw="inherit"
        ta="inherit"
        c={active ? 'accent' : 'inherit'}
        miw={Math.min(title.length * 5, 96)}
        onClick={() => view.change({metricKey, worstFirst: active && !view.worstFirst})}>
        {title}{' '}
        {active && <Arrow role="img" aria-label={order} style={{verticalAlign: 'middle'}} />}
      </UnstyledButton>
    );
    return {title, heading};
  }

  return (
    <DataTable
      label={t('titles.standing')}
      rows={view.shown}
      view={[view.group, view.search, view.metricKey, view.worstFirst].join()}
      columns={[
        {title: t('team.rank'), numeric: true, cell: place => place.rank},
        {
          title: t('driver'),
          sticky: true,
          cell: place => (
            <Group gap={6} miw={{xs: 200}}>
              <Anchor component="button" size="sm" fw={600} ta="left" onClick={() => onOpen(place)}>
                {place.displayName}
              </Anchor>
              {!place.member && can('readAll', 'members') && (
                <Status tag label={t('team.unmatched')} />
              )}
            </Group>
          ),
        },
        {...sortable(t('standing'), null), cell: place => <TierStatus tier={place.standing} />},
        {title: t('score'), numeric: true, cell: place => <b>{words.reading(place.overall)}</b>},
        {title: t('team.change'), cell: place => <MovementText movement={place.movement} />},
        ...goals.map(goal => ({
          ...sortable(goal.label, goal.key),
          numeric: true,
          cell: (place: Place) => <MetricValue row={place} goal={goal} />,
        })),
      ]}
    />
  );
};

export default StandingTable;
