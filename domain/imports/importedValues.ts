/*
 * An import keeps edits made by hand. It tells them from its own earlier work by remembering what
 * the last file said about each record: a value that has moved from that since was moved by a person.
 */
import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, day} from '../core/fields';
import {comparable} from './plan';

/** Its id is that of the member, van, route or shift. */
const importedValuesSchema = companyRecord.extend({
  kind: z.enum(['roster', 'vehicles', 'routes', 'schedule']),
  date: day.nullable(),
  values: z.record(z.string(), z.string()),
});
export type ImportedValues = z.infer<typeof importedValuesSchema>;
export const importedValues = defineCollection({
  name: 'importedValues',
  schema: importedValuesSchema,
});

export type Remembered = ImportedValues['values'];

export const replaceEditsSchema = z.boolean().default(false);

interface Merge<Values, Field> {
  merged: Values;
  kept: Field[];
  remember: Remembered;
}

/** Takes the values that a file offers, except over edits. A null offers nothing. */
export function mergeKeepingEdits<Values, Field extends keyof Values & string>(
  stored: Values,
  offered: {[Each in Field]: Values[Each] | null},
  last: Remembered,
  replaceEdits: boolean,
): Merge<Values, Field> {
  const result: Merge<Values, Field> = {merged: {...stored}, kept: [], remember: {...last}};
  for (const field of Object.keys(offered) as Field[]) {
    const value = offered[field];
    if (value === null) continue;
    const [now, wanted] = [comparable(stored[field]), comparable(value)];
    result.remember[field] = wanted;
    if (now === wanted) continue;
    if (replaceEdits || now === (last[field] ?? '')) result.merged[field] = value;
    else result.kept.push(field);
  }
  return result;
}
