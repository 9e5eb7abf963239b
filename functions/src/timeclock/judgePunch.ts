import {members, orgs, type Member} from '../../../domain/access/records';
import {hashOf} from '../../../domain/core/text';
import {clockTimeAt} from '../../../domain/core/time';
import {entryOf} from '../../../domain/timeclock/entries';
import {punches, type Punch} from '../../../domain/timeclock/punches';
import {stationCodeIdOf, stationCodes} from '../../../domain/timeclock/stationCode';
import {isRejection, type Entry} from '../../../domain/timeclock/timecards';
import {onArrival} from '../core/area';
import type {Change} from '../core/change';
import {staffWho} from '../core/people';
import {recordEntries} from './recordEntries';

async function announce(
  change: Change,
  {punch, entry, member}: {punch: Punch; entry: Entry; member: Member},
  timezone: string,
): Promise<void> {
  const {verdict, date} = entry;
  const params = {name: member.displayName, date, time: clockTimeAt(entry.at, timezone)};

  // A phone that was online has already told its driver of a punch out of turn.
  const isNews = punch.offline || verdict === 'wrongCode' || verdict === 'replacedCode';
  if (isRejection(verdict) && isNews && member.active) {
    change.notify({
      to: [member.id],
      topic: 'timeclock',
      kind: 'timeclock:notices.rejected',
      params: {...params, reason: `timeclock:verdicts.${verdict}`},
      target: {screen: 'MyHours', params: {date}},
    });
  }

  const late = verdict === 'weekLocked';
  if (late || (entry.type === 'forgotOut' && verdict === 'accepted')) {
    change.notify({
      to: await staffWho(change, ['writeAll', 'timecards']),
      topic: 'timeclock',
      kind: late ? 'timeclock:notices.afterApproval' : 'timeclock:notices.requested',
      params,
      target: {screen: 'Timecard', params: {memberId: member.id, date}},
    });
  }
}

export const judgePunch = onArrival({
  name: 'judgePunch',
  collection: punches,
  async work({server, change, record: punch}) {
    const {orgId, memberId, qrValue} = punch;
    const [org, member, code] = await Promise.all([
      change.require(orgs, orgId),
      change.require(members, memberId),
      qrValue === null ? null : change.get(stationCodes, stationCodeIdOf(orgId, hashOf(qrValue))),
    ]);
    const arrived = entryOf(punch, {code, active: member.active, timezone: org.timezone});
    const judged = await recordEntries({server, change, org}, {memberId, entries: [arrived]});
    await announce(change, {punch, member, entry: judged.get(punch.id) ?? arrived}, org.timezone);
  },
});
