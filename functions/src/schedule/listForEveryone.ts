import {chunksOf} from '../../../domain/core/lists';

/**
 * Firestore repeats a query's other filters for each value of an `in`, and takes 100 filters and
 * sort orders in all. Company, person and two dates make four to a person.
 */
const PEOPLE_PER_QUERY = 20;

export const listForEveryone = async <T>(
  memberIds: readonly string[],
  list: (some: string[]) => Promise<T[]>,
): Promise<T[]> => (await Promise.all(chunksOf(memberIds, PEOPLE_PER_QUERY).map(list))).flat();
