import {z} from 'zod';

/** A long file goes to the server in parts of this size, which is what its progress counts. */
export const PEOPLE_PER_CALL = 100;
export const VANS_PER_CALL = 500;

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
