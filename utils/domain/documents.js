// Leaves room for the extension within the 255 bytes that file systems allow, at 4 bytes a character.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a safe file name, with `fileExtension`, for a document called `name`. */
export function buildDocumentFileName({ name, fileExtension }) {
  const hasExtension = fileExtension !== '' && name.toLowerCase().endsWith(fileExtension);
  const baseName = (hasExtension ? name.slice(0, -fileExtension.length) : name)
    .replace(/[\0-\x1f/\\:*?"<>|#%[\]{}^`]/g, '_')
    .replace(/^[.\s]+/, '');
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'document'}${fileExtension}`;
}

export function isCertificate({ kind }) {
  return kind === 'certificate';
}
