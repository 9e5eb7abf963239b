import {z} from 'zod';
import {chunksOf, groupBy} from '../core/lists';

/** A long file goes to the server in parts of this size, which is what its progress counts. */
export const PEOPLE_PER_CALL = 100;
export const VANS_PER_CALL = 1500;

/** In the order of their ids, which lets the server look each part's people up as one range. */
export function partsByPerson<Row extends {transporterId: string}>(rows: readonly Row[]): Row[][] {
  const byPerson = groupBy(rows, row => row.transporterId);
  return chunksOf([...byPerson.keys()].sort(), PEOPLE_PER_CALL).map(ids =>
    ids.flatMap(id => byPerson.get(id) ?? []),
  );
}

/** The rows of one call. Plans rely on no two sharing a key, as the readers see to. */
export const distinctRows = <Row extends z.ZodType>(
  row: Row,
  max: number,
  keys: ((row: z.output<Row>) => string | null)[],
): z.ZodArray<Row> =>
  z
    .array(row)
    .max(max)
    .refine(rows =>
      keys.every(keyOf => {
        const used = rows.flatMap(each => keyOf(each) ?? []);
        return new Set(used).size === used.length;
      }),
    );
