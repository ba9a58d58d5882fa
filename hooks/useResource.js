import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { applyPendingChanges } from '@/services/PendingChanges';
import { useAccount } from './useAccount';
import { useStore } from './useStore';

const selectAll = (data) => data;

/** Returns the query of the offline resource `name`: its data with the pending changes, passed through `select`. */
export function useResource(name, select = selectAll, queryOptions) {
  const { cache, pendingChanges } = useAccount();
  const changes = useStore(pendingChanges.store, (state) => state[name]);
  const selectData = useCallback((data) => select(applyPendingChanges(data, changes)), [select, changes]);
  return useQuery({ ...cache.getQueryOptions(name), ...queryOptions, select: selectData }, cache.queryClient);
}
