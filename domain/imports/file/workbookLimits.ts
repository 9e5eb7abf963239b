import {Refusal} from '../../core/refusal';
import {MAX_CELLS, MAX_UNPACKED_MB, MEGABYTE} from '../limits';
import {checkSheetSize} from './sheetRows';

const ROW_OR_CELL = /<(?:\w+:)?(row|c)\b[^<>]*>/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const LAST_ROW_OF_EXCEL = 1_048_576;

export function checkUnpackedSize(size: number): void {
  if (size > MAX_UNPACKED_MB * MEGABYTE) {
    throw new Refusal('imports:errors.unpacksTooLarge', {max: MAX_UNPACKED_MB});
  }
}

export function checkCellCount(cells: number): void {
  if (cells > MAX_CELLS) throw new Refusal('imports:errors.tooManyCells', {max: MAX_CELLS});
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** Makes a check of one sheet's XML as it streams by, which adds the cells it spans to `workbook`. */
export function sheetGauge(workbook: {cells: number}): (xml: string) => void {
  const earlier = workbook.cells;
  let [row, filledRows, lastFilledRow, lastFilledColumn] = [0, 0, 0, 0];
  return xml => {
    for (const [tag, name] of xml.matchAll(ROW_OR_CELL)) {
      const [, letters, number = name === 'row' ? row + 1 : row] = ADDRESS.exec(tag) ?? [];
      row = Math.max(row, Number(number));
      if (!letters || tag.endsWith('/>')) continue;
      if (row > lastFilledRow) filledRows += 1;
      lastFilledRow = row;
      lastFilledColumn = Math.max(lastFilledColumn, columnNumber(letters));
    }
    checkSheetSize(filledRows, lastFilledColumn);
    if (Number.isNaN(row) || row > LAST_ROW_OF_EXCEL) {
      throw new Refusal('imports:errors.brokenWorkbook');
    }
    workbook.cells = earlier + Math.max(row, lastFilledRow * lastFilledColumn);
    checkCellCount(workbook.cells);
  };
}
