import { coalesceCalls, ignoreError } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { MAX_AVATAR_BYTES, MAX_AVATAR_SIDE_PIXELS } from '@/utils/domain/limits';
import { RefusalError } from '@/utils/errors';
import { createFileCache } from './FileCache';

// Android's picker cannot convert the camera's own HEIF photos as iOS's does, so they are converted here.
const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
const JPEG_QUALITIES = [0.85, 0.6, 0.35];

/** Changes the profile photo and keeps a copy on the device, at `fileUri`, so that it shows offline. */
export function createAvatarService({ api, apiUrl, cache, device, signal, toasts }) {
  const { files, photos } = device;
  const fileCache = createFileCache({ api, apiUrl, device }, 'avatar');
  const store = createStore({ avatarKey: undefined, fileUri: null });

  const syncAvatar = coalesceCalls(async () => {
    const participant = cache.getResource('participant');
    const avatarKey = participant?.avatarUrl?.split('/').pop() ?? null;
    if (!participant || avatarKey === store.getState().avatarKey) return;

    store.setState({ avatarKey: undefined, fileUri: null });
    const storedKeys = Object.keys(await fileCache.listPathsByKey());
    if (avatarKey && !storedKeys.includes(avatarKey)) {
      await fileCache.downloadFile({
        key: avatarKey,
        fileName: 'photo.jpg',
        urlPath: participant.avatarUrl,
        signal,
      });
    }
    store.setState({
      avatarKey,
      fileUri: avatarKey && (await files.getFileUri((await fileCache.listPathsByKey())[avatarKey])),
    });
    for (const storedKey of storedKeys) if (storedKey !== avatarKey) await fileCache.deleteFile(storedKey);
  });
  // The initials stay until the next sync repeats a failed download.
  const refreshAvatar = () => syncAvatar().catch(ignoreError);

  async function sendAvatarRequest(options) {
    cache.updateResource('participant', await api.sendRequest('/me/avatar', options));
    await syncAvatar().catch((error) =>
      toasts.showError(error, refreshAvatar, 'Your photo is saved but could not be shown.'),
    );
  }

  async function uploadPhoto({ uri, mimeType }, temporaryUris) {
    if (mimeType && !ACCEPTED_MIME_TYPES.includes(mimeType)) throw new RefusalError('unsupported_media_type');
    for (const quality of JPEG_QUALITIES) {
      const jpegUri = await photos
        .saveAsJpeg(uri, { maxSidePixels: MAX_AVATAR_SIDE_PIXELS, quality })
        .catch(() => {
          throw new RefusalError('unsupported_media_type');
        });
      temporaryUris.push(jpegUri);
      const file = await files.openTemporaryFile(jpegUri);
      if (file.size > MAX_AVATAR_BYTES) continue;
      const formData = new FormData();
      formData.append('avatar', file);
      return sendAvatarRequest({ method: 'PUT', formData });
    }
    throw new RefusalError('payload_too_large');
  }

  /** Lets the participant take or choose a photo, as `source` ('camera' or 'gallery') says, and uploads it. */
  async function changePhoto(source) {
    if (source === 'camera' && !(await photos.requestCameraPermission())) {
      return toasts.showPermissionDenial('Camera');
    }
    const photo = await photos.pickPhoto(source);
    if (!photo) return;
    const temporaryUris = [photo.uri];
    try {
      await uploadPhoto(photo, temporaryUris);
    } finally {
      await Promise.allSettled(temporaryUris.map(files.deleteTemporaryFile));
    }
  }

  function startService() {
    refreshAvatar();
    return [cache.subscribeToResource('participant', refreshAvatar)];
  }

  return { store, startService, changePhoto, removePhoto: () => sendAvatarRequest({ method: 'DELETE' }) };
}
