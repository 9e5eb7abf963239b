import type {Resource} from '../../../../domain/access/permissions';
import {routes} from '../../../../domain/dispatch/routes';
import {isWorking, shifts} from '../../../../domain/schedule/shifts';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useMembers, useVehicles} from '../../../../src/hooks/data/useDirectory';
import {useList} from '../../../../src/hooks/data/useList';
import {usePendingRequests} from '../../../../src/hooks/schedule/useApprovals';
import {combine, type Loadable} from '../../../../src/lib/loadable';

export interface Figure {
  name: 'covered' | 'seen' | 'clockedIn' | 'vansReady';
  done: number;
  total: number;
}

export interface Concern {
  name: 'calledOut' | 'noDriver' | 'noVan' | 'timeOff' | 'moreTimeOff' | 'vansOut';
  path: string;
  /** The names, route codes or van labels that it is about. */
  subjects: string[];
}

const share = <T>(name: Figure['name'], all: T[], isDone: (each: T) => unknown): Figure[] =>
  all.length > 0 ? [{name, done: all.filter(isDone).length, total: all.length}] : [];

/** Today's figures and what waits on the office, from whatever this person may read. */
export function useGlance(): Loadable<{
  figures: Figure[];
  concerns: Concern[];
  routeCount: number;
}> {
  const {today, can} = useCompany();
  const reads = (resource: Resource): boolean => can('readAll', resource);
  const todays = {where: [['date', '==', today]], byChange: true} as const;
  const members = useMembers(can('readOwn', 'members'));
  const requests = usePendingRequests(reads('timeOff'));
  const parts = combine({
    members,
    routes: useList(reads('dispatch') ? {collection: routes, ...todays} : null),
    shifts: useList(reads('schedule') ? {collection: shifts, ...todays} : null),
    requests,
    vans: useVehicles(reads('fleet')),
  });
  const day = parts.data;
  if (!day) return {...parts, data: undefined};

  const names = (records: {memberId: string}[]): string[] =>
    records.map(({memberId}) => members.byId.get(memberId)?.displayName ?? '');
  const codesWithout = (field: 'memberId' | 'vehicleId'): string[] =>
    day.routes.filter(route => route[field] === null).map(({code}) => code);
  const calledOut = day.shifts.filter(({status}) => status === 'called_out');
  const absent = new Set(calledOut.map(({memberId}) => memberId));
  const fleet = day.vans.filter(({status}) => status !== 'retired');
  const vansOut = fleet.filter(({status}) => status !== 'active');
  const concerns: Concern[] = [
    {name: 'calledOut', path: '/routes?show=needsDriver', subjects: names(calledOut)},
    {name: 'noDriver', path: '/routes?show=needsDriver', subjects: codesWithout('memberId')},
    {name: 'noVan', path: '/routes?show=needsVan', subjects: codesWithout('vehicleId')},
    {
      name: requests.loadMore ? 'moreTimeOff' : 'timeOff',
      path: '/approvals',
      subjects: names(day.requests),
    },
    {name: 'vansOut', path: '/vans', subjects: vansOut.map(({label}) => label)},
  ];
  return {
    ...parts,
    data: {
      routeCount: day.routes.length,
      concerns: concerns.filter(({subjects}) => subjects.length > 0),
      figures: [
        ...share('covered', day.routes, ({memberId}) => memberId && !absent.has(memberId)),
        ...share('seen', day.routes, ({memberId, seenById}) => memberId && memberId === seenById),
        ...share('clockedIn', day.shifts.filter(isWorking), ({clockedInAt}) => clockedInAt),
        ...share('vansReady', fleet, ({status}) => status === 'active'),
      ],
    },
  };
}
