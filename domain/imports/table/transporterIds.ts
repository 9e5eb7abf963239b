import {transporterIdSchema} from '../people';
import {isMissing} from './cells';
import type {TableRow} from './tableRow';

const ID_SHAPE = /^[A-Z\d][\w-]*$/i;

const parseId = (text: string): string | undefined =>
  ID_SHAPE.test(text) ? transporterIdSchema.safeParse(text).data : undefined;

/** The one person whom a row is about. */
export const readTransporterId = <Field extends string>(
  row: TableRow<Field>,
  column: Field,
): string | null => row.required(column) && row.parsed(column, 'imports:errors.notId', parseId);

/** Everyone on a route, in the file's order. */
export const readTransporterIds = <Field extends string>(
  row: TableRow<Field>,
  column: Field,
): string[] =>
  row.parsed(column, 'imports:errors.notId', text => {
    const ids = text
      .split(/\s*[|,;]\s*|\s+/)
      .filter(part => !isMissing(part))
      .map(parseId);
    return ids.every(id => id !== undefined) ? [...new Set(ids)] : null;
  }) ?? [];
