import { useCallback, useMemo, useState } from 'react';
import { troubleOf } from '../domain/forum/sending.js';
import { useIsOnline } from './useDeviceState.js';
import { useLoad } from './useLoad.js';

const settle = (promise) =>
  promise.then(
    (page) => ({ page }),
    (error) => ({ trouble: troubleOf(error) }),
  );

/**
 * Pages from the forum. `fetchPage(cursor)` must be memoised. The first page is asked for at once,
 * on `refresh`, and when the connection returns. `pages` is empty until it comes.
 */
export function useForumPages(fetchPage) {
  const isOnline = useIsOnline();
  const {
    value: first,
    isLoading,
    retry,
  } = useLoad(
    useCallback(async () => (isOnline ? settle(fetchPage()) : {}), [fetchPage, isOnline]),
  );
  const [later, setLater] = useState({ pages: [] });
  const more = first && later.first === first ? later : undefined;

  return {
    pages: useMemo(() => (first?.page ? [first.page, ...(more?.pages ?? [])] : []), [first, more]),
    isLoading: isLoading && isOnline,
    trouble: isOnline ? first?.trouble : 'offline',
    moreTrouble: more?.trouble,
    refresh: retry,
    async loadMore(cursor) {
      const { page, trouble } = await settle(fetchPage(cursor));
      setLater({ first, trouble, pages: [...(more?.pages ?? []), ...(page ? [page] : [])] });
    },
  };
}
