import type {Member} from '../../../domain/access/records';
import {VALUES_PER_FILTER} from '../../../domain/core/collection';
import {chunksOf, indexById} from '../../../domain/core/lists';
import {routes} from '../../../domain/dispatch/routes';
import {changeVanStatus} from '../../../domain/fleet/callables';
import {requireOwnLabel} from '../../../domain/fleet/inspectionKit';
import {
  isHeldByPerson,
  statusChanges,
  vehicles,
  type Vehicle,
  type VehicleStatus,
} from '../../../domain/fleet/vehicles';
import type {Change} from '../core/change';
import {handle} from '../core/handlers';
import {staffWho} from '../core/people';
import {listVans, readKit} from './inspectionKit';

interface Decision {
  actor: Pick<Member, 'id' | 'displayName'>;
  today: string;
  statusSetBy: Vehicle['statusSetBy'];
}

interface NewStatus {
  /** As it is stored now. */
  vehicle: Pick<Vehicle, 'id' | 'label' | 'status' | 'statusSetBy'>;
  status: VehicleStatus;
  note: string;
}

async function warnOfStrandedRoutes(
  change: Change,
  {actor, today}: Decision,
  withdrawn: NewStatus['vehicle'][],
): Promise<void> {
  const vans = indexById(withdrawn);
  const found = await Promise.all(
    chunksOf([...vans.keys()], VALUES_PER_FILTER).map(ids =>
      change.list({
        collection: routes,
        where: [
          ['vehicleId', 'in', ids],
          ['date', '>=', today],
        ],
      }),
    ),
  );
  const stranded = found.flat();
  if (stranded.length === 0) return;
  const staff = (await staffWho(change, ['readAll', 'fleet'])).filter(id => id !== actor.id);
  for (const {vehicleId, memberId, code, date} of stranded) {
    const van = vans.get(vehicleId ?? '');
    if (!van) continue;
    const about = {topic: 'fleet', params: {van: van.label, code, date}} as const;
    change.notify({
      ...about,
      to: staff,
      kind: 'fleet:notices.routeNeedsVan',
      target: {screen: 'Vehicle', params: {vehicleId: van.id}},
    });
    change.notify({
      ...about,
      to: memberId ? [memberId] : [],
      kind: 'fleet:notices.yourVanIsOut',
      target: {screen: 'Today'},
    });
  }
}

/** Sets statuses, writes their history, and tells whoever was counting on a van that is now out. */
export async function setVehicleStatus(
  change: Change,
  decision: Decision,
  wanted: readonly NewStatus[],
): Promise<void> {
  const {actor, statusSetBy} = decision;
  const allowed = wanted.filter(
    ({vehicle}) => statusSetBy === 'person' || !isHeldByPerson(vehicle),
  );
  for (const {vehicle, status, note} of allowed) {
    change.update(vehicles, vehicle.id, {status, statusNote: note, statusSetBy});
    change.set(statusChanges, {
      id: change.newId(),
      vehicleId: vehicle.id,
      status,
      note,
      setBy: statusSetBy,
      actorName: actor.displayName,
    });
  }
  const withdrawn = allowed
    .filter(({vehicle, status}) => vehicle.status === 'active' && status !== 'active')
    .map(({vehicle}) => vehicle);
  await warnOfStrandedRoutes(change, decision, withdrawn);
}

export const changeVanStatusHandler = handle(
  changeVanStatus,
  async ({change, input: {vehicleId, status, note}, actor, today}) => {
    const vehicle = await change.require(vehicles, vehicleId);
    const changed = {...vehicle, status};
    if (vehicle.status === 'retired') requireOwnLabel((await readKit(change)).vans, changed);
    await setVehicleStatus(change, {actor, today, statusSetBy: 'person'}, [
      {vehicle, status, note},
    ]);
    await listVans(change, [changed]);
    change.audit(actor, 'fleet:audit.statusChanged', {
      van: vehicle.label,
      status: `fleet:statuses.${status}`,
      note,
    });
  },
);
