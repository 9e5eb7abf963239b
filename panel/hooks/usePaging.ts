import {useState} from 'react';

export interface PagingOptions {
  pageSize?: number;
  /** Names the search, filter and order. Paging starts again when it changes. */
  view?: string;
  /** For rows that the server has more of. Turning past the last page calls it. */
  loadMore?: () => void;
}

export interface Paging<Row> {
  shown: readonly Row[];
  /** How many rows come before those shown. */
  skipped: number;
  total: string;
  hasNext: boolean;
  turn(pages: 1 | -1): void;
}

export function usePaging<Row>(
  rows: readonly Row[],
  {pageSize = 50, view, loadMore}: PagingOptions,
): Paging<Row> {
  const [wanted, setWanted] = useState({view, page: 0});
  if (wanted.view !== view) setWanted({view, page: 0});
  const lastPage = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const page = Math.min(wanted.page, lastPage);
  const skipped = page * pageSize;
  return {
    skipped,
    shown: rows.slice(skipped, skipped + pageSize),
    total: `${rows.length}${loadMore ? '+' : ''}`,
    hasNext: page < lastPage || loadMore !== undefined,
    turn(pages) {
      if (page + pages > lastPage) loadMore?.();
      setWanted({view, page: page + pages});
    },
  };
}
