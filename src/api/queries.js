import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { keepFirstPage } from './pages';

const FIRST_PAGE_SIZE = 30;
/** The largest `limit` that the API accepts. */
export const MAX_PAGE_SIZE = 100;

/**
 * `useQuery` for a screen. It fetches only while the screen is focused, and again whenever the user
 * returns to it. Pass `meta: {isPersisted: false}` to keep a result off the phone's storage.
 */
export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

function omitBlankParams(params) {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => (value ?? '') !== ''));
}

/** Once a list has left the screen, drops its later pages, so that reopening it is one request. */
function useFirstPageRetention(queryHash) {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      const query = queryClient.getQueryCache().get(queryHash);
      const { data, dataUpdatedAt } = query?.state ?? {};
      if (data?.pages.length > 1) {
        queryClient.setQueryData(query.queryKey, keepFirstPage(data), { updatedAt: dataUpdatedAt });
      }
    },
    [queryClient, queryHash],
  );
}

/**
 * Reads a keyset-paged list. `fetchPage({...params, limit, cursor})` resolves to
 * `{items, nextCursor}`; blank params are left out. The result is the infinite query with `items`
 * (the rows of all pages), `firstPage` (for fields such as counts, kept while params change) and
 * `listKey` (which changes with the params).
 */
export function usePagedQuery({ queryKey, fetchPage, params = {}, ...options }) {
  const activeParams = omitBlankParams(params);
  const pagesKey = [...queryKey, 'pages', activeParams];
  const listKey = hashKey(pagesKey);

  function requestPage({ pageParam, signal }) {
    // Without a read of `signal`, a superseded refetch would go on through all its pages.
    signal.throwIfAborted();
    // A refetch reloads every loaded page in turn, so larger pages mean fewer round trips.
    const limit = pageParam ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE;
    return fetchPage({ limit, ...activeParams, cursor: pageParam });
  }

  const query = useInfiniteQuery({
    queryKey: pagesKey,
    queryFn: requestPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { isPersisted: !activeParams.search },
    subscribed: useIsFocused(),
    ...options,
  });
  useFirstPageRetention(listKey);
  const pages = query.isPlaceholderData ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items, firstPage: query.data?.pages[0], listKey };
}

/** Reads one record with `getRecord(id)`. Without `id`, as in a form for a new one, it is disabled. */
export function useRecordQuery({ queryKey, getRecord, id }) {
  return useScreenQuery({
    queryKey: [...queryKey, id],
    queryFn: () => getRecord(id),
    enabled: Boolean(id),
  });
}
