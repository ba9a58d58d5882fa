import { useQuery } from '@tanstack/react-query';
import { ONLINE_QUERY_KEY } from '@/services/ResourceCache';
import { useAccount } from './useAccount';

/** Returns record `id` from the pages of `resourceName` that a mounted list has loaded. */
export function findPagedRecord(cache, resourceName, id) {
  return cache.queryClient
    .getQueriesData({
      queryKey: [ONLINE_QUERY_KEY, resourceName, 'pages'],
      predicate: (pagedQuery) => pagedQuery.getObserversCount() > 0,
    })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((record) => record.id === id);
}

/**
 * Returns the query of record `id` in `resourceName`. It needs no request when `offlineRecord` is given or a
 * loaded page has the record.
 */
export function useRecordQuery(resourceName, id, offlineRecord) {
  const { api, cache } = useAccount();
  const query = useQuery(
    {
      queryKey: [ONLINE_QUERY_KEY, resourceName, 'record', id],
      queryFn: () => api.sendRequest(`/${resourceName}/${encodeURIComponent(id)}`),
      enabled: !offlineRecord,
      gcTime: 0,
      initialData: () => findPagedRecord(cache, resourceName, id) ?? offlineRecord,
      // A record that leaves the synced data may have been deleted, so it is then requested at once.
      initialDataUpdatedAt: offlineRecord ? 0 : undefined,
    },
    cache.queryClient,
  );
  if (offlineRecord) return { data: offlineRecord };
  return query.error?.code === 'not_found' ? { data: null } : query;
}
