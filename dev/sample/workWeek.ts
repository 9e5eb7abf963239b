import {addDays, addMinutes} from '../../domain/core/time';
import {newRoute, routes} from '../../domain/dispatch/routes';
import {newVehicle, vehicles} from '../../domain/fleet/vehicles';
import {newShift, shifts} from '../../domain/schedule/shifts';
import {nth, type Sample, type SampleTeam} from './sample';

const ROUTES_A_DAY = 24;
const STANDBY_A_DAY = 3;
const WAVES = ['09:50', '10:10', '10:30'];

const vanType = (index: number): string =>
  index % 5 === 4
    ? 'Standard Parcel Step Van'
    : index % 4 === 3
      ? 'Standard Parcel - Large Van'
      : 'Standard Parcel Electric';

/** The vans, shifts from a week ago to a week ahead, and the routes of yesterday and today. */
export async function seedWorkWeek(team: SampleTeam): Promise<Sample> {
  const {company, drivers} = team;
  const {orgId, today} = company;
  const vans = Array.from({length: 30}, (_, index) =>
    newVehicle({
      id: `${orgId}_van${index}`,
      label: `LP-${101 + index}`,
      plate: `FP ${48_210 + index * 37}`,
      vin: `1LPVAN2X7RK${400_100 + index}`,
      type: vanType(index),
    }),
  );
  const driverAt = (offset: number, index: number): string =>
    nth(drivers, index + (offset + 40) * 13).id;
  const departureOf = (index: number): string => nth(WAVES, Math.floor(index / 8));
  const routesOn = (offset: number): Sample['routes'] =>
    Array.from({length: ROUTES_A_DAY}, (_, index) =>
      newRoute({
        orgId,
        date: addDays(today, offset),
        code: `CX${index + 1}`,
        stagingLocation: `STG.${nth(['G', 'H', 'J'], Math.floor(index / 8))}${(index % 8) + 1}`,
        packageCount: 231 + (((index + offset + 2) * 47) % 120),
        departureTime: departureOf(index),
        standUpTime: addMinutes(departureOf(index), -20),
        serviceType: vanType(index),
        memberId: driverAt(offset, index),
        vehicleId: nth(vans, index).id,
      }),
    );

  await company.change(change => {
    for (const van of vans) change.set(vehicles, van);
    for (const route of [...routesOn(-1), ...routesOn(0)]) change.set(routes, route);
    for (let offset = -7; offset <= 7; offset += 1) {
      for (let index = 0; index < ROUTES_A_DAY + STANDBY_A_DAY; index += 1) {
        change.set(
          shifts,
          newShift({
            memberId: driverAt(offset, index),
            date: addDays(today, offset),
            start: addMinutes(departureOf(index), -20),
            end: addMinutes(departureOf(index), 7 * 60 + 40),
            kind: index < ROUTES_A_DAY ? 'route' : 'standby',
            status: offset < 0 ? 'completed' : 'scheduled',
          }),
        );
      }
    }
  });
  return {...team, vans, routes: routesOn(0)};
}
