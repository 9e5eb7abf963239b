import {act, renderHook} from '@testing-library/react-native';
import {usePaging} from '../../panel/hooks/usePaging';

const paged = initialProps =>
  renderHook(({rows, ...options}) => usePaging([...rows], {pageSize: 2, ...options}), {
    initialProps,
  });

test('a table keeps its page as rows change, and starts again for another search', async () => {
  const {result, rerender} = await paged({rows: 'abcde', view: 'all'});
  await act(() => result.current.turn(1));
  await rerender({rows: 'abcd', view: 'all'});
  expect(result.current).toMatchObject({shown: ['c', 'd'], total: '4', hasNext: false});

  await rerender({rows: 'bcd', view: 'some'});
  expect(result.current.shown).toEqual(['b', 'c']);
});

test('turning past the rows in hand asks for more, and shows them when they come', async () => {
  const loadMore = jest.fn();
  const {result, rerender} = await paged({rows: 'ab', loadMore});
  expect(result.current).toMatchObject({total: '2+', hasNext: true});

  await act(() => result.current.turn(1));
  expect(loadMore).toHaveBeenCalledTimes(1);
  expect(result.current.shown).toEqual(['a', 'b']);
  await rerender({rows: 'abc'});
  expect(result.current).toMatchObject({shown: ['c'], total: '3', hasNext: false});
});
