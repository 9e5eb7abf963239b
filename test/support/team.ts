import {randomUUID} from 'node:crypto';
import {LocalCompany, type Hire} from '../../dev/sample/localCompany';
import type {Org} from '../../domain/access/records';
import {newRoute, routes, type Route} from '../../domain/dispatch/routes';
import {newVehicle, vehicles, type Vehicle} from '../../domain/fleet/vehicles';
import {newShift, shifts} from '../../domain/schedule/shifts';
import {listVans} from '../../functions/src/fleet/inspectionKit';

export type Team = Awaited<ReturnType<typeof createTeam>>;

/** A small company of its own for one test. */
export async function createTeam(details: Partial<Org> = {}) {
  const company = await LocalCompany.create({
    name: 'Test Parcel',
    timezone: 'America/Chicago',
    dispatchPhone: '+13125550199',
    ...details,
  });
  const hire = (displayName: string, role: Hire['role'] = 'driver', more: Partial<Hire> = {}) =>
    company.hire({
      displayName,
      role,
      email: `${role}-${randomUUID().slice(0, 8)}@test.example`,
      ...more,
    });
  const [owner, dispatcher, driver, colleague] = await Promise.all([
    hire('Olga Owens', 'owner'),
    hire('Dev Patel', 'dispatcher'),
    hire('Rita Ruiz'),
    hire('Carl Chen'),
  ]);

  const addVan = (label: string, more: Partial<Vehicle> = {}) =>
    company.change(async change => {
      const van = newVehicle({id: change.newId(), label, plate: `PL ${label}`, ...more});
      change.set(vehicles, van);
      await listVans(change, [van]);
      return van;
    });

  /** Its driver, if it has one, gets a shift too. */
  const addRoute = (code: string, more: Partial<Route> = {}) =>
    company.change(change => {
      const usual = {
        stagingLocation: 'STG.A1',
        packageCount: 280,
        departureTime: '09:50',
        standUpTime: '09:30',
      };
      const route = newRoute({orgId: company.orgId, date: company.today, code, ...usual, ...more});
      change.set(routes, route);
      if (route.memberId)
        change.set(
          shifts,
          newShift({
            memberId: route.memberId,
            date: route.date,
            start: route.standUpTime ?? '09:30',
          }),
        );
      return route;
    });

  return {company, owner, dispatcher, driver, colleague, hire, addVan, addRoute};
}
