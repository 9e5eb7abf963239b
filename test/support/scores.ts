import {rowsReadAs, scorecardTable} from '../../dev/sample/scorecards';
import {profiles} from '../../domain/access/records';
import {addDays} from '../../domain/core/time';
import {publishScoreWeek} from '../../domain/scores/callables';
import {scorecardKind} from '../../domain/scores/files/scorecard';
import {sheetOf} from '../../domain/scores/sheet';
import type {Team} from './team';

export const rita = (slips = {}) => ({transporterId: 'ARITA', name: 'Rita M Ruiz', slips});
export const carl = (slips = {}) => ({transporterId: 'ACARL', name: 'Carl Wei Chen', slips});

/** Bronze on both, and Silver overall with 76.4. */
export const BAD_WEEK = {'Speeding Event Rate': 0.8, POD: 0.95};

export const startOfWeek = (number: number) => addDays('2026-09-13', 7 * (number - 38));

export const rowsOfWeek = (number: number, people) =>
  rowsReadAs(scorecardKind, scorecardTable(`2026-W${number}`, people));

export const publish = ({company, owner}: Team, number: number, people, more = {}, requestId?) =>
  company.call(
    owner,
    publishScoreWeek,
    {
      week: `2026-W${number}`,
      weekStart: startOfWeek(number),
      sheet: sheetOf(rowsOfWeek(number, people)),
      ...more,
    },
    requestId,
  );

export const giveId = ({company}: Team, person, transporterId: string | null) =>
  company.change(change => change.update(profiles, person.id, {transporterId}));
