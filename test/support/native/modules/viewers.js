import { createCodedError } from '../nativeObjects.js';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** expo-sharing and expo-intent-launcher. `openedFiles` has what the share sheet and the viewer app could read. */
export function createViewerStub({ platform, fileSystem }) {
  function openFile(target, uri, mimeType) {
    const fileName = decodeURIComponent(uri.split('/').pop());
    stub.openedFiles.push({ target, fileName, mimeType, sizeBytes: fileSystem.readFile(uri).length });
  }

  const ExpoSharing = { shareAsync: async (uri, { mimeType }) => openFile('shareSheet', uri, mimeType) };

  const ExpoIntentLauncher = {
    async startActivity(action, { data, type, flags }) {
      if (stub.intentErrorCode) throw createCodedError(stub.intentErrorCode);
      const isReadable = data.startsWith('content:') && flags & FLAG_GRANT_READ_URI_PERMISSION;
      if (action === 'android.intent.action.VIEW' && isReadable) openFile('viewer', data, type);
    },
  };

  const createModules = () => ({
    expoModules: { ExpoSharing, ...(platform === 'android' && { ExpoIntentLauncher }) },
  });
  const stub = { openedFiles: [], intentErrorCode: null, createModules };
  return stub;
}
