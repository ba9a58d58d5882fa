import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { createPool, QUERY_TIMEOUT_MS } from '../database.js';
import { createQueueLogger } from './queueLogger.js';
import { createTasks } from './tasks.js';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

function buildRunnerOptions(dependencies) {
  const { queuedTasks, periodicTasks } = createTasks(dependencies);
  return {
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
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
  const { config, logger } = dependencies;
  const pgPool = createPool(config.databaseUrl, logger, {
    max: JOB_CONCURRENCY + 1,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');
  const waitBeforeRestart = () =>
    Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), stopRequested]);

  async function runUntilStopped() {
    while (!stopController.signal.aborted) {
      try {
        const runner = await run({ ...buildRunnerOptions(dependencies), pgPool });
        await Promise.race([runner.promise, once(runner.events, 'worker:getJob:error'), stopRequested]);
        // Stopping a runner while its connections are failing makes it release one twice, which ends the process.
        await waitBeforeRestart();
        await runner.stop();
      } catch (error) {
        logger.error({ error }, 'job worker failed');
        await waitBeforeRestart();
      }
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
