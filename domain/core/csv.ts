import Papa from 'papaparse';

// Papa's own pattern misses a cell that goes on past a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

/** A cell that a spreadsheet would run as a formula stays text. */
export const toCsv = (rows: (string | number)[][]): string =>
  Papa.unparse(rows, {escapeFormulae: FORMULA_START});
