import express from 'express';
import { ApiError } from '../errors.js';

/** Creates a reader of JSON bodies that names its `limit`, such as '20 MB', when a body exceeds it. */
export function createJsonBodyParser(limit, createParser = express.json) {
  const parseBody = createParser({ limit, type: 'application/json' });
  const message = `the request body must not exceed ${limit}`;
  return (request, response, next) =>
    parseBody(request, response, (error) =>
      next(error?.status === 413 ? new ApiError('payload_too_large', { message }) : error),
    );
}

export const parseJsonBody = createJsonBodyParser('256 kB');
