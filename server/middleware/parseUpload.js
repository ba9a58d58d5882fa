import multer from 'multer';
import { ApiError, createValidationError } from '../errors.js';

/** Creates middleware that reads a multipart body with one non-empty file in `fieldName` into `request.file`. */
export function createUploadParser({ fieldName, maxBytes, storageEngine = multer.memoryStorage() }) {
  const parseUpload = multer({
    storage: storageEngine,
    limits: { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 8192 },
  }).single(fieldName);

  function convertUploadError(error) {
    if (error instanceof ApiError) return error;
    if (error.code !== 'LIMIT_FILE_SIZE') {
      return createValidationError([{ field: fieldName, message: error.message }]);
    }
    return new ApiError('payload_too_large', {
      message: `${fieldName} must not exceed ${maxBytes / 2 ** 20} MB`,
    });
  }

  return (request, response, next) => {
    // Fields and part headers take far less than this margin, so a longer body need not be read.
    if (request.headers['content-length'] > maxBytes + 2 ** 20) {
      return next(convertUploadError({ code: 'LIMIT_FILE_SIZE' }));
    }
    if (request.headers['content-type'] && !request.is('multipart')) {
      return next(
        new ApiError('unsupported_media_type', { message: 'Content-Type must be multipart/form-data' }),
      );
    }
    parseUpload(request, response, (error) => {
      if (error) next(convertUploadError(error));
      else {
        next(
          request.file?.size
            ? undefined
            : createValidationError([{ field: fieldName, message: 'a non-empty file is required' }]),
        );
      }
    });
  };
}
