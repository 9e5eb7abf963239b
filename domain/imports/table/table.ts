import {Refusal} from '../../core/refusal';
import type {Layout, Problem, Sheet, SheetRow, SourceFile} from '../fileKind';
import {MAX_ROWS, MAX_TITLE_ROWS} from '../limits';
import {columnsIn, headerKey, missingFields, type Columns} from './headers';
import {TableRow} from './tableRow';

export interface Table<Field extends string = string> {
  sheet: Sheet;
  /** The filled cells above the header. */
  titles: string[];
  /** As the file spells them. */
  headers: string[];
  columns: Columns<Field>;
  /** Without totals, notes and repeats of the header. */
  rows: TableRow<Field>[];
  /** Grows as cells are read. */
  problems: Problem[];
}

/** Tells "Exported: 9/14" or "End of report" from a name or a code that stands alone in its row. */
const NOTE = /[\d:] | \d| [a-z]+ [a-z]/;

const hasWords = (cell: string): boolean => /\p{L}/u.test(cell);

/** "Total Deliveries" or "Average" is a label only among numbers: a metric or a tier can read so too. */
function isTotals(cells: string[]): boolean {
  const [label = '', ...others] = cells.filter(hasWords);
  if (/^(grand |sub)?totals?( rostered| scheduled)?:?$/i.test(label)) return true;
  return others.length === 0 && /^(totals?|sum|average)\b/i.test(label);
}

function holdsData({cells}: SheetRow, header: SheetRow): boolean {
  const [first, ...others] = cells.filter(cell => /[\p{L}\d]/u.test(cell));
  if (!first || first.startsWith('# ') || (others.length === 0 && NOTE.test(first))) return false;
  return !isTotals(cells) && header.cells.some((cell, index) => cell !== (cells[index] ?? ''));
}

/** Some programs leave off every row's empty last cells, so only a lone short row is suspect. */
function loneShortRow(
  {endsMidLine, rows}: Sheet,
  body: SheetRow[],
  width: number,
): SheetRow | null {
  const [short, ...more] = body.filter(row => row.cells.length < width);
  if (!short || more.length > 0) return null;
  if (endsMidLine && short === rows.at(-1)) {
    throw new Refusal('imports:errors.cutOff', {row: short.line});
  }
  return short;
}

function refuseIfColumnsDisagree({headers, columns}: Table, body: SheetRow[]): void {
  const keys = headers.map(headerKey);
  for (const index of Object.values(columns)) {
    if (index === undefined) continue;
    const twin = keys.lastIndexOf(keys[index] ?? '');
    if (twin !== index && body.some(({cells}) => cells[twin] && cells[twin] !== cells[index])) {
      throw new Refusal('imports:errors.columnTwice', {column: headers[index] ?? ''});
    }
  }
}

function tableUnder<Field extends string>(
  sheet: Sheet,
  header: SheetRow,
  columns: Columns<Field>,
): Table<Field> {
  const above = sheet.rows.filter(row => row.line < header.line);
  const body = sheet.rows.filter(row => row.line > header.line && holdsData(row, header));
  const width = header.cells.length;
  const table: Table<Field> = {
    sheet,
    titles: above.flatMap(row => row.cells.filter(Boolean)),
    headers: header.cells.map(cell => cell.replace(/\n/g, ' ')),
    columns,
    rows: [],
    problems: [],
  };
  if (body.length > MAX_ROWS) throw new Refusal('imports:errors.tooManyRows', {max: MAX_ROWS});
  const short = loneShortRow(sheet, body, width);
  refuseIfColumnsDisagree(table as Table, body);
  for (const source of body) {
    const row = new TableRow(table, source);
    if (source === short) row.report(source.cells.length, 'imports:errors.shortRow');
    if (source.cells.slice(width).some(Boolean)) row.report(null, 'imports:errors.extraCells');
    else table.rows.push(row);
  }
  return table;
}

/** The table of a sheet that has the layout's required headers in one of its first rows. */
export function tableIn<Field extends string>(
  sheet: Sheet,
  layout: Layout<Field>,
): Table<Field> | null {
  for (const row of sheet.rows.slice(0, MAX_TITLE_ROWS)) {
    const columns = columnsIn(row.cells, layout);
    if (Object.keys(columns).length < (layout.atLeast ?? 0)) continue;
    if (missingFields(columns, layout).length === 0) return tableUnder(sheet, row, columns);
  }
  return null;
}

/** The first such table that has rows. Any other sheet that has one is reported as left out. */
export function findTable<Field extends string>(
  file: SourceFile,
  layout: Layout<Field>,
): Table<Field> | null {
  const tables = file.sheets.flatMap(sheet => tableIn(sheet, layout) ?? []);
  const [table = tables[0], ...others] = tables.filter(({rows}) => rows.length > 0);
  for (const {sheet} of others) {
    const params = {sheet: sheet.name, used: table?.sheet.name ?? ''};
    table?.problems.push({row: null, column: null, key: 'imports:errors.otherSheet', params});
  }
  return table ?? null;
}

/** For a file of no known layout: the first of its rows with the most cells that hold words. */
export function likelyHeaders(file: SourceFile): string[] {
  const worded = file.sheets
    .flatMap(sheet => sheet.rows.slice(0, MAX_TITLE_ROWS))
    .map(row => [...new Set(row.cells.filter(hasWords))]);
  return worded
    .reduce((best, cells) => (cells.length > best.length ? cells : best), [])
    .map(cell => cell.replace(/\n/g, ' '));
}
