import { randomUUID } from 'node:crypto';
import { createCodedError, createPermission, SharedObject } from '../nativeObjects.js';

/**
 * expo-image-picker and expo-image-manipulator. An image file holds `{ format, width, height }` as JSON, and the
 * user picks `image`, or cancels when that is null.
 */
export function createPhotoStub({ platform, fileSystem }) {
  const cameraPermission = createPermission();
  let pendingResult = null;

  function writeImage(image) {
    const uri = `${fileSystem.cacheDirectory}${randomUUID()}.${image.format}`;
    fileSystem.writeFile(uri, Buffer.from(JSON.stringify(image)));
    return { uri, mimeType: `image/${image.format}` };
  }

  async function launchPicker() {
    const result = { canceled: !stub.image, assets: stub.image && [writeImage(stub.image)] };
    if (!stub.destroysActivity) return result;
    pendingResult = result;
    return new Promise(() => {});
  }

  async function getPendingResultAsync() {
    const result = pendingResult;
    pendingResult = null;
    return result;
  }

  const ExponentImagePicker = {
    requestCameraPermissionsAsync: cameraPermission.requestPermission,
    launchImageLibraryAsync: launchPicker,
    async launchCameraAsync() {
      if (cameraPermission.status !== 'granted') throw createCodedError('ERR_MISSING_CAMERA_PERMISSION');
      return launchPicker();
    },
    ...(platform === 'android' && { getPendingResultAsync }),
  };

  class Image extends SharedObject {
    async saveAsync({ format }) {
      return writeImage({ format, width: this.width, height: this.height });
    }
  }

  class Context extends SharedObject {
    #size;

    constructor({ width, height }) {
      super();
      this.#size = { width, height };
    }

    resize({ width, height }) {
      const scale = width ? width / this.#size.width : height / this.#size.height;
      this.#size = {
        width: Math.round(this.#size.width * scale),
        height: Math.round(this.#size.height * scale),
      };
      return this;
    }

    async renderAsync() {
      return Object.assign(new Image(), this.#size);
    }
  }

  const ExpoImageManipulator = {
    Context,
    Image,
    manipulate: (uri) => new Context(JSON.parse(fileSystem.readFile(uri))),
  };

  const stub = {
    cameraPermission,
    image: { format: 'jpeg', width: 3000, height: 4000 },
    destroysActivity: false,
    createModules: () => ({ expoModules: { ExponentImagePicker, ExpoImageManipulator } }),
  };
  return stub;
}
