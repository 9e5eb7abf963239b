import {routes} from '../../../domain/dispatch/routes';
import {receipts} from '../../../domain/receipts/records';
import {onArrival} from '../core/area';

export const markRouteSeen = onArrival({
  name: 'markRouteSeen',
  collection: receipts,
  when: receipt => receipt.subjectType === 'route',
  async work({change, record: {subjectId, memberId}}) {
    const route = await change.get(routes, subjectId);
    if (route?.memberId === memberId && route.seenById !== memberId) {
      change.update(routes, route.id, {seenById: memberId});
    }
  },
});
