import { coalesceCalls } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { compressPhoto } from './compressPhoto';
import { createFileCache } from './FileCache';

/**
 * Changes the profile photo and keeps a copy on the device, at `fileUri`, so that it shows offline. Its actions
 * show their failures as toasts.
 */
export function createAvatarService({
  api,
  apiUrl,
  cache,
  device,
  pendingChanges,
  reportError,
  signal,
  toasts,
}) {
  const { files, lifecycle, photos } = device;
  const fileCache = createFileCache({ api, apiUrl, device, reportError }, 'avatar');
  const store = createStore({ avatarKey: undefined, fileUri: null, isUpdating: false });
  // The compressed photo that the server has yet to accept, kept for Retry.
  let unsentUri = null;

  const refreshAvatar = coalesceCalls(async () => {
    const participant = cache.getResource('participant');
    const avatarKey = participant?.avatarUrl?.split('/').pop() ?? null;
    if (!participant || avatarKey === store.getState().avatarKey) return;

    store.setState({ avatarKey: undefined, fileUri: null });
    const findFile = async () => (await fileCache.listStoredFiles()).find(({ key }) => key === avatarKey);
    if (avatarKey && !(await findFile())) {
      await fileCache.downloadFile({
        key: avatarKey,
        fileName: 'photo.jpg',
        urlPath: participant.avatarUrl,
        signal,
      });
    }
    store.setState({ avatarKey, fileUri: avatarKey && (await files.getFileUri((await findFile()).path)) });
    for (const { key } of await fileCache.listStoredFiles()) {
      if (key !== avatarKey) await fileCache.deleteFile(key);
    }
  });

  function replaceUnsentPhoto(uri) {
    if (unsentUri) files.deleteTemporaryFile(unsentUri).catch(reportError);
    unsentUri = uri;
  }

  /** Runs `update` unless another is running, and shows its failure with `onRetry`. */
  async function runUpdate(update, onRetry) {
    if (store.getState().isUpdating) return;
    store.setState({ isUpdating: true });
    [resendPhoto, removePhoto].forEach(toasts.dismissToast);
    await pendingChanges
      .runChange({ resourceName: 'participant' }, update)
      .catch((error) => toasts.showError(error, onRetry));
    store.setState({ isUpdating: false });
    if (signal.aborted) replaceUnsentPhoto(null);
  }

  async function sendAvatarRequest(options) {
    cache.updateResource('participant', await api.sendRequest('/me/avatar', options));
    replaceUnsentPhoto(null);
    await refreshAvatar().catch((error) =>
      toasts.showError(error, () => toasts.runWithRetry(refreshAvatar), 'photo.displayFailed'),
    );
  }

  async function sendUnsentPhoto() {
    if (!unsentUri) return;
    const formData = new FormData();
    formData.append('avatar', await files.openTemporaryFile(unsentUri));
    await sendAvatarRequest({ method: 'PUT', formData }).catch((error) =>
      toasts.showError(error, resendPhoto),
    );
  }

  async function uploadPhoto(photo) {
    if (!photo) return;
    await runUpdate(async () => {
      replaceUnsentPhoto(await compressPhoto(device, photo));
      await sendUnsentPhoto();
    });
    await files.deleteTemporaryFile(photo.uri);
  }

  /** Lets the participant take or choose a photo, as `source` ('camera' or 'gallery') says, and uploads it. */
  async function changePhoto(source) {
    if (source === 'camera' && !(await photos.requestCameraPermission())) {
      toasts.showPermissionDenial('permissions.cameraDenied');
    } else await uploadPhoto(await photos.pickPhoto(source));
  }

  const resendPhoto = () => runUpdate(sendUnsentPhoto);
  const removePhoto = () => runUpdate(() => sendAvatarRequest({ method: 'DELETE' }), removePhoto);
  const uploadPendingPhoto = () => photos.getPendingPhoto().then(uploadPhoto).catch(toasts.showError);

  function startService() {
    const showCurrentAvatar = () => refreshAvatar().catch(reportError);
    showCurrentAvatar();
    uploadPendingPhoto();
    return [
      cache.subscribeToResource('participant', showCurrentAvatar),
      lifecycle.subscribe((isForeground) => isForeground && uploadPendingPhoto()),
      () => replaceUnsentPhoto(null),
    ];
  }

  return {
    store,
    startService,
    refreshAvatar,
    changePhoto: (source) => changePhoto(source).catch(toasts.showError),
    removePhoto,
  };
}

/** Deletes a picked photo that Android still holds, which would otherwise be uploaded for the next participant. */
export async function discardPendingPhoto({ files, photos }) {
  const photo = await photos.getPendingPhoto();
  if (photo) await files.deleteTemporaryFile(photo.uri);
}
