import {strToU8, zipSync, type Zippable} from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {Refusal} from '../../core/refusal';
import {MINUTE} from '../../core/time';
import type {Sheet, SheetRow} from '../fileKind';
import {MAX_CELLS} from '../limits';
import {numberFormatsIn, plainNumber, withNumbersAsShown} from './numberFormats';
import {decimalMarkOf, keepRow} from './sheetRows';
import {unpack} from './unpack';

const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
/** A spreadsheet stores a bare time as a moment of its calendar's first day, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function cellsSpanned(xml: string): number {
  let [lastRow, lastFilledRow, lastFilledColumn] = [0, 0, 0];
  for (const [tag] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters, row = 0] = ADDRESS.exec(tag) ?? [];
    lastRow = Math.max(lastRow, Number(row));
    if (!letters || tag.endsWith('/>')) continue;
    lastFilledRow = lastRow;
    lastFilledColumn = Math.max(lastFilledColumn, columnNumber(letters));
  }
  return Math.max(lastRow, lastFilledRow * lastFilledColumn);
}

/** The same workbook, known to be within the limits, with its numbers as they are shown. */
function prepare(bytes: Uint8Array): Uint8Array {
  const parts = unpack(bytes);
  const formats = numberFormatsIn(parts.get('xl/styles.xml') ?? '');
  const prepared: Zippable = {};
  let cells = 0;
  for (const [path, xml] of parts) {
    cells += cellsSpanned(xml);
    if (Number.isNaN(cells)) throw new Refusal('imports:errors.brokenWorkbook');
    if (cells > MAX_CELLS) throw new Refusal('imports:errors.tooManyCells', {max: MAX_CELLS});
    prepared[path] = strToU8(withNumbersAsShown(xml, formats));
  }
  return zipSync(prepared, {level: 0});
}

function textOf(cell: unknown): string {
  if (typeof cell === 'number') return plainNumber(cell);
  if (!(cell instanceof Date)) return String(cell ?? '');
  if (Number.isNaN(cell.getTime())) return '#####';
  const moment = new Date(Math.round(cell.getTime() / MINUTE) * MINUTE).toISOString();
  const [date, time] = [moment.slice(0, 10), moment.slice(11, 16)];
  if (cell.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return (await readExcelFile(prepare(bytes))).map(({sheet: name, data}) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => keepRow(rows, index + 1, cells.map(textOf)));
      return {name, rows, decimalMark: decimalMarkOf(rows, '.')};
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('imports:errors.brokenWorkbook');
  }
}
