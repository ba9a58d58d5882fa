import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { MINUTE_MS } from '@/utils/domain/durations';

// The default sharing compares by index, so one inserted item would make every row after it re-render.
export function shareUnchangedItems(previousData, data) {
  if (!previousData?.items) return replaceEqualDeep(previousData, data);
  const getItemKey = (item) => `${item.id ?? item.courseId} ${item.runId}`;
  const previousItemsByKey = new Map(previousData.items.map((item) => [getItemKey(item), item]));
  const items = data.items.map((item) => replaceEqualDeep(previousItemsByKey.get(getItemKey(item)), item));
  const sharedData = { ...data, items };
  return replaceEqualDeep(previousData, sharedData) === previousData ? previousData : sharedData;
}

// SyncService decides when to refetch, and the outcome of a request decides whether the app is offline.
const DEFAULT_OPTIONS = {
  queries: {
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: Infinity,
    refetchOnWindowFocus: false,
  },
};

/** Queries under `onlineQueryKey` expire; the others are kept until they are replaced. */
export function createQueryClient(onlineQueryKey) {
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
  queryClient.setQueryDefaults([onlineQueryKey], {
    staleTime: MINUTE_MS,
    gcTime: 5 * MINUTE_MS,
    // By default only the fields read so far cause a render, so a dialog that opens later would get an old state.
    notifyOnChangeProps: 'all',
  });
  return queryClient;
}
