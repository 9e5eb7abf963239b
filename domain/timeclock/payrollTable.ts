import {groupBy} from '../core/lists';
import {compareText} from '../core/text';
import {addMinutes, clockTimeAt, dayAt, HOUR, MINUTE} from '../core/time';
import type {ExportLayout} from './callables';
import {exceptionsOf, type Exception} from './exceptions';
import {stintsOf, totalsOf} from './hours';
import type {Timecard} from './timecards';

export interface PayrollCard extends Timecard {
  name: string;
  payrollId: string;
}

interface Setting {
  timezone: string;
  now: number;
  /** Words a key of the time clock's wording. */
  word(key: string): string;
}

// Payroll systems map columns by their headings, so these are the same in every language.
const HEADINGS: Record<ExportLayout, string[]> = {
  day: ['First in', 'Last out', 'Meal hours', 'Worked hours'],
  punch: ['Punch', 'Time', 'Counted', 'Status', 'Received', 'Corrected by', 'Reason'],
};

/** With its offset, since one hour a year comes twice. */
function stamp(at: number | undefined, timezone: string): string {
  if (at === undefined) return '';
  const seconds = new Date(at).toISOString().slice(17, 19);
  const wall = `${dayAt(at, timezone)}T${clockTimeAt(at, timezone)}:${seconds}`;
  const offset = Math.round((Date.parse(`${wall}Z`) - at) / MINUTE);
  return `${wall}${offset < 0 ? '-' : '+'}${addMinutes('00:00', Math.abs(offset))}`;
}

const hours = (millis: number): string => (millis / HOUR).toFixed(4);

interface Line {
  date: string;
  cells: string[];
  exceptions: Exception[];
}

function linesOf(card: Timecard, layout: ExportLayout, {timezone, now, word}: Setting): Line[] {
  const exceptions = exceptionsOf(card.entries, now);
  if (layout === 'punch') {
    return card.entries.map(entry => {
      const correction = entry.removed ?? entry.added;
      return {
        date: entry.date,
        cells: [
          word(`types.${entry.type}`),
          stamp(entry.at, timezone),
          entry.verdict === 'accepted' ? 'Yes' : 'No',
          word(`verdicts.${entry.verdict}`),
          stamp(entry.arrivedAt, timezone),
          correction?.byName ?? '',
          correction?.reason ?? '',
        ],
        exceptions: exceptions.filter(exception => exception.entry === entry),
      };
    });
  }
  return [...groupBy(card.entries, entry => entry.date)].map(([date, entries]) => {
    const stints = stintsOf(entries);
    const {worked, meals} = totalsOf(entries);
    return {
      date,
      cells: [
        stamp(stints[0]?.in.at, timezone),
        stamp(stints.at(-1)?.out?.at, timezone),
        hours(meals),
        hours(worked),
      ],
      exceptions: exceptions.filter(({entry}) => entry.date === date),
    };
  });
}

/** The export's rows, headings first. */
export function payrollTable(
  cards: readonly PayrollCard[],
  layout: ExportLayout,
  setting: Setting,
): string[][] {
  const rows = [...cards]
    .sort((a, b) => compareText(a.name, b.name))
    .flatMap(card =>
      linesOf(card, layout, setting).map(({date, cells, exceptions}) => [
        card.payrollId,
        card.name,
        date,
        ...cells,
        [...new Set(exceptions.map(({kind}) => setting.word(`exceptions.${kind}`)))].join('; '),
        card.approval?.byName ?? '',
      ]),
    );
  return [
    ['Payroll ID', 'Name', 'Work date', ...HEADINGS[layout], 'Exceptions', 'Approved by'],
    ...rows,
  ];
}
