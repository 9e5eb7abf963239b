import {useEffect, useEffectEvent} from 'react';
import {
  inspectionDraftSchema,
  type InspectionDraft,
} from '../../../../domain/fleet/inspectionDraft';
import type {Phase} from '../../../../domain/fleet/inspections';
import {useServices} from '../../../context/ServicesContext';
import {useMyInspections} from '../../../hooks/fleet/useMyInspections';
import {useDraft, type Draft} from '../../../hooks/outbox/useDraft';

/** The unfinished inspection of a phase. One that was queued just before the app died is cleared. */
export function useSavedDraft(phase: Phase): Draft<InspectionDraft> {
  const {report} = useServices();
  const draft = useDraft(`inspection/${phase}`, inspectionDraftSchema);
  const queued = useMyInspections()?.some(inspection => inspection.id === draft.value?.id);
  const clear = useEffectEvent(() => void draft.clear().catch(report));
  useEffect(() => {
    if (queued) clear();
  }, [queued]);
  return queued ? {...draft, value: undefined} : draft;
}
