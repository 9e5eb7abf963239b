import type {Phase} from '../../../domain/fleet/inspections';
import {phaseDue} from '../../../domain/fleet/readiness';
import {useCompany} from '../../context/CompanyContext';
import {useMyWork} from '../data/useMyWork';
import {useMyInspections, type OwnInspection} from './useMyInspections';

export interface VanDay {
  loading: boolean;
  date: string;
  /** The van of the day's route. */
  assignedId: string | null;
  /** That one, or else the one that this person last inspected today. */
  vehicleId: string | null;
  /** The day's own inspections, oldest first. */
  made: OwnInspection[];
  due: Phase | null;
}

export function useVanDay(): VanDay {
  const {today} = useCompany();
  const work = useMyWork();
  const own = useMyInspections();
  const date = work.data?.date ?? today;
  const made = own?.filter(inspection => inspection.date === date) ?? [];
  const assignedId = work.data?.routes.find(route => route.vehicleId)?.vehicleId ?? null;
  const vehicleId = assignedId ?? made.at(-1)?.vehicleId ?? null;
  return {
    loading: work.status === 'loading' || own === undefined,
    date,
    assignedId,
    vehicleId,
    made,
    due: vehicleId ? phaseDue(made, vehicleId, date) : 'pre',
  };
}
