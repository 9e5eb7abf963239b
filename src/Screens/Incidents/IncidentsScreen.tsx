import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {INCIDENT_STATUSES, INCIDENT_TYPES} from '../../../domain/incidents/records';
import {Button, Chips, EmptyState, List, Loaded, Screen, Segmented, Stack} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useNavigate} from '../../Navigations/useNavigate';
import CaseCard from './components/CaseCard';
import {useCases, useWaitingCases, type CaseFilters} from './hooks/useCases';

const IncidentsScreen = (): ReactNode => {
  const {t} = useTranslation('incidents');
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
        renderItem={found => <CaseCard found={found} waiting={waiting.has(found.id)} />}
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
