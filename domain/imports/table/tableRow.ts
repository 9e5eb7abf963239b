import type {z} from 'zod';
import type {WordingParams} from '../../core/refusal';
import type {Problem, SheetRow} from '../fileKind';
import {isMissing, parseNumber, parseTime} from './cells';
import {findDate} from './dates';
import type {Table} from './table';

const QUOTED_LENGTH = 60;

/**
 * Reads one row's cells, by a field of the layout or by position. A missing value is null. So is an
 * unreadable one, which is also added to the table's problems.
 */
export class TableRow<Field extends string = string> {
  readonly line: number;
  readonly cells: string[];

  constructor(
    private readonly table: Table<Field>,
    {line, cells}: SheetRow,
  ) {
    this.line = line;
    this.cells = cells;
  }

  text(column: Field | number): string | null {
    const cell = this.cells[this.indexOf(column)] ?? '';
    return isMissing(cell) ? null : cell.replace(/\n/g, ' ');
  }

  /** For a cell without which the row is left out. */
  required(column: Field | number): string | null {
    return this.text(column) ?? this.report(column, 'imports:errors.emptyCell');
  }

  number(column: Field | number): number | null {
    const {decimalMark} = this.table.sheet;
    return this.parsed(column, 'imports:errors.notNumber', text => parseNumber(text, decimalMark));
  }

  time(column: Field | number): string | null {
    return this.parsed(column, 'imports:errors.notTime', parseTime);
  }

  date(column: Field | number): string | null {
    return this.parsed(column, 'imports:errors.notDate', findDate);
  }

  /** Holds a cell to the schema that the same field has in a form. */
  fitting<T>(
    column: Field | number,
    schema: z.ZodType<T>,
    otherwise: Problem['key'] = 'imports:errors.tooLong',
  ): T | null {
    return this.parsed(column, otherwise, text => {
      const {data} = schema.safeParse(text);
      // The server parses the result again, and upper case can be the longer: ß becomes SS.
      return data && schema.safeParse(data).data;
    });
  }

  parsed<T>(
    column: Field | number,
    otherwise: Problem['key'],
    parse: (text: string) => T | null | undefined,
  ): T | null {
    const text = this.text(column);
    return text === null ? null : (parse(text) ?? this.report(column, otherwise));
  }

  /** The wording may quote the cell as `{{value}}`. */
  report(column: Field | number | null, key: Problem['key'], params: WordingParams = {}): null {
    const index = column === null ? -1 : this.indexOf(column);
    const cell = (this.cells[index] ?? '').replace(/\n/g, ' ');
    const value = cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;
    this.table.problems.push({
      row: this.line,
      column: this.table.headers[index] ?? null,
      key,
      params: {value, ...params},
    });
    return null;
  }

  private indexOf(column: Field | number): number {
    return typeof column === 'number' ? column : (this.table.columns[column] ?? -1);
  }
}

/** Makes a check that tells, and reports, whether an earlier row had the same key. */
export function repeatCheck<Field extends string>(
  column: Field | number,
): (row: Pick<TableRow<Field>, 'line' | 'report'>, key: string) => boolean {
  const firstLines = new Map<string, number>();
  return (row, key) => {
    const first = firstLines.get(key);
    if (first === undefined) firstLines.set(key, row.line);
    else row.report(column, 'imports:errors.duplicate', {first});
    return first !== undefined;
  };
}
