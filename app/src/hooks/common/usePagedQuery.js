import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePollInterval } from '../../services/socket';

/** A list that the server pages by `next`. `data` is the `field` of every page so far, as one. */
export function usePagedQuery({ field, fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: useCallback(({ pages }) => pages.flatMap((page) => page[field]), [field]),
    refetchInterval: usePollInterval(),
    ...options,
  });
}
