import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {searchable} from '../../../../domain/core/text';
import {isFlagged, type PlannedPerson, type WeekPlan} from '../../../../domain/schedule/weekPlan';
import type {Loadable} from '../../../../src/lib/loadable';
import {Filters, Loaded, SearchField, Toolbar} from '../../../components';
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
      <Toolbar>
        {picker}
        <Filters
          label={t('builder.show')}
          options={FILTERS.map(value => ({
            value,
            label: t(`builder.filters.${value}`, {total: found.filter(KEEPS[value]).length}),
          }))}
          value={filter}
          onChange={setFilter}
        />
        <SearchField label={t('builder.search')} search={search} onSearch={setSearch} />
      </Toolbar>
      <Loaded source={source}>
        {({people, days}) => (
          <ShiftEditor people={people}>
            <WeekTable
              days={days}
              view={`${filter}/${wanted}`}
              people={found.filter(KEEPS[filter])}
            />
          </ShiftEditor>
        )}
      </Loaded>
    </>
  );
};

export default WeekGrid;
