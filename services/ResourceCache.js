import { coalesceCalls } from '@/utils/concurrency';
import { createQueryClient, shareUnchangedItems } from './createQueryClient';
import { deserialiseResource, RESOURCE_NAMES, RESOURCES, serialiseResource } from './resources';

/** The first element of the key of every query that is not available offline. */
export const ONLINE_QUERY_KEY = 'online';

/**
 * Holds RESOURCES in a QueryClient of their own, and mirrors every change to `storage`. The data of a resource
 * has an `etag` for as long as it is exactly the server's response.
 */
export function createResourceCache({ api, reportError, storage, toasts }) {
  const queryClient = createQueryClient(ONLINE_QUERY_KEY);
  const getQueryOptions = (name) => ({
    queryKey: [name],
    queryFn: () => requestResource(name),
    // Only a sync or Retry fetches. A sync would have to discard a request that a screen had started before it.
    enabled: false,
    structuralSharing: shareUnchangedItems,
  });
  const getResource = (name) => queryClient.getQueryData([name]);
  const storedDataByName = {};
  const fetchersByName = {};
  // The resources whose request in progress may predate a change.
  const supersededNames = new Set();
  let hasReportedStorageError = false;

  async function requestResource(name) {
    supersededNames.delete(name);
    const data = await api.sendRequest(RESOURCES[name].path, { includesEtag: true });
    return supersededNames.has(name) ? requestResource(name) : data;
  }

  /** Resolves with data requested after this call. */
  function fetchResource(name) {
    fetchersByName[name] ??= coalesceCalls(() => {
      supersededNames.add(name);
      // Staleness by age would depend on the phone's clock, which can be set back.
      queryClient.invalidateQueries({ queryKey: [name], refetchType: 'none' });
      return queryClient.fetchQuery(getQueryOptions(name));
    });
    return fetchersByName[name]();
  }

  /** Applies a change that the server has confirmed. `update` is the new data or a function of the old. */
  function updateResource(name, update) {
    const applyUpdate = (data) => data && { ...update(data), etag: undefined };
    queryClient.setQueryData([name], typeof update === 'function' ? applyUpdate : update);
    supersededNames.add(name);
  }

  async function storeResource(name) {
    const data = getResource(name);
    if (data === storedDataByName[name]) return;
    await storage.writeValue(`cache/${name}`, serialiseResource(name, data));
    storedDataByName[name] = data;
  }

  const storeChangedResources = coalesceCalls(async () => {
    try {
      await Promise.all(RESOURCE_NAMES.map(storeResource));
    } catch (error) {
      if (!hasReportedStorageError) toasts.showError(error);
      hasReportedStorageError = true;
    }
  });

  async function restoreResource(name) {
    const data = deserialiseResource(name, await storage.readValue(`cache/${name}`));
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
    fetchResource,
    updateResource,
    subscribeToResource,
    storeChangedResources,
    ensureResource: (name) => queryClient.ensureQueryData(getQueryOptions(name)),
    restoreState: () => Promise.all(RESOURCE_NAMES.map((name) => restoreResource(name).catch(reportError))),
    startService: () => RESOURCE_NAMES.map((name) => subscribeToResource(name, storeChangedResources)),
    /** Makes the next sync fetch every resource. The data stays until then. */
    discardEtags: () => RESOURCE_NAMES.forEach((name) => updateResource(name, (data) => data)),
    /** Refetches the online queries whose key continues with `keySuffix`, now or when they are next shown. */
    refetchOnlineQueries: (...keySuffix) =>
      queryClient.invalidateQueries({ queryKey: [ONLINE_QUERY_KEY, ...keySuffix] }),
    /** Refetches the online queries on screen that have failed or expired. */
    refetchStaleQueries: () =>
      queryClient.refetchQueries({
        queryKey: [ONLINE_QUERY_KEY],
        type: 'active',
        stale: true,
        fetchStatus: 'idle',
      }),
  };
}
