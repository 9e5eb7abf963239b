import {compareText, matchesSearch} from '../../../domain/core/text';
import {arrangeBoard, routeMatches, type Wave} from '../../../domain/dispatch/board';
import type {RouteStatus} from '../../../domain/dispatch/readiness';
import {isWorking, type Shift} from '../../../domain/schedule/shifts';
import type {Day} from '../../hooks/dispatch/useDay';
import type {DayCallOut} from './hooks/useCallOuts';

export const BOARD_VIEWS = ['all', 'notReady', 'extras', 'standby'] as const;
export type BoardView = (typeof BOARD_VIEWS)[number];

type SectionName = 'callOuts' | 'blocked' | 'openExtras' | 'standby' | 'unrouted' | 'covered';

export type BoardRow = {id: string} & (
  | {kind: 'section'; name: SectionName; count: number}
  | {kind: 'spares'; count: number}
  | {kind: 'wave'; wave: Wave}
  | {kind: 'callOut'; callOut: DayCallOut}
  | {kind: 'route'; status: RouteStatus}
  | {kind: 'shift'; shift: Shift}
);

const IN_VIEW: Record<BoardView, (status: RouteStatus) => boolean> = {
  all: () => true,
  notReady: ({gaps}) => gaps > 0,
  extras: ({route}) => route.isExtra,
  standby: () => false,
};

const under = (heading: BoardRow, rows: BoardRow[]): BoardRow[] =>
  rows.length > 0 ? [heading, ...rows] : [];

const section = (name: SectionName, rows: BoardRow[]): BoardRow[] =>
  under({kind: 'section', id: name, name, count: rows.length}, rows);

/** The board as one flat list, so that it is virtualised whole. */
export function boardRows(
  day: Day,
  callOuts: readonly DayCallOut[],
  view: BoardView,
  search: string,
): BoardRow[] {
  const {blocked, openExtras, waves} = arrangeBoard(day.statuses);
  const spares = day.statuses.filter(status => status.spare).length;
  const routed = new Set(day.routes.flatMap(route => [route.memberId, ...route.helperIds]));
  const isNamed = ({memberId}: Shift): boolean =>
    !search || matchesSearch(day.nameOf(memberId), search);

  const routeRows = (statuses: RouteStatus[]): BoardRow[] =>
    statuses
      .filter(status => IN_VIEW[view](status) && (!search || routeMatches(status, search)))
      .map(status => ({kind: 'route', id: status.id, status}));
  const callOutRows = (status: Shift['status']): BoardRow[] =>
    callOuts
      .filter(({shift}) => shift.status === status && isNamed(shift))
      .map(callOut => ({kind: 'callOut', id: callOut.id, callOut}));
  const shiftRows = (kind: Shift['kind']): BoardRow[] =>
    day.shifts
      .filter(shift => shift.kind === kind && isWorking(shift))
      .filter(shift => !routed.has(shift.memberId) && isNamed(shift))
      .sort((a, b) => compareText(day.nameOf(a.memberId), day.nameOf(b.memberId)))
      .map(shift => ({kind: 'shift', id: shift.id, shift}));
  const alsoIn = (other: BoardView, rows: BoardRow[]): BoardRow[] =>
    view === 'all' || view === other ? rows : [];

  return [
    ...alsoIn('notReady', section('callOuts', callOutRows('called_out'))),
    ...alsoIn(
      'notReady',
      spares > 1 && !search ? [{kind: 'spares', id: 'spares', count: spares}] : [],
    ),
    ...section('blocked', routeRows(blocked)),
    ...section('openExtras', routeRows(openExtras)),
    ...waves.flatMap(wave =>
      under({kind: 'wave', id: `wave ${wave.departureTime}`, wave}, routeRows(wave.routes)),
    ),
    ...alsoIn('standby', section('standby', shiftRows('standby'))),
    ...alsoIn('standby', section('unrouted', shiftRows('route'))),
    ...(view === 'all' ? section('covered', callOutRows('replaced')) : []),
  ];
}
