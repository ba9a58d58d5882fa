import { useSyncExternalStore } from 'react';

/** Returns `selectValue(state)` of `store`, and re-renders only when that value changes. */
export function useStore(store, selectValue = (state) => state) {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
