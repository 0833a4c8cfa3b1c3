import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

const PAGE_SIZE = 30;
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

/**
 * Reads a keyset-paged list. `fetchPage({...params, limit, cursor})` resolves to
 * `{items, nextCursor}`; blank params are left out. The result is the infinite query with `items`
 * (the rows of all pages), `firstPage` (for fields such as counts, kept while params change) and
 * `listKey` (which changes with the params).
 */
export function usePagedQuery({ queryKey, fetchPage, params = {}, ...options }) {
  const activeParams = omitBlankParams(params);
  const query = useInfiniteQuery({
    queryKey: [...queryKey, 'pages', activeParams],
    queryFn: ({ pageParam }) => fetchPage({ limit: PAGE_SIZE, ...activeParams, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    meta: { isPersisted: !activeParams.search },
    subscribed: useIsFocused(),
    ...options,
  });
  const pages = query.isPlaceholderData ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const listKey = JSON.stringify([queryKey, activeParams]);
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
