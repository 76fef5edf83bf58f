import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

function getNextPageNumber({ page, size, total }) {
  return page * size < total ? page + 1 : undefined;
}

// A write between two requests shifts later pages, which can then repeat an item.
function mergePageItems(pages = []) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** An infinite query over `fetchPage(page)`, with the loaded `items` and the `total`. */
export default function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 1,
    getNextPageParam: getNextPageNumber,
    placeholderData: keepPreviousData,
    ...options,
  });
  const items = useMemo(() => mergePageItems(query.data?.pages), [query.data]);
  return { ...query, items, total: query.data?.pages[0].total };
}
