import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {inspections, PHASES} from '../../../domain/fleet/inspections';
import {
  Button,
  Card,
  Denied,
  EmptyState,
  InspectionCard,
  List,
  Loaded,
  Screen,
  Section,
  SyncPill,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {usePagedList} from '../../hooks/data/usePagedList';
import {isUnsent} from '../../hooks/fleet/useMyInspections';
import {useVan} from '../../hooks/fleet/useVan';
import {useVanDay} from '../../hooks/fleet/useVanDay';
import {usePending} from '../../hooks/outbox/useOutbox';
import {useNavigate} from '../../Navigations/useNavigate';
import {withPending} from '../../services/outbox/pending';
import VanHeading from './components/VanHeading';

const MyInspections = (): ReactNode => {
  const {t} = useTranslation('inspection');
  const {me, can} = useCompany();
  const navigate = useNavigate();
  const {vehicleId, due} = useVanDay();
  const van = useVan(vehicleId);
  const history = usePagedList(
    {
      collection: inspections,
      where: [['memberId', '==', me.id]],
      orderBy: [['submittedAt', 'desc']],
    },
    10,
  );
  const made = withPending(history.data ?? [], usePending(inspections)).sort(
    (a, b) => b.submittedAt - a.submittedAt,
  );
  return (
    <List
      items={made}
      onEndReached={history.loadMore}
      header={
        <>
          {can('writeOwn', 'inspections') && (
            <Card tint="accent">
              <VanHeading overline={t('van.yours')} van={van} />
              {PHASES.map(phase => (
                <Button
                  key={phase}
                  look={phase === due ? 'primary' : 'outline'}
                  compact
                  icon="add"
                  label={t(`phases.${phase}`)}
                  onPress={() => navigate.to('Inspection', {phase})}
                />
              ))}
            </Card>
          )}
          <Section title={t('mine.title')} />
        </>
      }
      renderItem={inspection => (
        <InspectionCard
          inspection={inspection}
          about={inspection.vehicleLabel}
          onPress={() => navigate.to('InspectionReport', {inspectionId: inspection.id})}>
          {isUnsent(inspection) && <SyncPill state={inspection.syncState} />}
        </InspectionCard>
      )}
      empty={
        <Loaded source={history}>
          {() => (
            <EmptyState
              icon="clipboard-outline"
              title={t('mine.empty')}
              message={t('mine.emptyDetail')}
            />
          )}
        </Loaded>
      }
    />
  );
};

const MyInspectionsScreen = (): ReactNode => {
  const {t} = useTranslation('inspection');
  return (
    <Screen title={t('titles.inspections')} scroll={false}>
      {useCompany().can('readOwn', 'inspections') ? <MyInspections /> : <Denied />}
    </Screen>
  );
};

export default MyInspectionsScreen;
