import {randomUUID} from 'node:crypto';
import {members} from '../../../domain/access/records';
import {Refusal} from '../../../domain/core/refusal';
import {clockTimeAt, instantOf} from '../../../domain/core/time';
import {
  addPunch,
  changePunch,
  removePunch,
  reviewException,
  type CorrectedPunch,
  type EntryAddress,
} from '../../../domain/timeclock/callables';
import {newEntry} from '../../../domain/timeclock/entries';
import {attentionAtOf, exceptionsOf} from '../../../domain/timeclock/exceptions';
import {
  timecards,
  type Decision,
  type Entry,
  type Timecard,
} from '../../../domain/timeclock/timecards';
import type {Change} from '../core/change';
import {handle, type CompanyCall} from '../core/handlers';
import {recordEntries} from './recordEntries';

type Call<Input = unknown> = CompanyCall<Input & {reason: string}> & {change: Change};

const decisionOf = ({actor, server, input}: Call): Decision => ({
  byName: actor.displayName,
  at: server.now(),
  reason: input.reason,
});

function suppliedEntry(call: Call<CorrectedPunch>): Entry {
  const {type, date, time} = call.input;
  const added = decisionOf(call);
  const at = instantOf(date, time, call.org.timezone);
  if (at > added.at) throw new Refusal('timeclock:errors.inFuture');
  return newEntry({id: randomUUID(), type, at, arrivedAt: added.at, added}, call.org.timezone);
}

async function struckEntry(call: Call<EntryAddress>): Promise<{card: Timecard; struck: Entry}> {
  const card = await call.change.require(timecards, call.input.timecardId);
  if (card.approval) throw new Refusal('timeclock:errors.weekLocked');
  const entry = card.entries.find(({id}) => id === call.input.entryId);
  if (!entry || entry.removed) throw new Refusal('timeclock:errors.changedMeanwhile');
  return {card, struck: {...entry, verdict: 'removed', removed: decisionOf(call)}};
}

/** The first entry is what the audit log and the driver are told about. */
async function correct(
  {server, change, org, actor, input}: Call,
  action: 'punchAdded' | 'punchChanged' | 'punchRemoved',
  memberId: string,
  entries: [Entry, ...Entry[]],
): Promise<void> {
  const member = await change.require(members, memberId);
  const judged = await recordEntries({server, change, org}, {memberId, entries});
  const {verdict, date, at} = judged.get(entries[0].id) ?? entries[0];
  if (verdict === 'weekLocked') throw new Refusal('timeclock:errors.weekLocked');
  if (verdict !== 'accepted' && verdict !== 'removed') {
    throw new Refusal('timeclock:errors.doesNotFit', {reason: `timeclock:verdicts.${verdict}`});
  }
  const params = {date, time: clockTimeAt(at, org.timezone), reason: input.reason};
  change.audit(actor, `timeclock:audit.${action}`, {...params, name: member.displayName});
  change.notify({
    to: member.active && member.id !== actor.id ? [memberId] : [],
    topic: 'timeclock',
    kind: 'timeclock:notices.corrected',
    params: {...params, name: actor.displayName},
    target: {screen: 'MyHours', params: {date}},
  });
}

export const correctionHandlers = [
  handle(addPunch, call => correct(call, 'punchAdded', call.input.memberId, [suppliedEntry(call)])),

  handle(changePunch, async call => {
    const {card, struck} = await struckEntry(call);
    await correct(call, 'punchChanged', card.memberId, [suppliedEntry(call), struck]);
  }),

  handle(removePunch, async call => {
    const {card, struck} = await struckEntry(call);
    await correct(call, 'punchRemoved', card.memberId, [struck]);
  }),

  handle(reviewException, async call => {
    const {change, actor, server} = call;
    const {timecardId, entryId, kind} = call.input;
    const card = await change.require(timecards, timecardId);
    const reviewed = exceptionsOf(card.entries, server.now()).find(
      exception => exception.kind === kind && exception.entry.id === entryId,
    )?.entry;
    if (!reviewed) throw new Refusal('timeclock:errors.changedMeanwhile');
    const reviews = [...reviewed.reviews, {...decisionOf(call), kind}];
    const entries = card.entries.map(entry => (entry === reviewed ? {...entry, reviews} : entry));
    change.update(timecards, card.id, {entries, attentionAt: attentionAtOf(entries)});
    change.audit(actor, 'timeclock:audit.reviewed', {
      name: (await change.require(members, card.memberId)).displayName,
      date: reviewed.date,
      exception: `timeclock:exceptions.${kind}`,
    });
  }),
];
