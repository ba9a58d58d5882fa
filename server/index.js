import { parseConfig, readEnvironment } from './config.js';
import { createLogger } from './logger.js';
import { runProgram, waitForShutdownSignal } from './runProgram.js';
import { logMissingFiles } from './services/missingFiles.js';
import { startServer } from './startServer.js';

await runProgram(async () => {
  const config = parseConfig(readEnvironment());
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger });
  logger.info({ host: config.host, port: server.port }, 'server listening');
  await Promise.all([waitForShutdownSignal(), logMissingFiles(server.dependencies)]);
  await server.stop();
  logger.info('server stopped');
});
