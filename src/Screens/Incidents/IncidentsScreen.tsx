import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {INCIDENT_STATUSES, INCIDENT_TYPES} from '../../../domain/incidents/records';
import {
  Button,
  Card,
  Chips,
  EmptyState,
  List,
  Loaded,
  Pill,
  Screen,
  Segmented,
  Stack,
  Text,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useNavigate} from '../../Navigations/useNavigate';
import CaseHeading from './components/CaseHeading';
import {useCases, useWaitingCases, type CaseFilters} from './hooks/useCases';

const IncidentsScreen = (): ReactNode => {
  const {t} = useTranslation(['incidents', 'documents']);
  const {can} = useCompany();
  const navigate = useNavigate();
  const [filters, setFilters] = useState<CaseFilters>({status: 'open', type: 'all'});
  const cases = useCases(filters);
  const waiting = new Set(useWaitingCases().map(({id}) => id));
  const emptiness = filters.status === 'open' && filters.type === 'all' ? 'noneOpen' : 'noneFound';
  return (
    <Screen
      title={t('titles.list')}
      scroll={false}
      footer={
        can('writeOwn', 'incidents') && (
          <Button
            icon="add"
            label={t('report.title')}
            onPress={() => navigate.to('IncidentReport')}
          />
        )
      }>
      <List
        items={cases.data ?? []}
        onEndReached={cases.loadMore}
        header={
          <Stack gap={6}>
            <Segmented
              label={t('filters.status')}
              options={[...INCIDENT_STATUSES, 'all' as const].map(value => ({
                value,
                label: t(`filters.${value}`),
              }))}
              value={filters.status}
              onChange={status => setFilters({...filters, status})}
            />
            <Chips
              label={t('fields.type')}
              options={[
                {value: 'all', label: t('filters.anyType')},
                ...INCIDENT_TYPES.map(value => ({value, label: t(`types.${value}`)})),
              ]}
              value={filters.type}
              onChange={type => setFilters({...filters, type})}
            />
          </Stack>
        }
        renderItem={found => (
          <Card
            outline={waiting.has(found.id) ? 'caution' : undefined}
            onPress={() => navigate.to('Incident', {incidentId: found.incidentId})}>
            <CaseHeading found={found} />
            <Stack gap={2}>
              <Text variant="label">
                {[found.driverName, found.vehicleLabel].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="secondary" numberOfLines={2}>
                {found.description}
              </Text>
            </Stack>
            {waiting.has(found.id) && (
              <Stack row>
                <Pill tone="caution" label={t('documents:status.toAcknowledge')} />
              </Stack>
            )}
          </Card>
        )}
        empty={
          <Loaded source={cases}>
            {() => (
              <EmptyState
                icon="shield-checkmark-outline"
                tone="success"
                title={t(`${emptiness}.title`)}
                message={t(`${emptiness}.message`)}
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
};

export default IncidentsScreen;
