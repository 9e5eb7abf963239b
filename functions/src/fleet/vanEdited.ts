import {addDays, dayAt} from '../../../domain/core/time';
import {routes} from '../../../domain/dispatch/routes';
import {vehicles} from '../../../domain/fleet/vehicles';
import {onArrival} from '../core/area';
import {Reader} from '../core/reader';

/** A phone reads its vans again when its routes beat, so a van's edit beats those it is on. */
export const vanEdited = onArrival({
  name: 'pulse',
  collection: vehicles,
  on: 'updated',
  async work({server, change, record: van}) {
    // Outside the transaction, which would lock the day's routes. One assigned later beats by itself.
    const onRoutes = await new Reader(server.db, van.orgId).list({
      collection: routes,
      // Two days back in UTC covers a night shift in any zone.
      where: [
        ['vehicleId', '==', van.id],
        ['date', '>=', addDays(dayAt(server.now(), 'UTC'), -2)],
      ],
    });
    for (const route of onRoutes) change.beat(routes, route);
  },
});
