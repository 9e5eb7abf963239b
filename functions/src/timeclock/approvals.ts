import {members} from '../../../domain/access/records';
import {groupBy} from '../../../domain/core/lists';
import {Refusal} from '../../../domain/core/refusal';
import {approveTimecards, reopenTimecard} from '../../../domain/timeclock/callables';
import {totalsOf} from '../../../domain/timeclock/hours';
import {isReadyToApprove, timecards} from '../../../domain/timeclock/timecards';
import {handle} from '../core/handlers';
import {recordEntries} from './recordEntries';

export const approvalHandlers = [
  handle(approveTimecards, async ({change, server, actor, input, today}) => {
    const seen = new Map(input.cards.map(({id, worked}) => [id, worked]));
    const cards = await change.getAll(timecards, [...seen.keys()]);
    if (cards.length < seen.size) throw new Refusal('common:errors.notFound');
    for (const card of cards) {
      if (card.approval || totalsOf(card.entries).worked !== seen.get(card.id)) {
        throw new Refusal('timeclock:errors.changedMeanwhile');
      }
      if (!isReadyToApprove(card, today)) throw new Refusal('timeclock:errors.notReady');
      change.update(timecards, card.id, {approval: {byName: actor.displayName, at: server.now()}});
    }
    for (const [date, ofWeek] of groupBy(cards, card => card.weekStart)) {
      change.audit(actor, 'timeclock:audit.approved', {date, total: ofWeek.length});
    }
  }),

  handle(reopenTimecard, async call => {
    const {change, actor, input} = call;
    const {id, memberId, weekStart, approval, entries} = await change.require(
      timecards,
      input.timecardId,
    );
    if (!approval) throw new Refusal('timeclock:errors.changedMeanwhile');
    const held = entries.filter(entry => entry.verdict === 'weekLocked');
    if (held.length > 0) await recordEntries(call, {memberId, entries: held, reopenedId: id});
    else change.update(timecards, id, {approval: null});
    change.audit(actor, 'timeclock:audit.reopened', {
      name: (await change.require(members, memberId)).displayName,
      date: weekStart,
      reason: input.reason,
    });
  }),
];
