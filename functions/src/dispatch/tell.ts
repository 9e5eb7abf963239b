import {isOver} from '../../../domain/dispatch/callOuts';
import type {Notice} from '../../../domain/notifications/records';
import {shiftIdOf, shifts} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';
import type {CompanyCall} from '../core/handlers';
import {staffWho} from '../core/people';

export type DispatchCall = CompanyCall<unknown> & {change: Change};

type DatedParams = Notice['params'] & {date: string};

/** Nobody is told of their own action, or of a correction to a day that is over. */
export async function tellDriver(
  {change, actor, today, server, org}: DispatchCall,
  memberId: string | null,
  kind: Notice['kind'],
  params: DatedParams,
): Promise<void> {
  if (memberId === null || memberId === actor.id) return;
  if (params.date < today) {
    const shift = await change.get(shifts, shiftIdOf(memberId, params.date));
    if (!shift || isOver(shift, server.now(), org.timezone)) return;
  }
  const screen = params.date > today ? 'Schedule' : 'Today';
  change.notify({to: [memberId], topic: 'dispatch', kind, params, target: {screen}});
}

export async function tellDispatch(
  {change, actor}: DispatchCall,
  kind: Notice['kind'],
  params: DatedParams,
): Promise<void> {
  const staff = await staffWho(change, ['readAll', 'dispatch']);
  change.notify({
    to: staff.filter(memberId => memberId !== actor.id),
    topic: 'dispatch',
    kind,
    params,
    target: {screen: 'DispatchBoard', params: {date: params.date}},
  });
}
