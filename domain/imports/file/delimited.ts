import Papa from 'papaparse';
import {groupBy} from '../../core/lists';
import {Refusal} from '../../core/refusal';
import type {Sheet, SheetRow} from '../fileKind';
import {MAX_TITLE_ROWS, MEGABYTE} from '../limits';
import {checkSheetSize, decimalMarkOf, keepRow} from './sheetRows';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 100_000;
const CHUNK_LENGTH = MEGABYTE / 2;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new Refusal('imports:errors.notUtf8');
  }
}

// Papa Parse's own guess is misled by title rows and by decimal commas.
function delimiterOf(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const fits = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(sample, {delimiter, preview: 2 * MAX_TITLE_ROWS});
    const split = data.filter(row => row.length > 1);
    const alike = [...groupBy(split, row => row.length).values()].map(rows => rows.length);
    return split.filter(row => row.length > 2).length + Math.max(0, ...alike);
  });
  return DELIMITERS[fits.indexOf(Math.max(...fits))];
}

export function readDelimited(bytes: Uint8Array): Sheet {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = delimiterOf(text);
  const format = {delimiter, newline: '\n' as const};
  const rows: SheetRow[] = [];
  let line = 0;
  let readTo = 0;
  // In chunks, so that a limit or a fault stops it early.
  const options = {
    ...format,
    chunkSize: CHUNK_LENGTH,
    chunk({data, errors: [fault], meta}: Papa.ParseResult<string[]>) {
      if (fault) throw new Refusal('imports:errors.openQuote', {row: line + (fault.row ?? 0) + 1});
      for (const cells of data) {
        line += 1;
        keepRow(rows, line, cells);
      }
      // Papa Parse holds back a row until it ends, however many cells that takes.
      readTo += CHUNK_LENGTH;
      const [unfinished = []] = Papa.parse<string[]>(text.slice(meta.cursor, readTo), format).data;
      checkSheetSize(rows.length, unfinished.length);
    },
  };
  Papa.parse(text, options);
  return {
    name: '',
    rows,
    decimalMark: decimalMarkOf(rows, delimiter === ';' ? ',' : '.'),
    endsMidLine: rows.at(-1)?.line === line && !text.endsWith('\n'),
  };
}
