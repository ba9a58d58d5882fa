import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { startOutboxTestServer } from '../support/outbox.js';
import { startServerProcess } from '../support/processes.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { waitUntil } from '../support/waitUntil.js';

const INVITEE_COUNT = 20;

/** Leaves INVITEE_COUNT invitations in the outbox of a stopped server. SMTP awaits `interruptSending` at the fifth. */
async function prepareInvitations(context, interruptSending) {
  let receivedCount = 0;
  const checkEmail = async () => void (++receivedCount === 5 && (await interruptSending()));
  const server = await startOutboxTestServer(context, { smtpOptions: { checkEmail } });
  await server.importInvitees(await server.insertRun(), INVITEE_COUNT, { notify: false });
  await server.stopServing();
  await server.runAdmin(
    'import',
    createTemporaryDirectory({ 'venues.csv': 'id,name,address\nV,Hall,Street\n' }),
  );

  const countDistinct = (field) => new Set(server.mailbox.emails.map((email) => email[field])).size;
  const waitForAllInvitees = () => waitUntil(() => countDistinct('to') === INVITEE_COUNT, 120_000);
  return { ...server, countDistinct, waitForAllInvitees };
}

describe('sending resumes', { concurrency: true }, () => {
  for (const outageMode of ['refuse', 'discard']) {
    test(`after a database outage (${outageMode}), and no invitation is lost or repeated`, async (context) => {
      const server = await prepareInvitations(context, () => proxy.setMode(outageMode));
      const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
      const serverProcess = await startServerProcess({ ...server.environment, DATABASE_URL: proxy.url });
      context.after(() => serverProcess.stopProcess('SIGKILL').then(proxy.stop));

      await waitUntil(() => serverProcess.output.stdout.includes('outbox failed'), 60_000);
      proxy.setMode('forward');
      await server.waitForAllInvitees();
      assert.equal(server.mailbox.emails.length, INVITEE_COUNT);
    });
  }

  test('after the SMTP server stops answering in the middle of an e-mail', async (context) => {
    const server = await prepareInvitations(context, () => new Promise(() => {}));
    const serverProcess = await startServerProcess(server.environment);
    context.after(() => serverProcess.stopProcess('SIGKILL'));
    await server.waitForAllInvitees();
    assert.equal(server.mailbox.emails.length, INVITEE_COUNT);
  });

  test('after SIGKILL, and only the e-mails in transit are repeated, under their Message-ID', async (context) => {
    const server = await prepareInvitations(context, async () => (await firstStart).stopProcess('SIGKILL'));
    const firstStart = startServerProcess(server.environment);
    await (
      await firstStart
    ).completion;
    const secondProcess = await startServerProcess(server.environment);
    context.after(() => secondProcess.stopProcess('SIGKILL'));

    await server.waitForEmailCount(INVITEE_COUNT + 1);
    await server.waitForAllInvitees();
    assert.ok(server.mailbox.emails.length <= INVITEE_COUNT + 2);
    assert.equal(server.countDistinct('messageId'), INVITEE_COUNT);
  });
});
