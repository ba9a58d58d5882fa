import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { unlockWorkerPoolJobs } from '../queries/jobs.js';
import { createQueueLogger } from './queueLogger.js';
import { createQueuePool } from './queuePool.js';
import { createTasks } from './tasks.js';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

function buildRunnerOptions(dependencies) {
  const { queuedTasks, periodicTasks } = createTasks(dependencies);
  return {
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // With batching, a failure to store a job's outcome stops the runner. Without, it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createQueueLogger(dependencies.logger),
    taskList: { ...queuedTasks, ...periodicTasks },
    parsedCronItems: parseCronItems(
      Object.keys(periodicTasks).map((task) => ({ task, match: '* * * * *', options: { jobKey: task } })),
    ),
  };
}

/**
 * Runs jobs until `stop` is called. The runner is replaced after a database error, because graphile-worker
 * exits on some and, when the error hits its first fetch, repeats that failure for ever.
 */
export function startWorker(dependencies) {
  const { database, logger } = dependencies;
  const pgPool = createQueuePool(dependencies, JOB_CONCURRENCY);
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');
  const waitBeforeRestart = () =>
    Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), stopRequested]);

  async function runUntilStopped() {
    let workerPoolId;
    while (!stopController.signal.aborted) {
      try {
        if (workerPoolId) await unlockWorkerPoolJobs(database, workerPoolId);
        const events = new EventEmitter().on(
          'pool:create',
          ({ workerPool }) => (workerPoolId = workerPool.id),
        );
        const runner = await run({ ...buildRunnerOptions(dependencies), pgPool, events });
        await Promise.race([runner.promise, once(events, 'worker:getJob:error'), stopRequested]);
        await runner.stop();
      } catch (error) {
        logger.error({ error }, 'job worker failed');
      }
      await waitBeforeRestart();
    }
    await pgPool.end();
  }

  const completion = runUntilStopped();
  return {
    async stop() {
      stopController.abort();
      await completion;
    },
  };
}
