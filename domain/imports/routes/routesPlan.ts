import {z} from 'zod';
import type {Org} from '../../access/records';
import {defineCallable} from '../../core/callable';
import {day} from '../../core/fields';
import {groupBy, indexById} from '../../core/lists';
import {addMinutes} from '../../core/time';
import {absenceOf, peopleOn, workingShiftOf, type PersonDay} from '../../dispatch/personDay';
import {newRoute, ROUTE_SOURCES, routeIdOf, type Route} from '../../dispatch/routes';
import type {Shift} from '../../schedule/shifts';
import type {TimeOffRequest} from '../../schedule/timeOff';
import {replaceEditsSchema, type ImportedValues} from '../importedValues';
import {MAX_ROUTES_A_DAY} from '../limits';
import type {Person} from '../people';
import {outcomeOf, tallySchema, type Entry} from '../plan';
import {distinctRows} from '../rowLists';
import {seatCrews, type PlannedRoute, type RouteDraft} from './crews';
import {FILE_SOURCES, routeRowSchema, type ListedRoute} from './routesFile';

export const importRoutes = defineCallable({
  name: 'importRoutes',
  needs: ['writeAll', 'dispatch'],
  input: z.object({
    date: day,
    source: z.enum(FILE_SOURCES),
    rows: distinctRows(routeRowSchema, MAX_ROUTES_A_DAY, [row => row.code]),
    replaceEdits: replaceEditsSchema,
  }),
  output: tallySchema,
  slow: true,
});
type Request = z.output<typeof importRoutes.input>;

/** The routes, shifts and earlier imports are those of the date. */
export interface RouteRecords {
  org: Pick<Org, 'id' | 'standUpLeadMinutes'>;
  people: readonly Person[];
  routes: readonly Route[];
  shifts: readonly Shift[];
  leave: readonly TimeOffRequest[];
  imported: readonly ImportedValues[];
}

export interface RouteEntry extends Entry<PlannedRoute> {
  /** The route's driver as their day stood before, unless they are away. */
  driver: PersonDay | null;
}

const LISTED = ['stagingLocation', 'packageCount', 'departureTime', 'serviceType'] as const;
const COMPARED = [...LISTED, 'standUpTime', 'memberId', 'helperIds'] as const;
type Detail = (typeof LISTED)[number] | 'standUpTime';

export function planRoutes(request: Request, records: RouteRecords): RouteEntry[] {
  const {date, source, replaceEdits} = request;
  const {org, people} = records;
  const [stored, imported] = [indexById(records.routes), indexById(records.imported)];
  const days = peopleOn(date, {...records, members: people, availability: []});

  function isLocked({sources}: PlannedRoute, field: keyof Route): boolean {
    const setBy = sources[field] ?? source;
    if (setBy === 'hand') return !replaceEdits;
    return ROUTE_SOURCES.indexOf(setBy) > ROUTE_SOURCES.indexOf(source);
  }

  function offer<Field extends Detail>(
    {after, kept}: RouteDraft,
    field: Field,
    value: PlannedRoute[Field],
  ): void {
    if (value === null) return;
    if (!isLocked(after, field)) {
      after[field] = value;
      after.sources[field] = source;
    } else if (after.sources[field] === 'hand' && after[field] !== value) {
      kept.push(`imports:fields.${field as Detail}`);
    }
  }

  function draftOf(row: ListedRoute): RouteDraft {
    const before = stored.get(routeIdOf(org.id, date, row.code)) ?? null;
    const route = before ?? newRoute({orgId: org.id, date, code: row.code});
    const after = {...route, sources: {...route.sources}};
    const draft: RouteDraft = {id: route.id, row, before, after, kept: [], notes: []};
    for (const field of LISTED) offer(draft, field, row[field]);
    if (row.departureTime && row.departureTime === after.departureTime) {
      offer(draft, 'standUpTime', addMinutes(row.departureTime, -org.standUpLeadMinutes));
    }
    return draft;
  }

  const drafts = request.rows.map(draftOf);
  const wasRemoved = ({id, before}: RouteDraft): boolean =>
    !before && imported.has(id) && !replaceEdits;
  const standing = drafts.filter(draft => !wasRemoved(draft));
  seatCrews(standing, {source, isLocked, people, days});

  const afterwards = indexById([...records.routes, ...standing.map(draft => draft.after)]);
  const routesOf = groupBy([...afterwards.values()], route => route.memberId);
  const present = indexById(days.filter(person => !absenceOf(person)));

  return drafts.map((draft): RouteEntry => {
    const {row, ...entry} = draft;
    if (wasRemoved(draft)) {
      return {...entry, outcome: 'skipped', kept: ['imports:fields.removal'], driver: null};
    }
    const driver = present.get(entry.after.memberId ?? '') ?? null;
    const outcome = outcomeOf(entry.before, entry.after, COMPARED);
    if (!driver) return {...entry, outcome, driver};

    const name = driver.member.displayName;
    const other = routesOf.get(driver.id)?.find(route => route.id !== entry.id);
    if (other) entry.notes.push({key: 'imports:rowNotes.alsoOn', params: {name, code: other.code}});
    if (outcome !== 'unchanged' || workingShiftOf(driver)) return {...entry, outcome, driver};
    entry.notes.push({key: 'imports:rowNotes.getsShift', params: {name}});
    return {...entry, outcome: 'changed', driver};
  });
}
