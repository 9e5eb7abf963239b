import {Group, SegmentedControl, TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoSearchOutline} from 'react-icons/io5';
import {searchable} from '../../../domain/core/text';
import {isFlagged, type PlannedPerson, type WeekPlan} from '../../../domain/schedule/weekPlan';
import type {Loadable} from '../../../src/lib/loadable';
import {Loaded} from '../../components';
import ShiftEditor from './ShiftEditor';
import WeekTable from './WeekTable';

const FILTERS = ['everyone', 'changed', 'flagged'] as const;
type Filter = (typeof FILTERS)[number];

const KEEPS: Record<Filter, (person: PlannedPerson) => boolean> = {
  everyone: () => true,
  changed: ({cells}) => cells.some(cell => cell.draft),
  flagged: isFlagged,
};

interface Props {
  source: Loadable<WeekPlan>;
  picker: ReactNode;
}

const WeekGrid = ({source, picker}: Props): ReactNode => {
  const {t} = useTranslation('schedule');
  const [filter, setFilter] = useState<Filter>('everyone');
  const [search, setSearch] = useState('');
  const wanted = searchable(search);
  const found = source.data?.people.filter(({member}) => member.searchName.includes(wanted)) ?? [];

  return (
    <>
      <Group justify="space-between" gap="sm">
        {picker}
        <Group gap="sm" className="no-print">
          <SegmentedControl<Filter>
            aria-label={t('builder.show')}
            color="brand"
            bg="var(--card)"
            value={filter}
            onChange={setFilter}
            data={FILTERS.map(value => ({
              value,
              label: t(`builder.filters.${value}`, {total: found.filter(KEEPS[value]).length}),
            }))}
          />
          <TextInput
            type="search"
            w={180}
            aria-label={t('builder.search')}
            placeholder={t('builder.search')}
            leftSection={<IoSearchOutline />}
            value={search}
            onChange={event => setSearch(event.target.value)}
          />
        </Group>
      </Group>
      <Loaded source={source}>
        {({people, days}) => (
          <ShiftEditor people={people}>
            <WeekTable days={days} people={found.filter(KEEPS[filter])} />
          </ShiftEditor>
        )}
      </Loaded>
    </>
  );
};

export default WeekGrid;
