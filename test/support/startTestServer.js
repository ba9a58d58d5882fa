import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import supertest from 'supertest';
import { dropDatabase, ensureDatabase } from '../../dev/backend/databases.js';
import { SAMPLE_PROVIDER_SETTINGS } from '../../dev/backend/settings.js';
import { startSmtpServer } from '../../dev/backend/smtpServer.js';
import { parseConfig } from '../../server/config.js';
import { createTasks } from '../../server/jobs/tasks.js';
import { createLogger } from '../../server/logger.js';
import { startServer } from '../../server/startServer.js';
import { createContentFixtures } from './contentFixtures.js';
import { createFixtures } from './fixtures.js';
import { startScript } from './processes.js';
import { createTemporaryDirectory } from './temporaryFiles.js';
import { waitUntil } from './waitUntil.js';

// An e-mail behind one that waits for a retry cannot be sent.
const DUE_WORK_QUERY = `
  SELECT FROM graphile_worker.jobs WHERE run_at <= now()
  UNION ALL
  SELECT FROM outbox_email email
  WHERE state = 'pending' AND (claimed_until > now() OR ($1 AND next_attempt_at <= now() AND NOT EXISTS (
    SELECT FROM outbox_email
    WHERE recipient_key = email.recipient_key AND (due_at, id) < (email.due_at, email.id)
      AND finished_at IS NULL AND next_attempt_at > now() AND (priority, email.priority) IS NOT NULL
  )))
  LIMIT 1`;

/**
 * Starts the real server with a database, a storage directory and an SMTP server of its own.
 * `prepareDatabase(databaseUrl)` runs before the migrations. `smtpOptions` are those of startSmtpServer, and
 * `buildSmtpUrl(url)` adds to its URL.
 */
export async function startTestServer({
  pushSender,
  settings,
  prepareDatabase,
  smtpOptions,
  buildSmtpUrl,
} = {}) {
  const databaseName = `courseday_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  await prepareDatabase?.(databaseUrl);
  const mailbox = await startSmtpServer(smtpOptions);
  const environment = {
    ...SAMPLE_PROVIDER_SETTINGS,
    PUBLIC_URL: 'https://courses.example.com',
    DATABASE_URL: databaseUrl,
    SMTP_URL: buildSmtpUrl?.(mailbox.url) ?? mailbox.url,
    STORAGE_DIRECTORY: createTemporaryDirectory(),
    PORT: '0',
    ...settings,
  };
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const { port, dependencies, stop } = await startServer({
    config: parseConfig(environment),
    logger,
    pushSender,
  });
  const { database } = dependencies;
  const url = `http://127.0.0.1:${port}`;

  let serverStop;
  const stopServing = () => (serverStop ??= stop());
  const fixtures = createFixtures(dependencies, url);
  /** Resolves once no job is due, and no e-mail is being sent or could be. */
  const waitForJobs = () =>
    waitUntil(async () => !(await database.queryRow(DUE_WORK_QUERY, [mailbox.isAvailable])), 120_000);

  /** Resolves with every row of every table, the job queue's included, as text. */
  async function dumpDatabase() {
    const tables = await database.queryRows(
      "SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')",
    );
    const statement = tables.map(({ name }) => `SELECT stored::text FROM ${name} stored`).join(' UNION ALL ');
    return JSON.stringify(await database.queryRows(statement));
  }

  return {
    url,
    dumpDatabase,
    api: supertest(url),
    database,
    dependencies,
    environment,
    logLines,
    mailbox,
    ...fixtures,
    ...createContentFixtures(fixtures),
    /** Resolves with the paths of the files and journal entries in the storage directory. */
    listStoredPaths: async () =>
      (await readdir(environment.STORAGE_DIRECTORY, { recursive: true }))
        .filter((entry) => entry.includes('/'))
        .sort(),
    waitForJobs,
    runPeriodicTask: (taskName) => createTasks(dependencies).periodicTasks[taskName](),
    runAdmin: (...commandArguments) =>
      startScript('server/cli/index.js', commandArguments, environment).completion,
    /** Resolves, once every due job has run, with the e-mails sent to `address`. */
    async listEmails(address) {
      await waitForJobs();
      return mailbox.emails.filter((email) => email.to === address);
    },
    stopServing,
    async stop() {
      await stopServing();
      await mailbox.stop();
      await dropDatabase(databaseName);
    },
  };
}

export function extractPasswordToken(email) {
  return email.text.match(/https:\/\/courses\.example\.com\/auth\/reset\?token=([\w-]+)/)[1];
}
