import {addDays} from '../../../domain/core/time';
import {isOver} from '../../../domain/dispatch/callOuts';
import type {Notice} from '../../../domain/notifications/records';
import {shifts} from '../../../domain/schedule/shifts';
import type {Change} from '../core/change';
import type {CompanyCall} from '../core/handlers';
import {staffWho} from '../core/people';

export type DispatchCall = CompanyCall<unknown> & {change: Change};

type DatedParams = Notice['params'] & {date: string};

/** Yesterday goes on for as long as its last shift to start runs past midnight. */
export async function isDayOver(
  {change, today, server, org}: DispatchCall,
  date: string,
): Promise<boolean> {
  if (date !== addDays(today, -1)) return date < today;
  const latest = await change.list({
    collection: shifts,
    where: [['date', '==', date]],
    orderBy: [['start', 'desc']],
    limit: 1,
  });
  return latest.every(shift => isOver(shift, server.now(), org.timezone));
}

/** Nobody is told of their own action, or of a correction to a day that is over. */
export async function tellDriver(
  call: DispatchCall,
  memberId: string | null,
  kind: Notice['kind'],
  params: DatedParams,
): Promise<void> {
  const {change, actor, today} = call;
  if (memberId === null || memberId === actor.id || (await isDayOver(call, params.date))) return;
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
