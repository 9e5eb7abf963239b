import {inspections} from '../../../domain/fleet/inspections';
import {shifts, shiftSpan} from '../../../domain/schedule/shifts';
import {
  suggestLeavingTime,
  type LeavingBounds,
  type LeavingSuggestion,
} from '../../../domain/timeclock/leavingTime';
import {useCompany} from '../../context/CompanyContext';
import {useList} from '../data/useList';
import {useMyWork} from '../data/useMyWork';
import {useFirst} from '../data/useRecord';
import {useMyInspections} from '../fleet/useMyInspections';

/** Yesterday's inspections and shift are on the phone. Older ones need a connection. */
export function useLeavingSuggestion(bounds: LeavingBounds): LeavingSuggestion | undefined {
  const {me, org, can} = useCompany();
  const where = [
    ['memberId', '==', me.id],
    ['date', '==', bounds.date],
  ] as const;
  const sent = useList(can('readOwn', 'inspections') ? {collection: inspections, where} : null);
  const postRoute = [...(sent.data ?? []), ...(useMyInspections() ?? [])]
    .filter(({phase, date}) => phase === 'post' && date === bounds.date)
    .map(inspection => inspection.submittedAt)
    .sort((a, b) => a - b);

  const saved = useMyWork().data?.coming.shifts.find(({date}) => date === bounds.date);
  const older = useFirst(!saved && can('readOwn', 'schedule') ? {collection: shifts, where} : null);
  const shift = saved ?? older.data;

  return suggestLeavingTime(
    {inspection: postRoute.at(-1), shiftEnd: shift ? shiftSpan(shift, org.timezone).to : undefined},
    bounds,
    org.timezone,
  );
}
