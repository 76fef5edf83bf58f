import { hashKey, keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

function getNextPageNumber({ page, size, total }) {
  return page * size < total ? page + 1 : undefined;
}

// A write between two requests shifts later pages, which can then repeat an item.
function mergePageItems(pages = []) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

function hasLaterPages(query) {
  return query?.state.data?.pages.length > 1;
}

/**
 * An infinite query over `fetchPage(page)`, with the loaded `items` and the `total`. A refetch
 * requests every loaded page in turn, so a scrolled list is not refetched on focus, and
 * `dropLaterPages` runs when the list is left.
 */
export default function usePagedQuery({ fetchPage, ...options }) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: getNextPageNumber,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: (cachedQuery) => !hasLaterPages(cachedQuery),
    ...options,
  });

  const queryHash = hashKey(options.queryKey);
  const dropLaterPages = useCallback(() => {
    const cachedQuery = queryClient.getQueryCache().get(queryHash);
    if (!hasLaterPages(cachedQuery)) return;
    const { data, dataUpdatedAt } = cachedQuery.state;
    const firstPageData = { pages: data.pages.slice(0, 1), pageParams: [1] };
    queryClient.setQueryData(cachedQuery.queryKey, firstPageData, { updatedAt: dataUpdatedAt });
  }, [queryClient, queryHash]);
  useEffect(() => dropLaterPages, [dropLaterPages]);

  const items = useMemo(() => mergePageItems(query.data?.pages), [query.data]);
  const hasNextPageFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  return { ...query, items, total: query.data?.pages[0].total, hasNextPageFailed, dropLaterPages };
}
