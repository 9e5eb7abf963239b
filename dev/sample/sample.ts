import type {Route} from '../../domain/dispatch/routes';
import type {Vehicle} from '../../domain/fleet/vehicles';
import type {LocalCompany, Person} from './localCompany';

export interface SampleTeam {
  company: LocalCompany;
  owner: Person;
  manager: Person;
  dispatcher: Person;
  /** The first of `drivers`, whose screens have something of everything. */
  driver: Person;
  drivers: (Person & {transporterId: string})[];
}

export interface Sample extends SampleTeam {
  vans: Omit<Vehicle, 'orgId' | 'updatedAt'>[];
  /** Today's. The nth has the nth driver and the nth van. */
  routes: Omit<Route, 'updatedAt'>[];
}

/** The item at an index that wraps around. */
export const nth = <T>(items: readonly T[], index: number): T => items[index % items.length] as T;
