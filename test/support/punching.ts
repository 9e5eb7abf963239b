import type {LocalCompany, Person} from '../../dev/sample/localCompany';
import {addDays, instantOf} from '../../domain/core/time';
import {punches, type PunchType} from '../../domain/timeclock/punches';

/**
 * Sends a day's punches as an online phone would have, and resolves to their ids. A time earlier
 * than the first falls past midnight.
 */
export async function punchDay(
  company: LocalCompany,
  person: Person,
  {date, code}: {date: string; code: string},
  times: Partial<Record<PunchType, string>>,
) {
  const [first] = Object.values(times);
  const ids: string[] = [];
  for (const [type, time] of Object.entries(times) as [PunchType, string][]) {
    const at = instantOf(time < first ? addDays(date, 1) : date, time, company.timezone);
    const qrValue = type === 'in' || type === 'out' ? code : null;
    const fields = {type, at, qrValue, offline: false};
    ids.push(await company.arrive(person, {collection: punches, fields, arrivedAt: at}));
  }
  return ids;
}
