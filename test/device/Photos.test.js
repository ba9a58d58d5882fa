import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Photos } from '@/services/device/Photos';

jest.mock('expo-image-picker', () =>
  require('../support/app/mockExports').mockExports(jest.requireActual('expo-image-picker'), [
    'launchCameraAsync',
    'launchImageLibraryAsync',
  ]),
);
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

test('the gallery is asked for a compatible image, and a cancelled camera gives null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect([await Photos.pickPhoto('gallery'), await Photos.pickPhoto('camera')]).toEqual([
    { uri: 'file:///a.jpg' },
    null,
  ]);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'compatible',
  });
});

test.each([
  [3000, 4000, { height: 1024 }],
  [600, 400, { width: 600 }],
])('an image of %i × %i is resized to %j and released', async (width, height, expectedSize) => {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///b.jpg' })),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  expect(await Photos.saveAsJpeg('file:///a.jpg', { maxSidePixels: 1024, quality: 0.6 })).toBe(
    'file:///b.jpg',
  );
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6 });
  expect(context.release).toHaveBeenCalled();
});
