import {groupBy, indexById} from '../../core/lists';
import {absenceOf, type PersonDay} from '../../dispatch/personDay';
import type {Route} from '../../dispatch/routes';
import {byTransporterId, type Person} from '../people';
import type {Entry} from '../plan';
import type {ListedRoute, RoutesDetails} from './routesFile';

export type PlannedRoute = Omit<Route, 'updatedAt'>;

/** A row whose route is being worked out in `after`. */
export interface RouteDraft extends Omit<Entry<PlannedRoute>, 'outcome'> {
  row: ListedRoute;
}

interface Day {
  source: RoutesDetails['source'];
  /** Whether a field was set by someone whom this file can't overrule. */
  isLocked(route: PlannedRoute, field: keyof Route): boolean;
  people: readonly Person[];
  days: readonly PersonDay[];
}

/**
 * Sets each draft's driver and helpers. Of several people on a route, the driver is the one already
 * assigned, else the one on the fewest routes, since a rescuer is listed on every route they helped.
 */
export function seatCrews(drafts: readonly RouteDraft[], {source, isLocked, ...day}: Day): void {
  const [people, days] = [byTransporterId(day.people), indexById(day.days)];
  const dayOf = (transporterId: string): PersonDay | undefined =>
    days.get(people.get(transporterId)?.id ?? '');
  const listings = groupBy(
    drafts.flatMap(({id, row}) => row.transporterIds.map(transporterId => ({id, transporterId}))),
    listing => listing.transporterId,
  );
  const driving = new Set<string>();
  const load = (transporterId: string): number =>
    (listings.get(transporterId)?.length ?? 0) + (driving.has(transporterId) ? 0.5 : 0);

  /** A route that dispatch or the wave sheet gave them, and that this file doesn't know them on. */
  const routeElsewhere = (transporterId: string, routeId: string): Route | undefined =>
    dayOf(transporterId)?.routes.find(
      other =>
        other.id !== routeId &&
        !other.isExtra &&
        isLocked(other, 'memberId') &&
        !listings.get(transporterId)?.some(({id}) => id === other.id),
    );

  function seatDriver({after: route, notes, kept}: RouteDraft, transporterId: string): void {
    const person = dayOf(transporterId);
    const name = person?.member.displayName ?? transporterId;
    const absence = person && absenceOf(person);
    const byHand = route.sources.memberId === 'hand';
    const isSeated = person?.id === route.memberId;
    if (isLocked(route, 'memberId') || (byHand && absence)) {
      if (isSeated) return;
      if (byHand) kept.push('imports:fields.driver');
      else notes.push({key: 'imports:rowNotes.waveSheetDriver', params: {name}});
      return;
    }
    route.sources.memberId = source;
    if (isSeated) return;
    const other = routeElsewhere(transporterId, route.id);
    route.memberId = person && !absence && !other ? person.id : null;
    if (!person) notes.push({key: 'imports:rowNotes.driverUnmatched'});
    else if (absence) notes.push({key: `imports:rowNotes.${absence}`, params: {name}});
    else if (other) notes.push({key: 'imports:rowNotes.booked', params: {name, code: other.code}});
  }

  function seatHelpers({before, after: route, row}: RouteDraft, driverId: string): void {
    const isCrew = row.transporterIds.length > 1;
    let helperIds = route.helperIds;
    if (!isLocked(route, 'helperIds') && (isCrew || route.sources.helperIds === source)) {
      const others = row.transporterIds.flatMap(id => (id === driverId ? [] : (dayOf(id) ?? [])));
      helperIds = others.filter(person => !absenceOf(person)).map(person => person.id);
      route.sources.helperIds = source;
    } else if (before?.memberId && helperIds.includes(route.memberId ?? '')) {
      helperIds = [...helperIds, before.memberId];
    }
    route.helperIds = helperIds.filter(id => id !== route.memberId);
  }

  // Small crews go first, so that a tie goes to someone who isn't already driving.
  const size = ({row}: RouteDraft): number => row.transporterIds.length;
  for (const draft of [...drafts].sort((a, b) => size(a) - size(b))) {
    const crew = draft.row.transporterIds;
    const driverId =
      crew.find(id => dayOf(id)?.id === draft.after.memberId) ??
      [...crew].sort((a, b) => load(a) - load(b))[0];
    if (!driverId) continue;
    driving.add(driverId);
    seatDriver(draft, driverId);
    seatHelpers(draft, driverId);
  }
}
