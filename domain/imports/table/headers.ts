import {searchable} from '../../core/text';
import type {Layout} from '../fileKind';

export const TRANSPORTER_ID_HEADERS = [
  'Transporter ID',
  'DA ID',
  'Transporter IDs',
  'Delivery Associate ID',
  'Associate ID',
  'Driver ID',
];

export const PERSON_NAME_HEADERS = [
  'Name',
  'Name and ID',
  'Associate Name',
  'Driver name',
  'Delivery Associate',
  'Delivery Associate Name',
  'DA Name',
  'Names',
  'Full name',
  'Associate',
  'Driver',
];

/** The form in which headers and fixed words are compared: `Transporter_Id ` is `transporterid`. */
export const headerKey = (text: string): string => searchable(text).replace(/[^\p{L}\p{N}]/gu, '');

export type Columns<Field extends string> = Partial<Record<Field, number>>;

export function columnsIn<Field extends string>(
  cells: readonly string[],
  layout: Layout<Field>,
): Columns<Field> {
  const keys = cells.map(headerKey);
  const columns: Columns<Field> = {};
  for (const field of Object.keys(layout.headers) as Field[]) {
    const found = layout.headers[field].map(headerKey).find(key => keys.includes(key));
    if (found) columns[field] = keys.indexOf(found);
  }
  return columns;
}

export const missingFields = <Field extends string>(
  columns: Columns<Field>,
  layout: Layout<Field>,
): Field[] => layout.required.filter(field => columns[field] === undefined);

/** Makes a parser of a column of fixed words, from each meaning and the words that have it. */
export function wordReader<T>(meanings: [T, string[]][]): (text: string) => T | undefined {
  const byWord = new Map(
    meanings.flatMap(([meaning, words]) => words.map(word => [headerKey(word), meaning] as const)),
  );
  return text => byWord.get(headerKey(text));
}
