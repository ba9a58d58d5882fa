import { QueryClient } from '@tanstack/react-query';
import { coalesceCalls, ignoreError } from '@/utils/concurrency';

/** Increase this when the shape of a resource changes; stored copies of other versions are refetched. */
const CACHE_VERSION = 1;

const isList = (data) => Array.isArray(data.items);

/** The server data that is available offline. `isValid` checks a stored copy. */
const RESOURCES = {
  enrolments: { path: '/me/enrolments', isValid: isList },
  documents: { path: '/documents', isValid: isList },
  evaluations: { path: '/evaluations', isValid: isList },
  participant: { path: '/me', isValid: (data) => typeof data.fullName === 'string' },
};

export const RESOURCE_NAMES = Object.keys(RESOURCES);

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
export function createResourceCache({ api, storage, toasts, signal }) {
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
  const getQueryOptions = (name) => ({
    queryKey: [name],
    queryFn: () => requestResource(name),
    retryOnMount: false,
  });
  const getResource = (name) => queryClient.getQueryData([name]);
  const storedDataByName = {};
  const updateCountsByName = {};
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

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.action?.type === 'success') storeChangedResources();
  });
  signal.addEventListener('abort', unsubscribe);

  return {
    queryClient,
    getQueryOptions,
    getResource,
    storeChangedResources,
    restoreState: () => Promise.all(RESOURCE_NAMES.map(restoreResource)),
    fetchResource: (name) => queryClient.fetchQuery({ ...getQueryOptions(name), staleTime: 0 }),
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
