import { useAccount } from './useAccount';
import { useAction } from './useAction';

/** Returns the state and handler for pull to refresh and Retry. `refetchExtra` runs beside the sync. */
export function useRefresh(refetchExtra) {
  const { sync } = useAccount();
  const { runAction, isPending } = useAction(() => Promise.all([sync.syncOnRequest(), refetchExtra?.()]));
  return { refreshData: runAction, isRefreshing: isPending };
}
