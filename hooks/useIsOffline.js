import { useServices } from './useServices';
import { useStore } from './useStore';

export function useIsOffline() {
  return useStore(useServices().connectivity.store, (state) => state.isOffline);
}
