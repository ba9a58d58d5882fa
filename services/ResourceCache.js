import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { coalesceCalls, ignoreError } from '@/utils/concurrency';
import { MINUTE_MS } from '@/utils/domain/durations';

/** Increase this when the shape of a resource changes; stored copies of other versions are refetched. */
const CACHE_VERSION = 1;

const isList = (data) => Array.isArray(data.items);

/** The server data that is available offline. `isValid` checks a stored copy. */
const RESOURCES = {
  enrolments: { path: '/me/enrolments', isValid: isList },
  documents: { path: '/documents', isValid: isList },
  evaluations: { path: '/evaluations', isValid: isList },
  messages: { path: '/messages?limit=200', isValid: isList },
  prefs: { path: '/me/prefs', isValid: (data) => typeof data.pushReminders === 'boolean' },
  wishlist: { path: '/wishlist', isValid: isList },
  participant: { path: '/me', isValid: (data) => typeof data.fullName === 'string' },
};

export const RESOURCE_NAMES = Object.keys(RESOURCES);

/** The first element of the key of every query that is not available offline. */
export const ONLINE_QUERY_KEY = 'online';

// The default sharing compares by index, so one inserted item would make every row after it re-render.
function shareUnchangedItems(previousData, data) {
  if (!previousData?.items) return replaceEqualDeep(previousData, data);
  const getItemKey = (item) => item.id ?? item.courseId;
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

/** Holds RESOURCES in a QueryClient of their own, and mirrors every change to `storage`. */
export function createResourceCache({ api, storage, toasts }) {
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
  queryClient.setQueryDefaults([ONLINE_QUERY_KEY], { staleTime: MINUTE_MS, gcTime: 5 * MINUTE_MS });
  const getQueryOptions = (name) => ({
    queryKey: [name],
    queryFn: () => requestResource(name),
    retryOnMount: false,
    structuralSharing: shareUnchangedItems,
  });
  const getResource = (name) => queryClient.getQueryData([name]);
  const storedDataByName = {};
  const updateCountsByName = {};
  const fetchersByName = {};
  let hasReportedStorageError = false;

  async function requestResource(name) {
    const updateCount = updateCountsByName[name];
    const data = await api.sendRequest(RESOURCES[name].path);
    // A response may predate an update that was applied while it was on its way.
    return updateCountsByName[name] === updateCount ? data : requestResource(name);
  }

  const storeChangedResources = coalesceCalls(async () => {
    const changedNames = RESOURCE_NAMES.filter((name) => getResource(name) !== storedDataByName[name]);
    try {
      await Promise.all(
        changedNames.map(async (name) => {
          const data = getResource(name);
          await storage.writeValue(`cache/${name}`, { version: CACHE_VERSION, data });
          storedDataByName[name] = data;
        }),
      );
    } catch (error) {
      if (!hasReportedStorageError) toasts.showError(error);
      hasReportedStorageError = true;
    }
  });

  async function restoreResource(name) {
    const { version, data } = (await storage.readValue(`cache/${name}`).catch(ignoreError)) ?? {};
    if (version !== CACHE_VERSION || !data || !RESOURCES[name].isValid(data)) return;
    storedDataByName[name] = queryClient.setQueryData([name], data);
  }

  function subscribeToResource(name, listener) {
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type === 'success' && query.queryKey[0] === name) listener();
    });
  }

  return {
    queryClient,
    getQueryOptions,
    getResource,
    storeChangedResources,
    restoreState: () => Promise.all(RESOURCE_NAMES.map(restoreResource)),
    /** Resolves with data requested after this call, because a request in progress may miss a change. */
    fetchResource(name) {
      fetchersByName[name] ??= coalesceCalls(() =>
        queryClient.fetchQuery({ ...getQueryOptions(name), staleTime: 0 }),
      );
      return fetchersByName[name]();
    },
    subscribeToResource,
    startService: () => RESOURCE_NAMES.map((name) => subscribeToResource(name, storeChangedResources)),
    /** Refetches the online queries whose key continues with `keySuffix`, now or when they are next shown. */
    refetchOnlineQueries: (...keySuffix) =>
      queryClient.invalidateQueries({ queryKey: [ONLINE_QUERY_KEY, ...keySuffix] }),
    ensureResource: (name) => queryClient.ensureQueryData(getQueryOptions(name)),
    discardResources: () => queryClient.clear(),

    /** Applies a change that the server has confirmed. `update` is the new data or a function of the old. */
    updateResource(name, update) {
      queryClient.setQueryData(
        [name],
        typeof update === 'function' ? (data) => data && update(data) : update,
      );
      updateCountsByName[name] = (updateCountsByName[name] ?? 0) + 1;
    },
  };
}
