import {members, profiles} from '../../../../domain/access/records';
import {routes} from '../../../../domain/dispatch/routes';
import {vehicles} from '../../../../domain/fleet/vehicles';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useList} from '../../../../src/hooks/data/useList';
import {combine, type Loadable} from '../../../../src/lib/loadable';

export interface SetUpStep {
  name: 'company' | 'people' | 'vans' | 'routes' | 'invite';
  path: string;
  done: boolean;
}

/** An owner's way to a first working morning. Each step is done when its data exists. */
export function useSetUp(): Loadable<SetUpStep[]> {
  const {org} = useCompany();
  const found = combine({
    drivers: useList({collection: members, where: [['role', '==', 'driver']], limit: 1}),
    vans: useList({collection: vehicles, limit: 1}),
    // Several, since a removed route leaves a marker that counts towards the limit.
    lastRoutes: useList({collection: routes, orderBy: [['date', 'desc']], limit: 10}),
    invited: useList({collection: profiles, where: [['invitedAt', '>', 0]], limit: 1}),
    // Drivers can also ask for their own link, and a route that one has seen shows that they did.
    seenRoutes: useList({collection: routes, where: [['seenById', '>', '']], limit: 1}),
  });
  const some = (name: keyof NonNullable<typeof found.data>): boolean =>
    Boolean(found.data?.[name].length);
  const steps: SetUpStep[] = [
    {name: 'company', path: '/company', done: org.station !== null && org.dispatchPhone !== null},
    {name: 'people', path: '/people', done: some('drivers')},
    {name: 'vans', path: '/vans', done: some('vans')},
    {name: 'invite', path: '/people', done: some('invited') || some('seenRoutes')},
    {name: 'routes', path: '/import', done: some('lastRoutes')},
  ];
  return {...found, data: found.data && steps};
}
