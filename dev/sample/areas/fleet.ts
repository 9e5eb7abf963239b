import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {addDays, instantOf, MINUTE} from '../../../domain/core/time';
import {routes, type Route} from '../../../domain/dispatch/routes';
import {changeVanStatus, closeDefect} from '../../../domain/fleet/callables';
import {STANDARD_CHECKLIST} from '../../../domain/fleet/checklist';
import {
  inspections,
  newInspection,
  photoFile,
  SIDES,
  type DamageMark,
  type Phase,
} from '../../../domain/fleet/inspections';
import {vehicles} from '../../../domain/fleet/vehicles';
import {isWorking, shifts} from '../../../domain/schedule/shifts';
import {listVans} from '../../../functions/src/fleet/inspectionKit';
import {nth, type Sample} from '../sample';

interface Findings {
  /** Notes by checklist key. */
  failed?: Record<string, string>;
  marks?: Omit<DamageMark, 'photoId'>[];
}

/** The damage that the pictures `scraped` and `scrape` show. */
const SCRAPE = {
  side: 'left',
  x: 0.6,
  y: 0.62,
  note: 'Long scrape ahead of the rear wheel',
} as const;

const FOUND_TODAY: Record<number, Findings> = {
  2: {failed: {wipers: 'Passenger blade is split and smears'}},
  6: {marks: [{side: 'rear', x: 0.66, y: 0.78, note: 'Bumper corner is pushed in'}]},
  11: {failed: {brakes: 'Pedal sinks almost to the floor', lights: 'Left brake light is out'}},
};

async function inspect(
  {company, drivers, vans}: Sample,
  route: Route | undefined,
  phase: Phase,
  submittedAt: number,
  {failed = {}, marks = []}: Findings = {},
): Promise<void> {
  const driver = drivers.find(({id}) => id === route?.memberId);
  const van = vans.find(({id}) => id === route?.vehicleId);
  if (!route || !driver || !van) return;
  const pictures = new Map<string, string>();
  const shoot = (picture: string): string => {
    const id = randomUUID();
    pictures.set(id, picture);
    return id;
  };
  const scraped = marks.includes(SCRAPE) && SCRAPE.side;
  const fields = newInspection({
    vehicleId: van.id,
    vehicleLabel: van.label,
    date: route.date,
    phase,
    submittedAt,
    items: STANDARD_CHECKLIST.map(item => ({
      ...item,
      pass: !(item.key in failed),
      note: failed[item.key] ?? '',
    })),
    damageMarks: marks.map(mark => ({...mark, photoId: mark === SCRAPE ? shoot('scrape') : null})),
    photos: Object.fromEntries(
      SIDES.map(side => [side, shoot(side === scraped ? 'scraped' : side)]),
    ),
  });
  const files = [...pictures].map(([id, picture]) => ({
    ...photoFile(id),
    content: readFileSync(`dev/sample/vanPhotos/${picture}.jpg`),
  }));
  await company.arrive(driver, {collection: inspections, fields, files, arrivedAt: submittedAt});
}

export async function seedFleet(sample: Sample): Promise<void> {
  const {company, vans, dispatcher, manager} = sample;
  const {today, timezone, read} = company;
  const yesterday = addDays(today, -1);
  const [driven, todaysShifts] = await Promise.all([
    read.list({collection: routes, where: [['date', '>=', yesterday]]}),
    read.list({collection: shifts, where: [['date', '==', today]]}),
    company.change(change => listVans(change, vans)),
  ]);
  const atWork = new Set<string | null>(
    todaysShifts.filter(isWorking).map(shift => shift.memberId),
  );
  const routeOf = (van: number, date: string): Route | undefined =>
    driven
      .filter(route => route.date < today || atWork.has(route.memberId))
      .find(route => route.date === date && route.vehicleId === nth(vans, van).id);

  const inspectYesterday = async (van: number, pre: Findings, post: Findings): Promise<void> => {
    const route = routeOf(van, yesterday);
    await inspect(sample, route, 'pre', instantOf(yesterday, '09:38', timezone), pre);
    await inspect(sample, route, 'post', instantOf(yesterday, '19:12', timezone), post);
  };
  const inspectToday = (van: number): Promise<void> => {
    const at = Math.max(instantOf(today, '00:00', timezone), Date.now() - (45 - 3 * van) * MINUTE);
    return inspect(sample, routeOf(van, today), 'pre', at, FOUND_TODAY[van]);
  };
  const chip = {side: 'front', x: 0.58, y: 0.33, note: 'Stone chip in the windshield'} as const;
  await Promise.all([
    inspectYesterday(0, {marks: [chip]}, {marks: [SCRAPE], failed: {horn: 'Works only sometimes'}}),
    // The van that the sample driver had.
    inspectYesterday(13, {}, {}),
    ...Array.from({length: 12}, (_, index) => inspectToday(index + 1)),
  ]);

  for (const {id} of (await read.require(vehicles, nth(vans, 0).id)).openDefects)
    await company.call(manager, closeDefect, {findingId: id, note: 'Replaced the horn relay'});
  await company.call(dispatcher, changeVanStatus, {
    vehicleId: nth(vans, 11).id,
    status: 'grounded',
    note: 'Soft brake pedal. The mobile mechanic is on the way.',
  });
  await company.call(manager, changeVanStatus, {
    vehicleId: nth(vans, 28).id,
    status: 'in_repair',
    note: 'At the body shop for a new sliding door',
  });
}
