import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Returns the photo's `fileUri` and its actions, which resolve when they have succeeded or shown a toast. */
export function useAvatar() {
  const { store, changePhoto, removePhoto } = useAccount().avatar;
  const { toasts } = useServices();
  const { runAction, isPending } = useAction(toasts.runWithRetry);
  return {
    fileUri: useStore(store, (state) => state.fileUri),
    isUpdating: isPending,
    changePhoto: (source) => runAction(() => changePhoto(source)),
    removePhoto: () => runAction(removePhoto),
  };
}
