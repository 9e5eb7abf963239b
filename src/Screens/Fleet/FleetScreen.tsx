import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {troubleFirst} from '../../../domain/fleet/vanFilters';
import type {Vehicle} from '../../../domain/fleet/vehicles';
import {
  Chips,
  Denied,
  EmptyState,
  List,
  Loaded,
  RingSummary,
  Screen,
  SearchField,
  Stack,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useVehicles} from '../../hooks/data/useDirectory';
import {useVanSearch} from '../../hooks/fleet/useVanSearch';
import VanCard from './components/VanCard';

const Summary = ({vans}: {vans: Vehicle[]}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {today} = useCompany();
  const count = vans.filter(van => van.status !== 'retired').length;
  const active = vans.filter(van => van.status === 'active').length;
  const inspected = vans.filter(van => van.lastPreRoute?.date === today).length;
  return (
    <RingSummary
      done={active}
      total={count}
      title={t('list.active', {active, count})}
      detail={t('list.inspected', {count: inspected})}
    />
  );
};

const Vans = ({vans}: {vans: Vehicle[]}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {found, search, setSearch, filter, setFilter, filters} = useVanSearch(vans);
  if (vans.length === 0)
    return <EmptyState icon="bus-outline" title={t('list.empty')} message={t('list.emptyPhone')} />;
  return (
    <List
      items={troubleFirst(found)}
      renderItem={van => <VanCard van={van} />}
      header={
        <>
          <Summary vans={vans} />
          <Stack gap={4}>
            <SearchField label={t('list.search')} value={search} onChange={setSearch} />
            <Chips label={t('list.show')} options={filters} value={filter} onChange={setFilter} />
          </Stack>
        </>
      }
      empty={
        <EmptyState icon="search" title={t('list.noMatch')} message={t('list.noMatchDetail')} />
      }
    />
  );
};

const FleetScreen = (): ReactNode => {
  const {t} = useTranslation('fleet');
  const allowed = useCompany().can('readAll', 'fleet');
  const directory = useVehicles(allowed);
  return (
    <Screen title={t('titles.fleet')} scroll={false}>
      {allowed ? <Loaded source={directory}>{vans => <Vans vans={vans} />}</Loaded> : <Denied />}
    </Screen>
  );
};

export default FleetScreen;
