// This module runs in the worker thread of importThread.js.
import { workerData } from 'piscina';
import { z } from 'zod';
import { ApiError, createValidationError } from '../errors.js';
import { createLogger } from '../logger.js';
import { parseInput } from '../middleware/validateRequest.js';
import { openWorkload } from '../workloads.js';
import { importPaths } from './importPaths.js';
import { importRecords } from './importRecords.js';
import { importStagedUpload } from './importStagedUpload.js';
import { RECORD_TYPES } from './recordTypes/recordTypes.js';
import { createJsonSources } from './sources/jsonSources.js';

const MAX_ROW_COUNT = 1_000_000;

const { config } = workerData;
const dependencies = await openWorkload(
  { config, logger: createLogger(config.logLevel, process.stdout) },
  'provider',
);

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

// A schema for the elements would copy each row and report each invalid one.
const rowsSchema = z.custom(
  (rows) => Array.isArray(rows) && rows.length <= MAX_ROW_COUNT && rows.every(isObject),
  `must be an array of at most ${MAX_ROW_COUNT.toLocaleString('en')} objects`,
);
const bodySchema = z.strictObject(
  Object.fromEntries(RECORD_TYPES.map(({ name }) => [name, rowsSchema.optional()])),
);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text.
    throw createValidationError([{ field: '', message: 'the request body is not valid JSON' }]);
  }
}

/** An ApiError loses its properties between threads, so the task returns its body instead. */
function defineTask(runImport) {
  return async (input) => {
    try {
      return { report: await runImport(input) };
    } catch (error) {
      if (error instanceof ApiError) return { errorBody: error.toJSON() };
      throw error;
    }
  };
}

export const importJson = defineTask(({ text, options }) => {
  const sources = createJsonSources(parseInput(bodySchema, parseJson(text)), {
    dateOrder: options.dateOrder,
  });
  return importRecords(dependencies, sources, options);
});

export const importFiles = defineTask(({ paths, options, progressCounts }) =>
  importPaths(dependencies, paths, {
    ...options,
    onProgress: (...rowCounts) => progressCounts.set(rowCounts),
  }),
);

export const importUpload = defineTask((input) => importStagedUpload(dependencies, input));
