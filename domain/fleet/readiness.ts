import type {InspectionDraft} from './inspectionDraft';
import {isCriticalFailure, type Inspection, type Phase} from './inspections';
import {hasCriticalDefect, type Vehicle} from './vehicles';

type Made = Pick<Inspection, 'vehicleId' | 'date' | 'phase' | 'items'>;

/** A late arrival never moves it back, and a phone's wrong date never moves it into the future. */
export function lastPreRouteAfter(
  {lastPreRoute}: Pick<Vehicle, 'lastPreRoute'>,
  {phase, date: claimed, memberId}: Pick<Inspection, 'phase' | 'date' | 'memberId'>,
  arrivedOn: string,
): Vehicle['lastPreRoute'] {
  const date = claimed < arrivedOn ? claimed : arrivedOn;
  return phase === 'pre' && date >= (lastPreRoute?.date ?? '') ? {date, memberId} : lastPreRoute;
}

const madeFor = (own: readonly Made[], vehicleId: string, date: string, phase: Phase): Made[] =>
  own.filter(made => made.vehicleId === vehicleId && made.date === date && made.phase === phase);

/** Anyone's pre-route inspection of the van counts, and so does one still on this phone. */
export const hadPreRoute = (
  van: Pick<Vehicle, 'id'> & Partial<Vehicle>,
  date: string,
  own: readonly Made[],
): boolean => van.lastPreRoute?.date === date || madeFor(own, van.id, date, 'pre').length > 0;

/** What a driver still owes for this van and day. After a critical failure it is inspected again. */
export function phaseDue(own: readonly Made[], vehicleId: string, date: string): Phase | null {
  if (madeFor(own, vehicleId, date, 'post').length > 0) return null;
  const cleared = madeFor(own, vehicleId, date, 'pre').some(
    ({items}) => !items.some(isCriticalFailure),
  );
  return cleared ? 'post' : 'pre';
}

export type StopReason = 'outOfService' | 'criticalDefect';

/** Why a van mustn't be driven. `unheard` are inspections of it that its record doesn't reflect. */
export function stopReasonFor(
  {status = 'active', openDefects = []}: Partial<Vehicle>,
  unheard: readonly Pick<InspectionDraft, 'items'>[] = [],
): StopReason | null {
  if (status !== 'active') return 'outOfService';
  const unsafe =
    hasCriticalDefect({openDefects}) || unheard.some(({items}) => items.some(isCriticalFailure));
  return unsafe ? 'criticalDefect' : null;
}
