import {groupBy} from '../../core/lists';
import {Refusal} from '../../core/refusal';
import {compareText, searchable} from '../../core/text';
import {defineLayout, type FileKind, type Reading, type SourceFile} from '../../imports/fileKind';
import {parseNumber} from '../../imports/table/cells';
import {PERSON_NAME_HEADERS, TRANSPORTER_ID_HEADERS} from '../../imports/table/headers';
import {findTable, type Table} from '../../imports/table/table';
import {repeatCheck, type TableRow} from '../../imports/table/tableRow';
import type {Mapping, MetricResult, Reading as Cell, ScoreRow} from '../records';
import {MAX_CELL_LENGTH, MAX_DRIVERS_A_WEEK} from '../sheet';
import {tierOf} from '../tiers';
import {isWeekLabel} from '../weeks';
import {metricColumnsOf, type MetricColumns} from './metricColumns';

export interface ScorecardRow extends ScoreRow {
  week: string;
}
export type Scorecard = Reading<ScorecardRow, null>;

type Field = keyof Mapping;
type Row = TableRow<Field>;

const layout = defineLayout<Field>({
  headers: {
    person: TRANSPORTER_ID_HEADERS,
    week: ['Week', 'Scorecard Week', 'Year Week', 'Week Number'],
    standing: ['Overall Standing', 'Overall Tier', 'Standing', 'Tier'],
    name: PERSON_NAME_HEADERS,
    overall: ['Overall Score', 'Total Score', 'Score'],
  },
  required: ['person', 'week', 'standing'],
});

function shortText(row: Row, column: Field | number): string | null {
  const text = row.text(column);
  return text && text.length > MAX_CELL_LENGTH
    ? row.report(column, 'scores:errors.cellTooLong', {max: MAX_CELL_LENGTH})
    : text;
}

/** The text is the file's, except that a spreadsheet's decimal comma goes back to the point it was. */
function cellOf(table: Table<Field>, row: Row, index: number, numeric: boolean): Cell {
  if (row.text(index) === null) return {text: row.cells[index] ?? '', value: null};
  const text = shortText(row, index) ?? '';
  const value = numeric && text ? row.number(index) : null;
  const endsInDecimalComma = table.sheet.decimalMark === ',' && /,[^.]*$/.test(text);
  const marksAreSwapped = endsInDecimalComma || parseNumber(text, '.') !== value;
  if (value === null || !marksAreSwapped) return {text, value};
  return {text: text.replace(/[.,]/g, mark => (mark === ',' ? '.' : ',')), value};
}

function resultOf(table: Table<Field>, row: Row, columns: MetricColumns): MetricResult {
  const {key, label, index, numeric, tier = -1, score = -1, weight = -1} = columns;
  const cell = cellOf(table, row, index, numeric);
  return {
    key,
    label,
    ...cell,
    tier: !numeric && tierOf(cell.text) ? cell.text : shortText(row, tier),
    score: row.number(score),
    weight: row.number(weight),
  };
}

/** Heaviest metric first, so that the order is the same however the columns were arranged. */
function inOrderOfWeight(rows: ScorecardRow[]): ScorecardRow[] {
  const order = (rows[0]?.metrics ?? [])
    .map(({key}, index) => {
      // The median, since a driver who lacks some metrics has outsize weights on the rest.
      const weights = rows.map(row => row.metrics[index]?.weight ?? -1).sort((a, b) => a - b);
      return {key, index, weight: weights[Math.floor(weights.length / 2)] ?? -1};
    })
    .sort((a, b) => b.weight - a.weight || compareText(a.key, b.key))
    .map(({index}) => index);
  return rows.map(row => ({...row, metrics: order.flatMap(index => row.metrics[index] ?? [])}));
}

function readTable(table: Table<Field>, weekOf: (row: Row) => string | null): Scorecard {
  const metrics = metricColumnsOf(table as Table);
  const isRepeat = repeatCheck<Field>('person');
  const rows = table.rows.flatMap(row => {
    const transporterId = row.required('person') && shortText(row, 'person')?.toUpperCase();
    const week = transporterId && weekOf(row);
    if (!week || isRepeat(row, `${searchable(week)}\n${transporterId}`)) return [];
    return {
      week,
      transporterId,
      name: shortText(row, 'name'),
      standing: shortText(row, 'standing'),
      overall: cellOf(table, row, table.columns.overall ?? -1, true),
      metrics: metrics.map(columns => resultOf(table, row, columns)),
    };
  });
  for (const [week, {length}] of groupBy(rows, row => row.week)) {
    if (length > MAX_DRIVERS_A_WEEK)
      throw new Refusal('scores:errors.tooManyDrivers', {week, max: MAX_DRIVERS_A_WEEK});
  }
  return {rows: inOrderOfWeight(rows), problems: table.problems, details: null};
}

export const scorecardKind: FileKind<ScorecardRow, null> = {
  kind: 'scorecard',
  layout,
  read(file) {
    const table = findTable(file, {...layout, required: ['person', 'standing']});
    if (!table) return null;
    if (table.columns.week === undefined) {
      const [named] = /20\d\d[-_ ]?W\d\d?/i.exec([...table.titles, file.name].join(' ')) ?? [];
      return named ? readTable(table, () => named) : null;
    }
    return readTable(
      table,
      row =>
        row.required('week') &&
        shortText(row, 'week') &&
        row.parsed('week', 'scores:errors.notWeek', text => (isWeekLabel(text) ? text : null)),
    );
  },
};

/** Reads another network's file. Null if it lacks a mapped column. Its weeks may be called anything. */
export function readMapped(file: SourceFile, mapping: Mapping): Scorecard | null {
  const headers = {...layout.headers};
  const required = (Object.keys(headers) as Field[]).filter(field => mapping[field]);
  for (const field of required) headers[field] = [mapping[field] ?? ''];
  const table = findTable(file, {headers, required});
  return table && readTable(table, row => row.required('week') && shortText(row, 'week'));
}
