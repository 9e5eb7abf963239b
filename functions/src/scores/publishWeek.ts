import {hashOf} from '../../../domain/core/text';
import {addDays} from '../../../domain/core/time';
import {publishScoreWeek, removeScoreWeek} from '../../../domain/scores/callables';
import {describeMetrics} from '../../../domain/scores/metrics';
import {scoreWeeks} from '../../../domain/scores/records';
import {rowsOf} from '../../../domain/scores/sheet';
import {isReplacedBy, REDATING_DAYS, WEEKS_NEWEST_FIRST} from '../../../domain/scores/weeks';
import {handleInSteps} from '../core/handlers';
import {transactOnce} from '../core/transact';
import {announceWeek} from './announce';
import {followUpWeek} from './followUp';
import {stageRevision, sweepRevisions, weekIdOf, weeksBetween} from './revisions';

export const publishWeekHandler = handleInSteps(
  publishScoreWeek,
  async ({server, read, org, actor, requestKey, input: {sheet, ...dated}}) => {
    const {weekStart} = dated;
    const revision = hashOf(requestKey).slice(0, 16);
    const rows = rowsOf(sheet);
    const id = weekIdOf(org.id, weekStart);
    const week = {...dated, id, revision, metrics: describeMetrics(rows)};
    await stageRevision(server, org.id, {weekStart, revision}, sheet);

    const replaced = await transactOnce(server, org.id, requestKey, async change => {
      const nearby = await weeksBetween(
        change,
        addDays(weekStart, -REDATING_DAYS),
        addDays(weekStart, REDATING_DAYS),
      );
      const old = nearby.filter(each => isReplacedBy(each, week));
      for (const each of old) if (each.id !== id) change.remove(scoreWeeks, each.id);
      change.set(scoreWeeks, week);
      change.audit(actor, 'scores:audit.weekImported', {week: week.week, rows: rows.length});
      return old.map(each => ({weekStart: each.weekStart, revision: each.revision}));
    });

    const finished = [revision, ...replaced.map(each => each.revision)];
    for (const changed of new Set([...replaced.map(each => each.weekStart), weekStart])) {
      await followUpWeek(server, org.id, changed);
      await sweepRevisions(server, read, changed, finished);
    }

    // An old week that is only being filled in isn't news.
    const [newest] = await read.list({...WEEKS_NEWEST_FIRST, limit: 1});
    const scoreIds = rows.map(row => row.transporterId);
    if (newest?.revision === revision) await announceWeek(server, newest, scoreIds, actor.id);
  },
);

export const removeWeekHandler = handleInSteps(
  removeScoreWeek,
  async ({server, read, org, actor, requestKey, input: {weekStart}}) => {
    const revision = await transactOnce(server, org.id, requestKey, async change => {
      const week = await change.require(scoreWeeks, weekIdOf(org.id, weekStart));
      change.remove(scoreWeeks, week.id);
      change.audit(actor, 'scores:audit.weekRemoved', {week: week.week});
      return week.revision;
    });
    await followUpWeek(server, org.id, weekStart);
    await sweepRevisions(server, read, weekStart, [revision]);
  },
);
