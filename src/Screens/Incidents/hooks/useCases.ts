import {indexById} from '../../../../domain/core/lists';
import {
  isAsked,
  type IncidentCase,
  type IncidentStatus,
  type IncidentType,
} from '../../../../domain/incidents/records';
import {useCompany} from '../../../context/CompanyContext';
import {useList} from '../../../hooks/data/useList';
import {usePagedList, type Paged} from '../../../hooks/data/usePagedList';
import {useFirst} from '../../../hooks/data/useRecord';
import {useReceipts} from '../../../hooks/outbox/useReceipts';
import type {Loadable} from '../../../lib/loadable';
import {casesQuery, type CaseFilter} from './casesQuery';
import {useUnsentCases, type ShownCase} from './useUnsentCases';

const NEWEST_FIRST = {orderBy: [['occurredAt', 'desc']]} as const;

/** Today keeps these on the phone, so they open offline. */
function useOpenCases(): IncidentCase[] {
  const company = useCompany();
  const query = {...casesQuery(company, ['status', '==', 'open']), ...NEWEST_FIRST, limit: 50};
  return useList(company.can('readOwn', 'incidents') ? query : null).data ?? [];
}

export function useWaitingCases(): IncidentCase[] {
  const {me} = useCompany();
  const receipts = useReceipts();
  return useOpenCases().filter(
    found =>
      receipts.data &&
      isAsked(found, me.id) &&
      !receipts.find({type: 'incident', id: found.incidentId}),
  );
}

export interface CaseFilters {
  status: IncidentStatus | 'all';
  type: IncidentType | 'all';
}

export function useCases(filters: CaseFilters): Paged<ShownCase> {
  const where = (['status', 'type'] as const)
    .filter(field => filters[field] !== 'all')
    .map((field): CaseFilter => [field, '==', filters[field]]);
  const matches = (found: IncidentCase): boolean =>
    where.every(([field, , value]) => found[field] === value);
  const page = usePagedList({...casesQuery(useCompany(), ...where), ...NEWEST_FIRST});
  const open = useOpenCases();
  const shown = [...indexById([...useUnsentCases(), ...(page.data ?? open)]).values()].filter(
    matches,
  );
  return shown.length > 0 ? {...page, status: 'ready', data: shown} : page;
}

export function useCase(incidentId: string): Loadable<ShownCase | null> {
  const isIt = (found: IncidentCase): boolean => found.incidentId === incidentId;
  const stored = useFirst(casesQuery(useCompany(), ['incidentId', '==', incidentId]));
  const unsent = useUnsentCases().find(isIt);
  const data = useOpenCases().find(isIt) ?? stored.data ?? unsent;
  return data ? {...stored, status: 'ready', data} : stored;
}
