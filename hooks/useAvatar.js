import { useAccount } from './useAccount';
import { useStore } from './useStore';

/** Returns the photo's `fileUri` and its actions, which resolve when they have succeeded or shown a toast. */
export function useAvatar() {
  const { store, changePhoto, removePhoto } = useAccount().avatar;
  const { fileUri, isUpdating } = useStore(store);
  return { fileUri, isUpdating, changePhoto, removePhoto };
}
