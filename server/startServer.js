import { once } from 'node:events';
import { createApp } from './createApp.js';
import { createHttpServer } from './createHttpServer.js';
import { OperatorError } from './errors.js';
import { createImportThread } from './import/importThread.js';
import { startWorker } from './jobs/startWorker.js';
import { createMetrics } from './metrics.js';
import { openDependencies } from './openDependencies.js';
import { startOutbox } from './outbox/startOutbox.js';
import { startRealtime } from './realtime/startRealtime.js';
import { refreshDerivedTables } from './services/derivedTables.js';
import { openWorkload } from './workloads.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// After a restart all apps reconnect within seconds, and a connection beyond the backlog waits for TCP to retry.
const CONNECTION_BACKLOG = 4096;

async function bindPort(httpServer, { host, port }) {
  try {
    await once(httpServer.listen({ port, host, backlog: CONNECTION_BACKLOG }), 'listening');
  } catch (error) {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it or set PORT.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`,
    );
  }
}

/** Stops accepting connections and waits up to SHUTDOWN_TIMEOUT_MS for the requests in progress. */
async function drainConnections(httpServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Starts the HTTP and WebSocket server, the job worker and the outbox. Without a `pushSender` it sends no push. */
export async function startServer({ config, logger, pushSender }) {
  const dependencies = {
    ...(await openDependencies({ config, logger })),
    importThread: createImportThread(config),
    pushSender,
  };
  const participantDependencies = await openWorkload(dependencies, 'participants');
  const jobDependencies = await openWorkload(dependencies, 'jobs');
  const outboxDependencies = await openWorkload(dependencies, 'outbox');
  const databases = [dependencies, participantDependencies, jobDependencies, outboxDependencies].map(
    ({ database }) => database,
  );
  const closeDatabases = () => Promise.all(databases.map((database) => database.close()));
  const metrics = createMetrics({
    database: outboxDependencies.database,
    pools: databases.flatMap((database) => database.pools),
    countSockets: () => realtime.countSockets(),
  });

  const httpServer = createHttpServer(createApp({ ...dependencies, metrics }, participantDependencies));
  try {
    // After an upgrade or a long stop, the listings must be current before the first request.
    await refreshDerivedTables(dependencies);
    await bindPort(httpServer, config);
  } catch (error) {
    await closeDatabases();
    throw error;
  }
  const realtime = await startRealtime(httpServer, participantDependencies);
  const worker = startWorker(jobDependencies);
  const outbox = startOutbox(outboxDependencies);

  return {
    port: httpServer.address().port,
    dependencies,
    async stop() {
      await Promise.all([drainConnections(httpServer), realtime.stop(), worker.stop(), outbox.stop()]);
      await dependencies.importThread.stop();
      await closeDatabases();
    },
  };
}
