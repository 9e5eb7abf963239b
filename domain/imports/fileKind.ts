import type {Refusal, WordingParams} from '../core/refusal';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  line: number;
  cells: string[];
}

/** A worksheet or a CSV file: its filled rows, each cell as the text that a person sees in it. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  decimalMark: '.' | ',';
  /** Its text stops without a line break, as a cut-off download's does. */
  endsMidLine?: boolean;
}

export interface SourceFile {
  name: string;
  sheets: Sheet[];
}

/** Something wrong in one place of a file. The rest of the file can still be imported. */
export interface Problem {
  row: number | null;
  column: string | null;
  key: Refusal['key'];
  params: WordingParams;
}

/** The headers that each field goes by, best first. Case, spaces and punctuation don't count. */
export interface Layout<Field extends string = string> {
  headers: Record<Field, readonly string[]>;
  required: readonly NoInfer<Field>[];
  /** How many of the fields a file must have, where the required ones don't tell the kind. */
  atLeast?: number;
}

export const defineLayout = <Field extends string>(layout: Layout<Field>): Layout<Field> => layout;

export interface Reading<Row = unknown, Details = unknown> {
  rows: Row[];
  problems: Problem[];
  /** What holds for the whole file, such as its date. */
  details: Details;
}

export interface FileKind<Row = unknown, Details = unknown> {
  kind: string;
  /** Lets the importer name the one column that an almost matching file lacks. */
  layout?: Layout;
  /** Null for a file of another kind. Throws a `Refusal` for one of this kind that is unusable. */
  read(file: SourceFile, today: string): Reading<Row, Details> | null;
}
