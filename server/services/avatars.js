import sharp from 'sharp';
import { MAX_AVATAR_SIDE_PIXELS } from '../../utils/domain/limits.js';
import { ApiError, requireRecord } from '../errors.js';
import { lockAvatarKey, updateAvatarKey } from '../queries/avatars.js';
import { findParticipant } from '../queries/participants.js';
import { createWorkQueue } from '../workQueue.js';

const MAX_MEGAPIXELS = 25;
const MAX_SMALL_PIXEL_COUNT = 2e6;

// An interlaced PNG is decoded whole, which takes up to 200 MB, and the cache would keep it.
const runLargeConversion = createWorkQueue({ name: 'large photo', concurrency: 1, maxPendingCount: 10 });
sharp.cache(false);
// The app scales a photo down before it uploads it. Those take milliseconds and do not wait behind large ones.
const runSmallConversion = createWorkQueue({ name: 'photo', concurrency: 1, maxPendingCount: 100 });

// Uploads reach no decoder except those of JPEG and PNG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });

function rejectUndecodableImage() {
  throw new ApiError('unsupported_media_type', { message: 'avatar must be a complete JPEG or PNG image' });
}

/** Converts `uploadedBytes` to an upright JPEG within MAX_AVATAR_SIDE_PIXELS that has no metadata. */
export async function normaliseAvatar(uploadedBytes, signal) {
  const image = sharp(uploadedBytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectUndecodableImage);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError('payload_too_large', {
      message: `avatar must not exceed ${MAX_MEGAPIXELS} megapixels`,
    });
  }
  const conversion = image
    .autoOrient()
    .resize(MAX_AVATAR_SIDE_PIXELS, MAX_AVATAR_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg();
  const runQueued = width * height > MAX_SMALL_PIXEL_COUNT ? runLargeConversion : runSmallConversion;
  return runQueued(() => conversion.toBuffer().catch(rejectUndecodableImage), signal);
}

/** Stores `jpegBytes` as the avatar, or removes the avatar when it is null. Returns the participant. */
export function replaceAvatar(storage, participantId, jpegBytes) {
  return storage.runTransaction(async (transaction, files) => {
    const previousKey = await lockAvatarKey(transaction, participantId);
    if (previousKey) await files.releaseFile(previousKey);
    const avatarKey = jpegBytes && (await files.addFile(jpegBytes));
    await updateAvatarKey(transaction, participantId, avatarKey);
    return requireRecord(await findParticipant(transaction, participantId));
  });
}
