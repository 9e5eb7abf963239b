import {members} from '../../../domain/access/records';
import {indexById} from '../../../domain/core/lists';
import {Refusal} from '../../../domain/core/refusal';
import {routes} from '../../../domain/dispatch/routes';
import {traceDamage, type DamageTrace} from '../../../domain/fleet/callables';
import {custodyOf, daysInQuestion, type DamageWindow} from '../../../domain/fleet/custody';
import {damages} from '../../../domain/fleet/damage';
import {inspections, type Inspection, type Side} from '../../../domain/fleet/inspections';
import {datedWithin} from '../../../domain/schedule/drafts';
import {handleInSteps} from '../core/handlers';
import type {Reader} from '../core/reader';

/** The photo is nearly always in the inspection just before, so the long look is the second. */
const LOOK_BACK = [3, 100];

async function windowOf(
  read: Reader,
  found: Inspection,
  side: Side,
): Promise<DamageWindow<Inspection>> {
  let earlier: Inspection[] = [];
  for (const limit of LOOK_BACK) {
    earlier = await read.list({
      collection: inspections,
      where: [
        ['vehicleId', '==', found.vehicleId],
        ['submittedAt', '<', found.submittedAt],
      ],
      orderBy: [['submittedAt', 'desc']],
      limit,
    });
    const before = earlier.find(({photos}) => photos[side]);
    if (before) return {before, between: earlier.slice(0, earlier.indexOf(before)), found};
  }
  return {before: null, between: earlier, found};
}

// Worked out when asked, so an earlier inspection that arrives late still takes its place.
export const traceDamageHandler = handleInSteps(traceDamage, async ({read, input, actor}) => {
  if (!actor.can('readAll', 'dispatch')) throw new Refusal('common:errors.denied');
  const {inspectionId, vehicleId, side} = await read.require(damages, input.damageId);
  const window = await windowOf(read, await read.require(inspections, inspectionId), side);
  const {before, found} = window;
  const {first, last} = daysInQuestion(window);
  const vanRoutes = await read.list({
    collection: routes,
    where: [['vehicleId', '==', vehicleId], ...datedWithin({start: first, end: last})],
  });
  const custody = custodyOf(window, vanRoutes);
  const involved = [before ?? found, found, ...custody].map(each => each.memberId);
  const people = indexById(await read.getAll(members, involved));
  const nameOf = (memberId: string): string => people.get(memberId)?.displayName ?? '';
  const sighting = ({photos, phase, submittedAt, memberId}: Inspection): DamageTrace['found'] => ({
    photoId: photos[side] ?? null,
    phase,
    at: submittedAt,
    name: nameOf(memberId),
  });
  return {
    before: before && sighting(before),
    found: sighting(found),
    custody: custody.map(({date, memberId, routeCode}) => ({
      id: `${memberId}_${date}`,
      date,
      routeCode,
      name: nameOf(memberId),
    })),
  };
});
