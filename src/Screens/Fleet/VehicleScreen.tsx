import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isRoadworthy} from '../../../domain/dispatch/spareVan';
import {vehicles, type Vehicle} from '../../../domain/fleet/vehicles';
import {Chips, Denied, EmptyState, List, Loaded, Screen, Section} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useMembers} from '../../hooks/data/useDirectory';
import {useRecord} from '../../hooks/data/useRecord';
import type {ScreenProps} from '../../Navigations/area';
import HistoryCard from './components/HistoryCard';
import KnownDamage from './components/KnownDamage';
import OpenDefects from './components/OpenDefects';
import StatusCard from './components/StatusCard';
import StrandedRoutes from './components/StrandedRoutes';
import {HISTORIES, useVanHistory, type History} from './hooks/useVanHistory';

const Van = ({van}: {van: Vehicle}): ReactNode => {
  const {t} = useTranslation('fleet');
  const {can} = useCompany();
  const kinds = HISTORIES.filter(kind => kind !== 'inspections' || can('readAll', 'inspections'));
  const [kind, setKind] = useState<History>(kinds[0] ?? 'status');
  const people = useMembers(can('readOwn', 'members')).byId;
  const {history, flagged} = useVanHistory(van.id, kind);
  return (
    <List
      items={history.data ?? []}
      kindOf={() => kind}
      onEndReached={history.loadMore}
      renderItem={entry => (
        <HistoryCard entry={entry} people={people} flagged={flagged.has(entry.id)} />
      )}
      header={
        <>
          <StatusCard van={van} />
          {!isRoadworthy(van) && can('readAll', 'dispatch') && <StrandedRoutes van={van} />}
          {van.openDefects.length > 0 && <OpenDefects van={van} />}
          {van.knownDamage.length > 0 && <KnownDamage van={van} />}
          <Section title={t('history.title')}>
            <Chips<History>
              wrap
              label={t('history.title')}
              options={kinds.map(value => ({value, label: t(`history.${value}.label`)}))}
              value={kind}
              onChange={setKind}
            />
          </Section>
        </>
      }
      empty={
        <Loaded source={history}>
          {() => (
            <EmptyState
              icon="time-outline"
              title={t('history.empty')}
              message={t(`history.${kind}.empty`)}
            />
          )}
        </Loaded>
      }
    />
  );
};

const VehicleScreen = ({route}: ScreenProps<'Vehicle'>): ReactNode => {
  const {t} = useTranslation('fleet');
  const allowed = useCompany().can('readAll', 'fleet');
  const record = useRecord(vehicles, allowed ? route.params.vehicleId : null);
  return (
    <Screen title={record.data?.label ?? t('fields.van')} scroll={false}>
      <Loaded source={record}>{van => (van ? <Van van={van} /> : <Denied />)}</Loaded>
    </Screen>
  );
};

export default VehicleScreen;
