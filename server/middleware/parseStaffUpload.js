import multer from 'multer';
import { ApiError } from '../errors.js';
import { isSystemFile } from '../services/fileMatching.js';
import { createTemporaryFileEngine } from './temporaryFileEngine.js';

export const MAX_UPLOAD_FILE_COUNT = 200;
export const MAX_UPLOAD_BYTES = 200 * 2 ** 20;
export const UPLOAD_LIMIT_TEXT = `Up to ${MAX_UPLOAD_FILE_COUNT} files and ${MAX_UPLOAD_BYTES / 2 ** 20} MB at a time.`;

const MAX_FILE_NAME_BYTES = 255;
// Fields and part headers take far less than this.
const BODY_MARGIN_BYTES = 2 ** 20;

const createLimitError = () =>
  new ApiError('payload_too_large', { message: `That upload is too large. ${UPLOAD_LIMIT_TEXT}` });
const createUploadError = (message) => new ApiError('validation_failed', { message });

function convertUploadError(error) {
  if (error instanceof ApiError) return error;
  return error.code === 'LIMIT_FILE_COUNT'
    ? createLimitError()
    : createUploadError('The upload was incomplete. Try again.');
}

function findFileError(files) {
  if (files.length === 0) return createUploadError('Choose at least one file.');
  for (const [index, { name, sizeBytes }] of files.entries()) {
    const reason =
      (/\p{Control}/u.test(name) && 'has a control character in its name') ||
      (Buffer.byteLength(name) > MAX_FILE_NAME_BYTES && 'has too long a name') ||
      (sizeBytes === 0 && 'is empty') ||
      (files.findIndex((file) => file.name === name) < index && 'was chosen twice');
    if (reason) return createUploadError(`${name} ${reason}, so nothing was uploaded.`);
  }
  return undefined;
}

/** Creates middleware that reads the field `files` into `request.uploadedFiles`, as `{ name, sizeBytes, readChunks }`. */
export function createStaffUploadParser({ storageDirectory }) {
  const parseUpload = multer({
    storage: createTemporaryFileEngine(storageDirectory),
    defParamCharset: 'utf8',
    limits: { files: MAX_UPLOAD_FILE_COUNT, fields: 20, fieldSize: 1024 },
  }).array('files');

  return (request, response, next) => {
    // A browser always states the length of a form.
    if (!(request.headers['content-length'] <= MAX_UPLOAD_BYTES + BODY_MARGIN_BYTES)) {
      return next(createLimitError());
    }
    // Each temporary file listens for the end of the response.
    response.setMaxListeners(0);
    parseUpload(request, response, (error) => {
      if (error) return next(convertUploadError(error));
      request.uploadedFiles = (request.files ?? [])
        .filter(({ originalname }) => !isSystemFile(originalname))
        .map(({ originalname, size, readChunks }) => ({
          name: originalname.normalize('NFC'),
          sizeBytes: size,
          readChunks,
        }));
      next(findFileError(request.uploadedFiles));
    });
  };
}
