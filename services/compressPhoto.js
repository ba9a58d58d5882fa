import { MAX_AVATAR_BYTES, MAX_AVATAR_SIDE_PIXELS } from '@/utils/domain/limits';
import { ValidationError } from '@/utils/errors';

const JPEG_ENCODINGS = [0.85, 0.6, 0.35].map((quality) => ({
  format: 'jpeg',
  maxSidePixels: MAX_AVATAR_SIDE_PIXELS,
  quality,
}));
// A phone turns transparent pixels black in a JPEG, so a PNG stays one and the server puts it on white.
// The last size is within MAX_AVATAR_BYTES even if it does not compress.
const PNG_ENCODINGS = [MAX_AVATAR_SIDE_PIXELS, 720, 500].map((maxSidePixels) => ({
  format: 'png',
  maxSidePixels,
  quality: 1,
}));

// Android's picker cannot convert the camera's own HEIF photos as iOS's does, so they are converted here.
const ENCODINGS_BY_MIME_TYPE = {
  'image/heic': JPEG_ENCODINGS,
  'image/heif': JPEG_ENCODINGS,
  'image/jpeg': JPEG_ENCODINGS,
  'image/png': PNG_ENCODINGS,
};

function rejectUnsupportedPhoto() {
  throw new ValidationError('unsupported_media_type');
}

/** Resolves with the URI of a temporary copy of the picked `photo` that is within the avatar limits. */
export async function compressPhoto({ files, photos }, photo) {
  const encodings = ENCODINGS_BY_MIME_TYPE[photo.mimeType ?? 'image/jpeg'] ?? rejectUnsupportedPhoto();
  for (const encoding of encodings) {
    const compressedUri = await photos.savePhoto(photo.uri, encoding).catch(rejectUnsupportedPhoto);
    if ((await files.openTemporaryFile(compressedUri)).size <= MAX_AVATAR_BYTES) return compressedUri;
    await files.deleteTemporaryFile(compressedUri);
  }
  throw new ValidationError('payload_too_large');
}
