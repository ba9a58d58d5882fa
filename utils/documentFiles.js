// `storedFiles` is an array of `{ key, path, sizeBytes }`. A key names one version of one document.

export const getFileKey = ({ id, storageKey }) => `${id}_${storageKey}`;

export const getDocumentId = (storedFile) => storedFile.key.split('_')[0];

export function findCurrentFile(storedFiles, document) {
  return storedFiles.find(({ key }) => key === getFileKey(document));
}

/** Returns the file of `document` or, while its replacement is missing, of its previous version. */
export function findAnyFile(storedFiles, document) {
  return (
    findCurrentFile(storedFiles, document) ?? storedFiles.find((file) => getDocumentId(file) === document.id)
  );
}
