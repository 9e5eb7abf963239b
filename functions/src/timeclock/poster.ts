import {randomBytes} from 'node:crypto';
import {hashOf} from '../../../domain/core/text';
import {getPoster, replaceStationCode} from '../../../domain/timeclock/callables';
import {
  codeValueOf,
  stationCodeHashes,
  stationCodeIdOf,
  stationCodes,
} from '../../../domain/timeclock/stationCode';
import type {Change} from '../core/change';
import {handle, handleInSteps} from '../core/handlers';

export function issueCode(change: Change, edition: number, now: number): void {
  const {orgId} = change;
  // Every phone holds the hash, so the code must be too long to guess.
  const value = codeValueOf(orgId, edition, randomBytes(16).toString('hex'));
  const hash = hashOf(value);
  change.set(stationCodes, {
    id: stationCodeIdOf(orgId, hash),
    value,
    validFrom: edition === 1 ? 0 : now,
    replacedAt: null,
  });
  change.set(stationCodeHashes, {id: orgId, hash, edition, issuedAt: now});
}

export const posterHandlers = [
  handleInSteps(getPoster, async ({read, org}) => {
    const {hash, edition, issuedAt} = await read.require(stationCodeHashes, org.id);
    const {value} = await read.require(stationCodes, stationCodeIdOf(org.id, hash));
    return {value, edition, issuedAt};
  }),

  handle(replaceStationCode, async ({change, server, actor, org}) => {
    const now = server.now();
    const {hash, edition} = await change.require(stationCodeHashes, org.id);
    change.update(stationCodes, stationCodeIdOf(org.id, hash), {replacedAt: now});
    issueCode(change, edition + 1, now);
    change.audit(actor, 'timeclock:audit.codeReplaced');
  }),
];
