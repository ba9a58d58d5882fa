import { Piscina } from 'piscina';
import { ApiError } from '../errors.js';
import { ImportRejectedError } from './importErrors.js';

const IDLE_TIMEOUT_MS = 60_000;
// Without a limit, V8 lets the heap grow to four times its live data before it collects garbage.
const MAX_HEAP_MEGABYTES = 620;

/** Creates the worker thread that runs imports, whose parsing would otherwise block every other request. */
export function createImportThread(config, { maxHeapMegabytes = MAX_HEAP_MEGABYTES } = {}) {
  const threadPool = new Piscina({
    filename: new URL('importThreadTasks.js', import.meta.url).href,
    workerData: { config },
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes },
    // By default an idle thread blocks, and would not notice that its database connections have closed.
    atomics: 'disabled',
  });

  function rejectOversizedImport(error) {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    const message = `needs more than ${maxHeapMegabytes} MB of memory for its records. Import it in several parts`;
    throw new ImportRejectedError([{ file: 'import', message }]);
  }

  return {
    /** Runs the export `taskName` of importThreadTasks.js with `input`, and returns the import's report. */
    async runTask(taskName, input) {
      const { report, errorBody } = await threadPool
        .run(input, { name: taskName })
        .catch(rejectOversizedImport);
      if (report) return report;
      const { code, message, details, ...fields } = errorBody;
      throw new ApiError(code, { message, details, fields });
    },
    stop: () => threadPool.destroy(),
  };
}
