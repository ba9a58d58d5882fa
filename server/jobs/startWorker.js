import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { createQueueLogger } from './queueLogger.js';
import { createTasks } from './tasks.js';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

function buildRunnerOptions(dependencies) {
  const { config, logger } = dependencies;
  const { queuedTasks, periodicTasks } = createTasks(dependencies);

  return {
    connectionString: config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    logger: createQueueLogger(logger),
    taskList: { ...queuedTasks, ...periodicTasks },
    parsedCronItems: parseCronItems(
      Object.keys(periodicTasks).map((task) => ({ task, match: '* * * * *', options: { jobKey: task } })),
    ),
  };
}

/** Runs jobs until `stop` is called. graphile-worker exits on some database errors, so it is restarted. */
export function startWorker(dependencies) {
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  async function runUntilStopped() {
    while (!stopController.signal.aborted) {
      try {
        const runner = await run(buildRunnerOptions(dependencies));
        await Promise.race([runner.promise, stopRequested]);
        if (stopController.signal.aborted) return await runner.stop();
      } catch (error) {
        dependencies.logger.error({ error }, 'job worker failed');
      }
      await Promise.race([sleep(RESTART_DELAY_MS), stopRequested]);
    }
  }

  const completion = runUntilStopped();
  return {
    async stop() {
      stopController.abort();
      await completion;
    },
  };
}
