import {members, profiles} from '../../../domain/access/records';
import {toCsv} from '../../../domain/core/csv';
import {indexById} from '../../../domain/core/lists';
import {exportTimecards} from '../../../domain/timeclock/callables';
import {payrollTable} from '../../../domain/timeclock/payrollTable';
import {startingInWeek, timecards} from '../../../domain/timeclock/timecards';
import {createI18n, word} from '../../../src/i18n/createI18n';
import {handleInSteps} from '../core/handlers';

/** Made here rather than in the panel, so that payroll never gets a browser's saved copy. */
export const exportHandler = handleInSteps(exportTimecards, async ({read, server, org, input}) => {
  const cards = await read.list({collection: timecards, where: startingInWeek(input.weekStart)});
  const ids = cards.map(card => card.memberId);
  const [people, details] = await Promise.all([
    read.getAll(members, ids).then(indexById),
    read.getAll(profiles, ids).then(indexById),
  ]);
  const named = cards.map(card => ({
    ...card,
    name: people.get(card.memberId)?.displayName ?? '',
    payrollId: details.get(card.memberId)?.payrollId ?? '',
  }));
  const english = createI18n('en');
  const table = payrollTable(named, input.layout, {
    timezone: org.timezone,
    now: server.now(),
    word: key => word(english, `timeclock:${key}`),
  });
  return {csv: toCsv(table)};
});
