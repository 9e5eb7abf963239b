import {indexById} from '../../../domain/core/lists';
import {routes, type Route} from '../../../domain/dispatch/routes';
import {datedWithin} from '../../../domain/schedule/drafts';
import type {DaySpan} from '../../../domain/schedule/timeOff';
import type {Change} from '../core/change';
import {listForEveryone} from './listForEveryone';

export const crewOf = ({memberId, helperIds}: Route): string[] =>
  memberId ? [memberId, ...helperIds] : helperIds;

/** The routes that these people drive or help on. */
export async function routesOf(change: Change, people: string[], span: DaySpan): Promise<Route[]> {
  const dated = datedWithin(span);
  const found = await Promise.all([
    listForEveryone(people, some =>
      change.list({collection: routes, where: [['memberId', 'in', some], ...dated]}),
    ),
    listForEveryone(people, some =>
      change.list({
        collection: routes,
        where: [['helperIds', 'array-contains-any', some], ...dated],
      }),
    ),
  ]);
  return [...indexById(found.flat()).values()];
}

export function takeOffRoute(change: Change, route: Route, leaving: string[]): void {
  if (leaving.length === 0) return;
  change.update(routes, route.id, {
    memberId: leaving.some(id => id === route.memberId) ? null : route.memberId,
    helperIds: route.helperIds.filter(id => !leaving.includes(id)),
  });
}
