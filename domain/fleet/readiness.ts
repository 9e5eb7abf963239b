import {isCriticalFailure, type Inspection, type Phase} from './inspections';
import {hasCriticalDefect, type Vehicle} from './vehicles';

type Made = Pick<Inspection, 'vehicleId' | 'date' | 'phase'>;

/** A late arrival never moves it back, and a phone's wrong date never moves it into the future. */
export function lastPreRouteAfter(
  {lastPreRoute}: Pick<Vehicle, 'lastPreRoute'>,
  {phase, date: claimed, memberId}: Pick<Inspection, 'phase' | 'date' | 'memberId'>,
  arrivedOn: string,
): Vehicle['lastPreRoute'] {
  const date = claimed < arrivedOn ? claimed : arrivedOn;
  return phase === 'pre' && date >= (lastPreRoute?.date ?? '') ? {date, memberId} : lastPreRoute;
}

const includes = (own: readonly Made[], {vehicleId, date, phase}: Made): boolean =>
  own.some(made => made.vehicleId === vehicleId && made.date === date && made.phase === phase);

/** Anyone's pre-route inspection of the van counts, and so does one still on this phone. */
export const hadPreRoute = (
  van: Pick<Vehicle, 'id'> & Partial<Vehicle>,
  date: string,
  own: readonly Made[],
): boolean =>
  van.lastPreRoute?.date === date || includes(own, {vehicleId: van.id, date, phase: 'pre'});

/** What a driver still owes for this van and day. */
export function phaseDue(own: readonly Made[], vehicleId: string, date: string): Phase | null {
  if (includes(own, {vehicleId, date, phase: 'post'})) return null;
  return includes(own, {vehicleId, date, phase: 'pre'}) ? 'post' : 'pre';
}

export type StopReason = 'outOfService' | 'criticalDefect';

/** Why a van mustn't be driven. `unheard` are inspections of it that its record doesn't reflect. */
export function stopReasonFor(
  {status = 'active', openDefects = []}: Partial<Vehicle>,
  unheard: readonly Pick<Inspection, 'items'>[] = [],
): StopReason | null {
  if (status !== 'active') return 'outOfService';
  const unsafe =
    hasCriticalDefect({openDefects}) || unheard.some(({items}) => items.some(isCriticalFailure));
  return unsafe ? 'criticalDefect' : null;
}
