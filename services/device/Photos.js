import { ImageManipulator } from 'expo-image-manipulator';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  cameraType: CameraType.front,
  // Makes an iPhone deliver its HEIC photos as JPEG.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const Photos = {
  // The system's gallery picker needs no permission.
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  /** Resolves with `{ uri, mimeType }` from `source` ('camera' or 'gallery'), or null when the user cancels. */
  async pickPhoto(source) {
    const result = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(PICKER_OPTIONS);
    return result.canceled ? null : result.assets[0];
  },

  /** Resolves, once, with the photo of a picker behind which Android destroyed the app's activity, or null. */
  getPendingPhoto: async () => (await getPendingResultAsync())?.assets?.[0] ?? null,

  /** Saves `uri` in `format` ('jpeg' or 'png') and `quality` (0 to 1), and resolves with the new file's URI. */
  async savePhoto(uri, { format, maxSidePixels, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // The decoded image is upright, whereas the picker can report its dimensions before rotation.
    const original = await context.renderAsync();
    const longSide = original.width >= original.height ? 'width' : 'height';
    const resized = await context
      .resize({ [longSide]: Math.min(original[longSide], maxSidePixels) })
      .renderAsync();
    try {
      return (await resized.saveAsync({ format, compress: quality })).uri;
    } finally {
      for (const nativeObject of [original, resized, context]) nativeObject.release();
    }
  },
};
