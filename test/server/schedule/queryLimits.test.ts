import {routesOf} from '../../../functions/src/schedule/crews';
import {readDays} from '../../../functions/src/schedule/personDays';

test('queries about many people stay within Firestore’s 100 filters and sort orders', async () => {
  const people = Array.from({length: 70}, (_, index) => `member${index}`);
  const queries = [];
  const read = {
    getAll: async ({name}) => (name === 'shifts' ? people.map(memberId => ({memberId})) : []),
    async list(query) {
      queries.push(query);
      return [];
    },
  };
  const date = '2031-01-10';
  await readDays(
    read,
    people.map(memberId => ({memberId, date})),
  );
  await routesOf(read, people, {start: date, end: date});

  // Each id repeats every filter and the company's. A range sorts by its field and then by name.
  const sizes = queries.map(({where}) => where[0][2].length * (where.length + 1) + 2);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(100);
  expect(new Set(queries.flatMap(({where}) => where[0][2]))).toEqual(new Set(people));
});
