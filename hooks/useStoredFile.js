import { useEffect, useState } from 'react';
import { findAnyFile, getFileKey } from '@/utils/documentFiles';
import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Returns whether a version of the optional `document` is on the device, and its `fileUri` once that is known. */
export function useStoredFile(document) {
  const { device, reportError } = useServices();
  const { storedFiles } = useStore(useAccount().documents.store);
  const [fileUri, setFileUri] = useState(null);
  const file = document && findAnyFile(storedFiles, document);
  // Each sync lists the files again, so the array itself would repeat the effect.
  const joinedPath = file?.path.join('/');

  useEffect(() => {
    if (joinedPath) device.files.getFileUri(joinedPath.split('/')).then(setFileUri, reportError);
  }, [device, joinedPath, reportError]);

  return { isStored: Boolean(file), isOutdated: Boolean(file) && file.key !== getFileKey(document), fileUri };
}
