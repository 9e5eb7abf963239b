import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {clockTime, companyRecord, day, id} from '../core/fields';

/** Who last set a field. An import never overrules a source later in this list than its own. */
export const ROUTE_SOURCES = ['routesExport', 'waveSheet', 'hand'] as const;

const routeSchema = companyRecord.extend({
  date: day,
  code: z.string(),
  stagingLocation: z.string().nullable(),
  packageCount: z.number().nullable(),
  departureTime: clockTime.nullable(),
  standUpTime: clockTime.nullable(),
  serviceType: z.string().nullable(),
  isExtra: z.boolean(),
  memberId: id.nullable(),
  helperIds: z.array(id),
  vehicleId: id.nullable(),
  /** The driver who last saw it on Today. It counts as seen while that is still its driver. */
  seenById: id.nullable(),
  /** By field name. */
  sources: z.record(z.string(), z.enum(ROUTE_SOURCES)),
});
export type Route = z.infer<typeof routeSchema>;
export const routes = defineCollection({
  name: 'routes',
  pulseBy: 'memberId',
  schema: routeSchema,
  tombstones: true,
});

export const routeIdOf = (orgId: string, date: string, code: string): string =>
  `${orgId}_${date}_${encodeURIComponent(code.toUpperCase())}`;

/** What a receipt names, so that it counts only for the route as the driver saw it. */
export const versionOf = ({updatedAt}: Route): number => Math.floor(updatedAt);

export const newRoute = (
  route: Pick<Route, 'orgId' | 'date' | 'code'> & Partial<Route>,
): Omit<Route, 'updatedAt'> => ({
  id: routeIdOf(route.orgId, route.date, route.code),
  stagingLocation: null,
  packageCount: null,
  departureTime: null,
  standUpTime: null,
  serviceType: null,
  isExtra: false,
  memberId: null,
  helperIds: [],
  vehicleId: null,
  seenById: null,
  sources: {},
  ...route,
});
