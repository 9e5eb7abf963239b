import readExcelFile from 'read-excel-file/universal';
import {Refusal} from '../../core/refusal';
import {MINUTE} from '../../core/time';
import type {Sheet, SheetRow} from '../fileKind';
import {rewriteParts, scanParts} from './archive';
import {numberFormatsIn, plainNumber, withNumbersAsShown} from './numberFormats';
import {decimalMarkOf, keepRow} from './sheetRows';
import {checkCellCount, checkUnpackedSize, sheetGauge} from './workbookLimits';

/** A spreadsheet stores a bare time as a moment of its calendar's first day, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** The same workbook, known to be within the limits, with its numbers as they are shown. */
function prepare(bytes: Uint8Array): Uint8Array {
  const spanned = {cells: 0};
  let styles = '';
  scanParts(bytes, path =>
    path === 'xl/styles.xml' ? xml => (styles += xml) : sheetGauge(spanned),
  );
  const formats = numberFormatsIn(styles);
  return rewriteParts(bytes, xml => withNumbersAsShown(xml, formats));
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
  // A text or a sheet is stored once however often it is used, so both limits are counted again.
  let [size, cellCount] = [0, 0];
  try {
    return (await readExcelFile(prepare(bytes))).map(({sheet: name, data}) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => {
        const texts = cells.map(textOf);
        for (const text of texts) size += text.length;
        cellCount += texts.length;
        checkUnpackedSize(size);
        checkCellCount(cellCount);
        keepRow(rows, index + 1, texts);
      });
      return {name, rows, decimalMark: decimalMarkOf(rows, '.')};
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('imports:errors.brokenWorkbook');
  }
}
