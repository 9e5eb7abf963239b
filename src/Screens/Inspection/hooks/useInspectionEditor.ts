import {v4 as newUuid} from 'uuid';
import {newDraft, type InspectionDraft} from '../../../../domain/fleet/inspectionDraft';
import {STARTER_KIT} from '../../../../domain/fleet/inspectionKit';
import {photosOf, type Phase} from '../../../../domain/fleet/inspections';
import {usePhoneServices} from '../../../context/ServicesContext';
import {useInspectionKit} from '../../../hooks/fleet/useInspectionKit';
import {useVanDay} from '../../../hooks/fleet/useVanDay';
import {useSavedDraft} from './useSavedDraft';

export interface InspectionEditor {
  draft: InspectionDraft;
  /** False until the first change, so that only looking leaves nothing behind. */
  started: boolean;
  /** Saves at once. A photo that the change leaves unused is deleted. */
  edit(change: (current: InspectionDraft) => Partial<InspectionDraft>): void;
  discard(): Promise<void>;
}

/** Undefined while loading. A phone that has never had the company's checklist uses the standard. */
export function useInspectionEditor(phase: Phase): InspectionEditor | undefined {
  const {localFiles, report} = usePhoneServices();
  const {loading, date, vehicleId, assignedId} = useVanDay();
  const kit = useInspectionKit();
  const {value, save, clear} = useSavedDraft(phase);
  if (value === undefined || (!value && (loading || kit.status === 'loading'))) return undefined;

  const draft =
    value ??
    newDraft({id: newUuid(), date, vehicleId, assignedId}, (kit.data ?? STARTER_KIT).checklist);

  function deleteUnused(before: InspectionDraft, after?: InspectionDraft): void {
    const kept = new Set(after && photosOf(after).map(photo => photo.id));
    for (const photo of photosOf(before))
      if (!kept.has(photo.id)) localFiles.discard(photo).catch(report);
  }

  return {
    draft,
    started: value !== null,
    edit: change =>
      save(saved => {
        const before = saved ?? draft;
        const after = {...before, ...change(before)};
        deleteUnused(before, after);
        return after;
      }),
    async discard() {
      await clear();
      deleteUnused(draft);
    },
  };
}
