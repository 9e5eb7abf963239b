import {useMemo, useState} from 'react';
import {day} from '../../../../domain/core/fields';
import {groupBy} from '../../../../domain/core/lists';
import {compareText, searchable} from '../../../../domain/core/text';
import {isReplacedBy, possibleStarts, type DatedWeek} from '../../../../domain/scores/weeks';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useNewestWeeks} from '../../../../src/hooks/scores/useScoreWeeks';

/** A year of the company's weeks, to date a file's by and to warn of what it replaces. */
const WEEKS_KNOWN = 53;

export interface FileWeek<Row> extends DatedWeek {
  rows: Row[];
  /** The other day that a week of this label may begin on. */
  otherStart: string | undefined;
  replaces: DatedWeek[];
  fault: 'undated' | 'sameDates' | null;
  setStart(weekStart: string): void;
}

/** A file's rows by week, each with the first day that the owner confirms. */
export function useFileWeeks<Row extends {week: string | null}>(
  rows: Row[],
): {weeks: FileWeek<Row>[]; ready: boolean} {
  const {today} = useCompany();
  const {data: known} = useNewestWeeks(WEEKS_KNOWN);
  const [typed, setTyped] = useState(new Map<string, string>());
  const groups = useMemo(() => groupBy(rows, row => searchable(row.week ?? '')), [rows]);

  const dated = [...groups.values()].map(group => {
    const week = group[0]?.week ?? '';
    const starts = possibleStarts(week, today, known ?? []);
    const weekStart = typed.get(week) ?? starts[0] ?? '';
    const otherStart = starts.length > 1 ? starts.find(start => start !== weekStart) : undefined;
    return {week, weekStart, otherStart, rows: group};
  });
  const weeks = dated
    .map((each): FileWeek<Row> => {
      const collides = dated.some(other => other !== each && isReplacedBy(other, each));
      return {
        ...each,
        replaces: known?.filter(old => isReplacedBy(old, each)) ?? [],
        fault: day.safeParse(each.weekStart).success ? (collides ? 'sameDates' : null) : 'undated',
        setStart: weekStart => setTyped(new Map(typed).set(each.week, weekStart)),
      };
    })
    .sort((a, b) => compareText(a.week, b.week));
  return {weeks, ready: Boolean(known) && weeks.length > 0 && weeks.every(({fault}) => !fault)};
}
