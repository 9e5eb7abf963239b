import {z} from 'zod';
import {day} from '../../core/fields';
import {Refusal} from '../../core/refusal';
import {planSchema} from '../../schedule/drafts';
import {defineLayout, type FileKind, type Problem, type Sheet} from '../fileKind';
import {transporterIdSchema} from '../people';
import {findDate, findDateParts} from '../table/dates';
import {PERSON_NAME_HEADERS, TRANSPORTER_ID_HEADERS} from '../table/headers';
import {tableIn} from '../table/table';
import {repeatCheck} from '../table/tableRow';
import {readTransporterId} from '../table/transporterIds';
import {dayColumnsOf} from './dayHeaders';
import {parseWorkBlocks} from './workBlocks';

export const rosteredShiftSchema = planSchema.extend({
  transporterId: transporterIdSchema,
  name: z.string().nullable(),
  date: day,
});
export type RosteredShift = z.output<typeof rosteredShiftSchema>;

export interface ScheduleDetails {
  firstDay: string;
  lastDay: string;
  /** Shifts that the company planned on another sheet, for days that have no rostered block yet. */
  planned: RosteredShift[];
}

const layout = defineLayout({
  headers: {transporterId: TRANSPORTER_ID_HEADERS, name: PERSON_NAME_HEADERS},
  required: ['transporterId'],
});

interface Grid {
  /** It holds the network's work blocks, rather than the company's own plan. */
  isRostered: boolean;
  dates: string[];
  rows: RosteredShift[];
  problems: Problem[];
}

function readGrid(sheet: Sheet, fileName: string, today: string): Grid | null {
  const table = tableIn(sheet, layout);
  if (!table) return null;
  // Other files have a column of ids too, and perhaps a dated header among many.
  const others = table.headers.filter(Boolean).length - Object.keys(table.columns).length;
  const dated = table.headers.filter(findDateParts).length;
  if (dated === 0 || dated * 2 < others) return null;

  const near = [...table.titles, fileName].map(findDate).find(Boolean) ?? today;
  const days = dayColumnsOf(table.headers, near);
  const repeatsId = repeatCheck('transporterId');
  const rows = table.rows.flatMap(row => {
    if (!row.text('transporterId') && days.every(({index}) => !row.text(index))) return [];
    const transporterId = readTransporterId(row, 'transporterId');
    if (!transporterId || repeatsId(row, transporterId)) return [];
    const name = row.text('name');
    return days.flatMap(({index, date}) => {
      const blocks = row.parsed(index, 'imports:errors.notShift', parseWorkBlocks) ?? [];
      return blocks.map(block => ({transporterId, name, date, ...block}));
    });
  });
  const isRostered =
    /rostered/i.test(sheet.name) ||
    sheet.rows.some(({cells}) => cells.some(cell => /^total rostered/i.test(cell)));
  return {isRostered, dates: days.map(({date}) => date), rows, problems: table.problems};
}

export const personDayOf = ({transporterId, date}: RosteredShift): string =>
  `${transporterId} ${date}`;

export const scheduleFile: FileKind<RosteredShift, ScheduleDetails> = {
  kind: 'schedule',
  read(file, today) {
    const grids = file.sheets.flatMap(sheet => readGrid(sheet, file.name, today) ?? []);
    if (grids.length === 0) return null;
    const [main, ...others] = grids
      .filter(grid => grid.rows.length + grid.problems.length > 0)
      .sort((a, b) => Number(b.isRostered) - Number(a.isRostered) || b.rows.length - a.rows.length);
    if (!main) throw new Refusal('imports:errors.noShifts');

    const rostered = new Set(main.rows.map(personDayOf));
    const planned = others.flatMap(grid => grid.rows).filter(row => !rostered.has(personDayOf(row)));
    const dates = [main, ...others].flatMap(grid => grid.dates).sort();
    return {
      rows: main.rows,
      problems: main.problems,
      details: {firstDay: dates[0] ?? today, lastDay: dates.at(-1) ?? today, planned},
    };
  },
};
