import { runCli } from '../server/cli/runCli.js';
import { runProgram } from '../server/runProgram.js';
import { ensureDatabase } from './backend/databases.js';
import { createDevelopmentConfig, DEVELOPMENT_DATABASE } from './backend/settings.js';

// The command line only enqueues e-mail; the running server sends it.
const UNUSED_SMTP_URL = 'smtp://127.0.0.1';

await runProgram(async () => {
  await ensureDatabase(DEVELOPMENT_DATABASE);
  await runCli(() => createDevelopmentConfig(UNUSED_SMTP_URL));
});
