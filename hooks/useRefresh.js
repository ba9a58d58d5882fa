import { useAccount } from './useAccount';
import { useAction } from './useAction';

/** Returns the state and handler for pull to refresh gestures. */
export function useRefresh() {
  const { runAction, isPending } = useAction(useAccount().sync.syncOnRequest);
  return { refreshData: runAction, isRefreshing: isPending };
}
