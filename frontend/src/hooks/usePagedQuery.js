import { useIsFocused } from '@react-navigation/native';
import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isLongList, listItems, truncatePages } from '../utils/pagedData';

function truncateCachedList(queryClient, queryHash) {
  const query = queryClient.getQueryCache().get(queryHash);
  if (!isLongList(query?.state.data)) return;

  const { data, dataUpdatedAt } = query.state;
  queryClient.setQueryData(query.queryKey, truncatePages(data), { updatedAt: dataUpdatedAt });
  // Setting data marks it as current, but a covered list has missed its refetches.
  query.invalidate();
}

/**
 * A query over an `{ items, nextCursor }` endpoint. Its `data` is the items of all loaded pages.
 * A long list is not refetched while another screen covers it, and is truncated when it closes.
 *
 * @param {(cursor: string | null) => Promise<{ items: unknown[], nextCursor: string | null }>} options.fetchPage
 */
export function usePagedQuery({ queryKey, fetchPage, ...options }) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryHash = hashKey(queryKey);

  const query = useInfiniteQuery({
    queryKey,
    queryFn({ pageParam, signal }) {
      // Unless `signal` is read, a cancelled refetch goes on to request all of its remaining pages.
      if (signal.aborted) throw new Error(`The query ${queryHash} was cancelled`);
      return fetchPage(pageParam);
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
    subscribed: isFocused || !isLongList(queryClient.getQueryData(queryKey)),
    ...options,
  });
  useEffect(() => () => truncateCachedList(queryClient, queryHash), [queryClient, queryHash]);

  return query;
}

/** The items of every cached list whose key starts with `queryKey`, those of the newest list first. */
export function listCachedItems(queryClient, queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => listItems(query.state.data));
}
