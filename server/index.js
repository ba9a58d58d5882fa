import { parseConfig, readEnvironment } from './config.js';
import { createLogger } from './logger.js';
import { runProgram, waitForShutdownSignal } from './runProgram.js';
import { startServer } from './startServer.js';

await runProgram(async () => {
  const config = parseConfig(readEnvironment());
  const logger = createLogger(config.logLevel);
  // graphile-worker leaves some of its promises unobserved, and they reject when a connection is lost.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'unhandled rejection'));
  const server = await startServer({ config, logger });
  logger.info({ host: config.host, port: server.port }, 'server listening');
  await waitForShutdownSignal();
  await server.stop();
  logger.info('server stopped');
});
