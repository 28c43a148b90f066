import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = (data) => data.pages.flatMap((page) => page.items);

/**
 * A query over an `{ items, nextCursor }` endpoint. Its `data` is the items of all loaded pages.
 *
 * @param {(cursor: string | null) => Promise<{ items: unknown[], nextCursor: string | null }>} options.fetchPage
 */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });
}
