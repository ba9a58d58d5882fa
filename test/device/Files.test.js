import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { Files } from '@/services/device/Files';

// The library's own classes run here, on the in-memory native module that it ships for Jest.
jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_PATH = ['documents', 'key', 'Kursbevis – Åse & co.pdf'];
const MIME_TYPE = 'application/pdf';

async function storeFile(options = { onProgress: jest.fn() }) {
  const downloadSpy = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (url, file, { onProgress }) => {
      file.write('12345');
      onProgress({ bytesWritten: 5, totalBytes: 5 });
      return file;
    });
  const size = await Files.downloadFile('http://127.0.0.1/file', ['incoming', '1', 'file'], options);
  await Files.moveFile(['incoming', '1', 'file'], FILE_PATH);
  return { size, downloadOptions: downloadSpy.mock.lastCall[2] };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('a download passes its headers and signal, and can be moved, listed and deleted', async () => {
  const options = {
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  const { size, downloadOptions } = await storeFile(options);
  expect(downloadOptions).toMatchObject({
    headers: options.headers,
    signal: options.signal,
    idempotent: true,
  });
  expect([size, options.onProgress.mock.lastCall]).toEqual([5, [5]]);
  expect([await Files.listFiles(['incoming']), await Files.listFiles(['documents'])]).toEqual([
    [],
    [FILE_PATH.slice(1)],
  ]);

  await Files.deleteDirectory(['documents']);
  await Files.deleteDirectory(['documents']);
  expect(await Files.listFiles(['documents'])).toEqual([]);
});

test('a file still opens after the cache is emptied and an update moves the document directory', async () => {
  await storeFile();
  Paths.cache.list().forEach((entry) => entry.delete());
  const movedDirectory = new Directory(Paths.document.parentDirectory, 'moved');
  movedDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'documents').move(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  await Files.shareFile(FILE_PATH, MIME_TYPE);
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('12345');
});

test('a PDF opens in a viewer on Android and in the share sheet on iOS', async () => {
  await Files.viewFile(FILE_PATH, MIME_TYPE);
  const { uri, contentUri } = new File(Paths.document, ...FILE_PATH);
  expect([startActivityAsync.mock.calls, shareAsync.mock.calls]).toEqual(
    Platform.select({
      android: [[['android.intent.action.VIEW', { data: contentUri, type: MIME_TYPE, flags: 1 }]], []],
      ios: [[], [[uri, { mimeType: MIME_TYPE }]]],
    }),
  );
});

test('a file without a viewer is shared instead', async () => {
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await Files.viewFile(FILE_PATH, MIME_TYPE);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a second file opened while the Android viewer is open is not shared over it', async () => {
  startActivityAsync.mockRejectedValue(Object.assign(new Error(), { code: 'E_ACTIVITY_ALREADY_STARTED' }));
  await Files.viewFile(FILE_PATH, MIME_TYPE);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }));
});

test('a temporary file is opened as a File, and is deleted only from the cache directory', async () => {
  const files = [new File(Paths.cache, 'picked.jpg'), new File(Paths.document, 'original.jpg')];
  for (const file of files) file.write('123');
  expect(await Files.openTemporaryFile(files[0].uri)).toMatchObject({ name: 'picked.jpg', size: 3 });
  for (const file of files) await Files.deleteTemporaryFile(file.uri);
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
