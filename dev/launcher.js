import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { OperatorError } from '../server/errors.js';
import { createLogger } from '../server/logger.js';
import { insertStaffMember } from '../server/queries/staffMembers.js';
import { runProgram, waitForShutdownSignal } from '../server/runProgram.js';
import { startServer } from '../server/startServer.js';
import { dropDatabase, ensureDatabase } from './backend/databases.js';
import { spawnExpo } from './backend/expo.js';
import { listenOnLoopback } from './backend/listenOnLoopback.js';
import { createPushSenderStandIn, startOutboxServer } from './backend/outboxServer.js';
import { APP_PORT, createDevelopmentConfig, DEVELOPMENT_DATABASE, SERVER_PORT } from './backend/settings.js';
import { startSmtpServer } from './backend/smtpServer.js';
import { createStaffLink } from './backend/staffLink.js';
import { loadSampleData } from './sampleData/loadSampleData.js';
import { SAMPLE_COORDINATOR_EMAIL, TEST_ACCOUNTS } from './testAccounts.js';

async function assertPortIsFree(port, variableName) {
  const server = createServer();
  await listenOnLoopback(server, port).catch(() => {
    throw new OperatorError(`Port ${port} is in use. Stop the program that uses it or set ${variableName}.`);
  });
  await once(server.close(), 'close');
}

function printInstructions(config) {
  const accountLines = Object.entries(TEST_ACCOUNTS).map(
    ([name, { email, password }]) => `  ${name.padEnd(8)} ${email.padEnd(26)} ${password}`,
  );
  console.log(
    [
      `\nApp:    http://localhost:${APP_PORT}`,
      `Server: ${config.publicUrl}`,
      `Staff:  ${config.publicUrl}/staff (the panel beside the app signs in ${SAMPLE_COORDINATOR_EMAIL})`,
      '\nTest accounts:',
      ...accountLines,
      '\nData is kept between starts; "npm run dev -- --reset" reloads the sample data. Ctrl-C stops everything.\n',
    ].join('\n'),
  );
}

async function runDevelopmentServers(startedServers) {
  const shutdownSignal = waitForShutdownSignal();
  await assertPortIsFree(SERVER_PORT, 'PORT');
  await assertPortIsFree(APP_PORT, 'APP_PORT');

  const smtpServer = await startSmtpServer();
  startedServers.push(smtpServer);
  const config = createDevelopmentConfig(smtpServer.url);
  if (process.argv.includes('--reset')) {
    await dropDatabase(DEVELOPMENT_DATABASE);
    await rm(config.storageDirectory, { recursive: true, force: true });
  }
  await ensureDatabase(DEVELOPMENT_DATABASE);

  const pushSender = createPushSenderStandIn();
  const server = await startServer({ config, logger: createLogger(config.logLevel), pushSender });
  startedServers.push(server);
  const outbox = await startOutboxServer({
    emails: smtpServer.emails,
    pushes: pushSender.pushes,
    corsOrigins: config.corsOrigins,
    createStaffLink: () => createStaffLink(server.dependencies, SAMPLE_COORDINATOR_EMAIL),
  });
  startedServers.push(outbox);
  await loadSampleData(server.dependencies);
  await insertStaffMember(server.dependencies.database, SAMPLE_COORDINATOR_EMAIL);

  const expoProcess = spawnExpo(['start', 'dev', '--web', '--localhost', '--port', String(APP_PORT)], {
    EXPO_PUBLIC_API_URL: config.publicUrl,
    EXPO_PUBLIC_OUTBOX_URL: outbox.url,
  });
  printInstructions(config);
  const expoExit = once(expoProcess, 'exit');
  await Promise.race([shutdownSignal, expoExit]);
  expoProcess.kill();
  process.exitCode = (await expoExit)[0] ?? 0;
}

await runProgram(async () => {
  const startedServers = [];
  try {
    await runDevelopmentServers(startedServers);
  } finally {
    for (const server of startedServers.reverse()) await server.stop();
  }
});
