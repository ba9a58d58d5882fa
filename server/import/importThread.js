import { Piscina } from 'piscina';
import { ApiError } from '../errors.js';

const IDLE_TIMEOUT_MS = 60_000;

/** Creates the worker thread that runs imports, whose parsing would otherwise block every other request. */
export function createImportThread(config) {
  const threadPool = new Piscina({
    filename: new URL('importThreadTasks.js', import.meta.url).href,
    workerData: { config },
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // By default an idle thread blocks, and would not notice that its database connections have closed.
    atomics: 'disabled',
  });

  return {
    /** Runs the export `taskName` of importThreadTasks.js with `input`, and returns the import's report. */
    async runTask(taskName, input) {
      const { report, errorBody } = await threadPool.run(input, { name: taskName });
      if (report) return report;
      const { code, message, details, ...fields } = errorBody;
      throw new ApiError(code, { message, details, fields });
    },
    stop: () => threadPool.destroy(),
  };
}
