import {isDeepStrictEqual} from 'node:util';
import {indexById} from '../../../domain/core/lists';
import {importedValues, type ImportedValues} from '../../../domain/imports/importedValues';
import type {Change} from '../core/change';

type Said = Pick<ImportedValues, 'id' | 'values'> & {date?: string};

/** Keeps what a file said about each record, where that is news. */
export function rememberImported(
  change: Change,
  kind: ImportedValues['kind'],
  earlier: readonly ImportedValues[],
  said: readonly Said[],
): void {
  const known = indexById(earlier);
  for (const {id, values, date = null} of said) {
    if (isDeepStrictEqual(known.get(id)?.values, values)) continue;
    change.set(importedValues, {id, kind, date, values});
  }
}
