import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { SourceError } from '../../importErrors.js';
import { exceedsCellCount, measureUnpackedMegabytes } from './measureWorkbook.js';

const MAX_UNPACKED_MEGABYTES = 150;
const MAX_CELL_COUNT = 2_500_000;
// The parser holds the unpacked content twice outside the heap, and the cells inside it.
const PARSER_MEMORY_MEGABYTES = 800;
const SIZE_ADVICE = 'Save it as CSV, or split it into several files';

const runExclusively = pLimit(1);

/** Parsing is synchronous and takes seconds, so a worker keeps the server responsive and bounds the memory. */
async function parseInWorker(bytes, heapMegabytes) {
  const worker = new Worker(new URL('./parserWorker.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: { maxOldGenerationSizeMb: heapMegabytes, maxYoungGenerationSizeMb: 16 },
  });
  try {
    const [worksheets] = await once(worker, 'message');
    return worksheets;
  } finally {
    await worker.terminate();
  }
}

/**
 * Returns the worksheets of the xlsx file in `bytes` that have content, as
 * `{ sheetName, rows, mergedRanges, hyperlinksByRow }`.
 */
export async function readWorksheets(bytes) {
  try {
    const unpackedMegabytes = measureUnpackedMegabytes(bytes);
    if (unpackedMegabytes > MAX_UNPACKED_MEGABYTES) {
      throw new SourceError(`unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. ${SIZE_ADVICE}`);
    }
    if (exceedsCellCount(bytes, MAX_CELL_COUNT)) {
      throw new SourceError(`has more than ${MAX_CELL_COUNT.toLocaleString('en')} cells. ${SIZE_ADVICE}`);
    }
    return await runExclusively(() => parseInWorker(bytes, PARSER_MEMORY_MEGABYTES - 2 * unpackedMegabytes));
  } catch (error) {
    if (error instanceof SourceError) throw error;
    throw new SourceError(
      error.code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? `has too many cells to be read in ${PARSER_MEMORY_MEGABYTES} MB of memory. ${SIZE_ADVICE}`
        : `is not a readable xlsx workbook (${error.message}). Save it again, without a password`,
    );
  }
}
