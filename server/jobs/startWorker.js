import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { unlockWorkerPoolJobs } from '../queries/jobs.js';
import { createQueueLogger } from './queueLogger.js';
import { createQueuePool } from './queuePool.js';
import { createTasks } from './tasks.js';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;
const STOP_TIMEOUT_MS = 5000;
const FAILURE_EVENTS = ['worker:getJob:error', 'pool:gracefulShutdown'];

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

// After a failure to store a job's outcome, the runner stops its workers but may never report that it has ended.
async function stopRunner(runner) {
  const timeoutController = new AbortController();
  const timeout = sleep(STOP_TIMEOUT_MS, undefined, { signal: timeoutController.signal });
  await Promise.race([runner.stop(), timeout]).finally(() => timeoutController.abort());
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
        const failures = FAILURE_EVENTS.map((eventName) => once(events, eventName));
        const runner = await run({ ...buildRunnerOptions(dependencies), pgPool, events });
        await Promise.race([runner.promise, ...failures, stopRequested]);
        await stopRunner(runner);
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
