import type {Collection, Query} from '../../../../domain/core/collection';
import {damages, type Damage} from '../../../../domain/fleet/damage';
import {defects, type Defect} from '../../../../domain/fleet/defects';
import {inspectionFlags, inspections, type Inspection} from '../../../../domain/fleet/inspections';
import {statusChanges, type StatusChange} from '../../../../domain/fleet/vehicles';
import {useList} from '../../../hooks/data/useList';
import {usePagedList, type Paged} from '../../../hooks/data/usePagedList';

export const HISTORIES = ['inspections', 'defects', 'damage', 'status'] as const;
export type History = (typeof HISTORIES)[number];
export type HistoryEntry = Inspection | Defect | Damage | StatusChange;

interface VanHistory {
  history: Paged<HistoryEntry>;
  /** The ids of the inspections that wait for review. */
  flagged: Set<string>;
}

/** Reads only the history in view. */
export function useVanHistory(vehicleId: string, shown: History): VanHistory {
  const newestFirst = <T extends {vehicleId: string}>(
    kind: History,
    collection: Collection<T>,
    time: keyof T & string,
  ): Query<T> | null =>
    kind === shown
      ? {collection, where: [['vehicleId', '==', vehicleId]], orderBy: [[time, 'desc']]}
      : null;

  const histories = {
    inspections: usePagedList(newestFirst('inspections', inspections, 'submittedAt')),
    defects: usePagedList(newestFirst('defects', defects, 'reportedAt')),
    damage: usePagedList(newestFirst('damage', damages, 'reportedAt')),
    status: usePagedList(newestFirst('status', statusChanges, 'updatedAt')),
  };
  const flags = useList(
    shown === 'inspections'
      ? {
          collection: inspectionFlags,
          where: [
            ['vehicleId', '==', vehicleId],
            ['reviewerName', '==', null],
          ],
          limit: 50,
        }
      : null,
  );
  return {history: histories[shown], flagged: new Set(flags.data?.map(flag => flag.inspectionId))};
}
