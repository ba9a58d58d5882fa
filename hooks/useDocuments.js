import { useNavigation } from '@react-navigation/native';
import { getDownloadFraction, getDownloadStatus, getFileKey } from '@/services/DocumentService';
import { CancelledError } from '@/utils/errors';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Returns the query whose data is the array of documents that satisfy `predicate`. */
export function useDocuments(predicate) {
  return useResource('documents', ({ items }) => items.filter(predicate));
}

/** Returns those of `documents` that are available offline, with the actions on several documents. */
export function useDownloads(documents) {
  const { store, downloadDocuments, removeDownloads } = useAccount().documents;
  const { toasts } = useServices();
  const pathsByKey = useStore(store, (state) => state.pathsByKey);
  return {
    availableDocuments: documents.filter((document) => pathsByKey[getFileKey(document)]),
    downloadDocuments,
    removeDownloads: (removedDocuments) => removeDownloads(removedDocuments).catch(toasts.showError),
  };
}

/** Returns the download state of `document` and its actions, which download it first when necessary. */
export function useDocument(document) {
  const { documents, sync } = useAccount();
  const { toasts } = useServices();
  const navigation = useNavigation();

  const { runAction: downloadAndPresent } = useAction(async (presentDocument) => {
    try {
      await documents.downloadDocument(document).catch((error) => {
        if (error instanceof CancelledError || !documents.hasAnyVersion(document)) throw error;
        toasts.showToast({
          message: 'This is an earlier version. Go online to get the new one.',
          tone: 'warning',
        });
      });
      if (navigation.isFocused()) await presentDocument(document);
    } catch (error) {
      toasts.showError(
        error,
        undefined,
        'Could not get this document. Check your connection and free space.',
      );
      // The document may have been replaced or withdrawn since the last sync.
      sync.fetchResources(['documents']);
    }
  });

  return {
    status: useStore(documents.store, (state) => getDownloadStatus(state, document)),
    downloadFraction: useStore(documents.store, (state) => getDownloadFraction(state, document)),
    openDocument: () => downloadAndPresent(documents.viewDocument),
    shareDocument: () => downloadAndPresent(documents.shareDocument),
    downloadDocument: () => documents.downloadDocuments([document]),
    cancelDownload: () => documents.cancelDownload(document),
  };
}
