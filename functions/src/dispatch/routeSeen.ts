import {routes, versionOf} from '../../../domain/dispatch/routes';
import {receipts} from '../../../domain/receipts/records';
import {onArrival} from '../core/area';

export const markRouteSeen = onArrival({
  name: 'markRouteSeen',
  collection: receipts,
  when: receipt => receipt.subjectType === 'route',
  async work({change, record: {subjectId, memberId, version}}) {
    const route = await change.get(routes, subjectId);
    // A receipt may have waited on a phone while dispatch changed the route.
    if (!route || version !== versionOf(route)) return;
    if (route.memberId === memberId && route.seenById !== memberId) {
      change.update(routes, route.id, {seenById: memberId});
    }
  },
});
