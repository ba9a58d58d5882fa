import { useNavigation } from '@react-navigation/native';
import { findCurrentFile, getDocumentId } from '@/utils/documentFiles';
import { isCertificate } from '@/utils/domain/documents';
import { getErrorKey, isRejection } from '@/utils/errors';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useStore } from './useStore';

const sumSizes = (files) => files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);

/** Returns the query whose data is the array of documents that satisfy `predicate`. */
export function useDocuments(predicate) {
  return useResource('documents', ({ items }) => items.filter(predicate));
}

/** Returns the size of the documents on the device, previous versions included, and of the removable part. */
export function useStoredSizes() {
  const { store, removeDownloads } = useAccount().documents;
  const { toasts } = useServices();
  const { storedFiles } = useStore(store);
  const materials = useDocuments((document) => !isCertificate(document)).data ?? [];
  const materialIds = new Set(materials.map(({ id }) => id));
  return {
    totalBytes: sumSizes(storedFiles),
    materialBytes: sumSizes(storedFiles.filter((file) => materialIds.has(getDocumentId(file)))),
    removeMaterials: () => removeDownloads(materials).catch(toasts.showError),
  };
}

/** Returns the download state of `documents` as a whole, with the actions on all of them. */
export function useDownloads(documents) {
  const { store, transferStore, queueDownloads, cancelDownloads } = useAccount().documents;
  const listActiveDocuments = (transfers) =>
    documents.filter(({ id }) => transfers[id] && transfers[id].status !== 'failed');
  return {
    areAllAvailable: useStore(store, ({ storedFiles }) =>
      documents.every((document) => findCurrentFile(storedFiles, document)),
    ),
    isDownloading: useStore(transferStore, (transfers) => listActiveDocuments(transfers).length > 0),
    downloadAll: () => queueDownloads(documents),
    cancelAll: () => cancelDownloads(listActiveDocuments(transferStore.getState())),
  };
}

/**
 * Returns the `status` of `document` ('available', 'queued', 'downloading', 'failed' or 'remote') and its
 * actions, which download it first when necessary.
 */
export function useDocument(document) {
  const { documents } = useAccount();
  const { device, toasts } = useServices();
  const navigation = useNavigation();
  const isAvailable = useStore(documents.store, ({ storedFiles }) =>
    Boolean(findCurrentFile(storedFiles, document)),
  );
  const transfer = useStore(documents.transferStore, (transfers) => transfers[document.id]);

  const { runAction: presentDocument } = useAction(async (presentFile) => {
    try {
      const { path, mimeType, isOutdated } = await documents.obtainFile(document.id);
      if (!navigation.isFocused()) return;
      if (isOutdated) {
        toasts.showToast({ messageKey: 'documents.outdated', tone: 'warning' });
      }
      await presentFile(path, mimeType);
    } catch (error) {
      toasts.showError(error, undefined, isRejection(error) ? getErrorKey(error) : 'documents.openFailed');
    }
  });

  const canShow =
    device.FileView &&
    isCertificate(document) &&
    /^(application\/pdf|image\/(png|jpeg))$/.test(document.mimeType);
  const showCertificate = () => navigation.navigate('Certificate', { documentId: document.id });

  return {
    status: isAvailable ? 'available' : (transfer?.status ?? 'remote'),
    downloadFraction: transfer?.fraction,
    openDocument: () => presentDocument(device.files.viewFile),
    shareDocument: () => presentDocument(device.files.shareFile),
    /** Undefined unless the app itself can show the document. */
    showDocument: canShow ? () => presentDocument(showCertificate) : undefined,
    downloadDocument: () => documents.downloadDocument(document),
    cancelDownload: () => documents.cancelDownloads([document]),
  };
}
