import {Refusal} from '../../core/refusal';
import type {Sheet, SheetRow} from '../fileKind';
import {MAX_COLUMNS, MAX_ROWS, MAX_TITLE_ROWS} from '../limits';

const tidy = (cell: string): string =>
  cell
    .normalize()
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, gap => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .trim();

export function checkSheetSize(rows: number, columns: number): void {
  if (columns > MAX_COLUMNS) throw new Refusal('imports:errors.tooManyColumns', {max: MAX_COLUMNS});
  if (rows > MAX_ROWS + MAX_TITLE_ROWS) {
    throw new Refusal('imports:errors.tooManyRows', {max: MAX_ROWS});
  }
}

/** Keeps a row unless it is blank, and stops a reader as soon as a limit is passed. */
export function keepRow(rows: SheetRow[], line: number, raw: string[]): void {
  checkSheetSize(rows.length, raw.length);
  const cells = raw.map(cell => cell && tidy(cell));
  if (cells.some(Boolean)) rows.push({line, cells});
}

const GROUPED_OR_DECIMAL = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_DECIMAL = /^[-+]?[\d. ]*,\d+ ?%?$/;
const POINT_DECIMAL = /^[-+]?[\d, ]*\.\d+ ?%?$/;

/** `1,234` reads either way, so the sheet's other numbers decide, and failing those, `usual`. */
export function decimalMarkOf(rows: SheetRow[], usual: Sheet['decimalMark']): Sheet['decimalMark'] {
  let commaLead = 0;
  for (const {cells} of rows) {
    for (const cell of cells) {
      if (!cell || GROUPED_OR_DECIMAL.test(cell)) continue;
      if (COMMA_DECIMAL.test(cell)) commaLead += 1;
      else if (POINT_DECIMAL.test(cell)) commaLead -= 1;
    }
  }
  if (commaLead === 0) return usual;
  return commaLead > 0 ? ',' : '.';
}
