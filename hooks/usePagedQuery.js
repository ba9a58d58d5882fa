import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ONLINE_QUERY_KEY } from '@/services/ResourceCache';
import { useAccount } from './useAccount';

/** Reads the paged list `resourceName` with the query `parameters`. Its pages are not stored offline. */
export function usePagedQuery(resourceName, parameters, { enabled = true, ...options } = {}) {
  const { api, cache } = useAccount();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery(
    {
      queryKey: [ONLINE_QUERY_KEY, resourceName, 'pages', parameters],
      queryFn: ({ pageParam }) =>
        api.sendRequest(`/${resourceName}`, { query: { ...parameters, cursor: pageParam } }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      // A screen that stays mounted behind another refetches when it is shown again, not at every sync.
      enabled: enabled && isFocused,
      ...options,
    },
    cache.queryClient,
  );
  // A record that moves in the order between two requests can arrive on both pages.
  const items = useMemo(
    () => [
      ...new Map(query.data?.pages.flatMap((page) => page.items.map((item) => [item.id, item]))).values(),
    ],
    [query.data],
  );

  function loadNextPage() {
    // After a failure only Retry loads the page: the error footer itself makes the list reach its end again.
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return { query, items, loadNextPage };
}
