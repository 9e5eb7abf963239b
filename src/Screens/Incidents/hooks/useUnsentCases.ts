import {VALUES_PER_FILTER} from '../../../../domain/core/collection';
import {incidents, openCase, type IncidentCase} from '../../../../domain/incidents/records';
import {useCompany} from '../../../context/CompanyContext';
import {useMembers} from '../../../hooks/data/useDirectory';
import {useList} from '../../../hooks/data/useList';
import {useInspectionKit} from '../../../hooks/fleet/useInspectionKit';
import {usePending} from '../../../hooks/outbox/useOutbox';
import type {SyncState} from '../../../services/outbox/item';
import {casesQuery} from './casesQuery';

/** It has a `syncState` until the server has opened its case. */
export type ShownCase = IncidentCase & {syncState?: SyncState};

/** This phone's reports that have no case yet, in the shape of one. */
export function useUnsentCases(): ShownCase[] {
  const company = useCompany();
  const {me} = company;
  const reports = usePending(incidents);
  const sentIds = reports.filter(({recordSent}) => recordSent).map(({id}) => id);
  const opened = useList(
    sentIds.length > 0
      ? casesQuery(company, ['incidentId', 'in', sentIds.slice(-VALUES_PER_FILTER)])
      : null,
  );
  const people = useMembers(reports.some(({driverId}) => driverId !== me.id));
  const vans = useInspectionKit(reports.some(({vehicleId}) => vehicleId)).data?.vans;

  return reports
    .filter(report => !opened.data?.some(({incidentId}) => incidentId === report.id))
    .map(report => ({
      syncState: report.syncState,
      ...openCase(report, {
        reporterName: me.displayName,
        driverName:
          (report.driverId === me.id ? me : people.byId.get(report.driverId))?.displayName ?? null,
        vehicleLabel: vans?.find(van => van.id === report.vehicleId)?.label ?? null,
        asked: [],
      }),
    }))
    .reverse();
}
