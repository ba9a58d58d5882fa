import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enqueueProviderAlert } from '../../server/outbox/enqueue.js';
import { startOutbox } from '../../server/outbox/startOutbox.js';
import { claimBulkEmails } from '../../server/queries/outboxAttempts.js';
import { getOutboxStatus } from '../../server/queries/outboxStatus.js';
import { INVITATION_SUBJECT, RESET_SUBJECT, startOutboxTestServer } from '../support/outbox.js';
import { extractPasswordToken } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const SESSION = { startsAt: '2091-03-05 09:00', endsAt: '2091-03-05 15:00' };

/** Starts a server whose SMTP server defers every recipient until `acceptRecipients` is called. */
async function startDeferringServer(context) {
  let reply = '452 4.2.2 Mailbox full';
  const server = await startOutboxTestServer(context, { smtpOptions: { checkRecipient: () => reply } });
  async function acceptRecipients() {
    reply = undefined;
    await server.advanceOutboxTime('15 minutes');
    await server.waitForJobs();
  }
  return { ...server, acceptRecipients };
}

test('senders share SMTP_MAX_PER_MINUTE, and a requested link bypasses it', async (context) => {
  const server = await startOutboxTestServer(context, { settings: { SMTP_MAX_PER_MINUTE: '5' } });
  const otherOutboxes = [startOutbox(server.dependencies), startOutbox(server.dependencies)];
  const invitees = await server.importInvitees(await server.insertRun(), 12);
  await server.waitForEmailCount(5);
  await Promise.all(otherOutboxes.map((outbox) => outbox.stop()));
  assert.deepEqual(await claimBulkEmails(server.database, 10, 5), []);
  assert.equal(server.mailbox.emails.length, 5);

  const [first, second] = invitees.filter(({ email }) =>
    server.mailbox.emails.every(({ to }) => to !== email),
  );
  await server.requestReset(first);
  await server.runAdmin('invite', second.email);
  await server.waitForEmailCount(7);
  assert.deepEqual(
    server.mailbox.emails.slice(5).map(({ to }) => to),
    [first.email, second.email],
  );

  await server.advanceOutboxTime('1 minute');
  await server.waitForEmailCount(12);
  assert.deepEqual(await claimBulkEmails(server.database, 10, 5), []);
  assert.equal(server.mailbox.emails.length, 12);
});

test("a notice overtakes thousands of invitations, and takes its recipient's own along", async (context) => {
  const server = await startOutboxTestServer(context, { settings: { SMTP_MAX_PER_MINUTE: '4' } });
  const run = await server.insertRun();
  await server.importInvitees(run, 3000);
  const [invitee] = await server.importInvitees(run, 1);
  await server.enrolParticipant(invitee, await server.insertRun());
  await server.waitForEmailCount(4);
  await server.enrolParticipant(invitee, run, 'cancelled');
  const sentCount = server.mailbox.emails.length;
  await server.advanceOutboxTime('1 minute');
  await server.waitForEmailCount(sentCount + 4);
  assert.deepEqual(
    server.mailbox.emails.filter(({ to }) => to === invitee.email).map(({ subject }) => subject),
    [INVITATION_SUBJECT, 'Booking cancelled: First Aid'],
  );
});

test('the last e-mail is right when a session moves during an SMTP outage and moves back after it', async (context) => {
  const server = await startOutboxTestServer(context);
  const { participant, run } = await server.insertEnrolment({ ...SESSION, sessions: [SESSION] });
  server.mailbox.isAvailable = false;
  await server.importRows({ sessions: [{ ...run.sessions[0], startsAt: '2091-03-05 11:00' }] });
  await server.waitForFailedAttempt();
  assert.equal((await getOutboxStatus(server.database)).stuckCount, 1);
  server.mailbox.isAvailable = true;
  await server.importRows({ sessions: run.sessions });

  await server.waitForEmailCount(2);
  const emails = await server.listEmails(participant.email);
  assert.deepEqual(
    emails.map(({ text }) => text.match(/\d\d:\d\d/)[0]),
    ['11:00', '09:00'],
  );
  assert.equal((await getOutboxStatus(server.database)).stuckCount, 0);
});

test('e-mail that waits for the rate after an outage is not stuck', async (context) => {
  const server = await startOutboxTestServer(context, { settings: { SMTP_MAX_PER_MINUTE: '1' } });
  const countStuckEmails = async () => (await getOutboxStatus(server.database)).stuckCount;
  server.mailbox.isAvailable = false;
  await server.importInvitees(await server.insertRun(), 2);
  await waitUntil(async () => (await countStuckEmails()) === 2);
  server.mailbox.isAvailable = true;

  await waitUntil(async () => (await getOutboxStatus(server.database)).backlogCount === 1, 60_000);
  assert.equal(await countStuckEmails(), 0);
});

test('a requested link does not wait for an earlier e-mail to the same person', async (context) => {
  const checkEmail = ({ subject }) => subject === INVITATION_SUBJECT && '451 4.7.1 Try again later';
  const server = await startOutboxTestServer(context, { smtpOptions: { checkEmail } });
  const [invitee] = await server.importInvitees(await server.insertRun(), 1);
  await server.waitForFailedAttempt();
  await server.requestReset(invitee);
  assert.deepEqual(await server.listSubjects(invitee), [RESET_SUBJECT]);
});

test('a link is sent while an import has locked its recipient, and is void once the address has changed', async (context) => {
  const server = await startOutboxTestServer(context);
  const participant = await server.insertParticipant();
  const token = await server.database.runTransaction(async (transaction) => {
    await transaction.query("UPDATE participant SET email = 'new@example.com', full_name = 'New Person'");
    await server.requestReset(participant);
    return extractPasswordToken((await server.listEmails(participant.email))[0]);
  });
  await server.api.get('/auth/reset').query({ token }).expect(400);
  assert.equal((await server.dumpDatabase()).includes(token), false);
});

test('pending e-mail reaches no revoked or erased participant and no previous address', async (context) => {
  const server = await startDeferringServer(context);
  const run = await server.insertRun();
  const [revoked, erased, corrected] = await server.importInvitees(run, 3);
  await server.insertMessage({ audience: 'run', runId: run.id });
  await Promise.all([revoked, erased, corrected].map(server.requestReset));
  const adminApi = await server.createAdminApi();
  await adminApi
    .put(`/admin/participants/${revoked.id}/access`)
    .send({ accessStatus: 'revoked' })
    .expect(204);
  await adminApi.delete(`/admin/participants/${erased.id}`).expect(204);
  await server.importRows({ participants: [{ ...corrected, email: 'corrected@example.com' }] });
  await server.waitForJobs();

  await server.acceptRecipients();
  assert.deepEqual(
    server.mailbox.emails.map(({ to, subject }) => [to, subject]),
    [
      ['corrected@example.com', 'Welcome: First Aid'],
      ['corrected@example.com', INVITATION_SUBJECT],
    ],
  );
  assert.equal((await server.dumpDatabase()).includes(erased.email), false);
});

test('after a merge, pending notices go to the surviving address and an unsubscription holds', async (context) => {
  const server = await startDeferringServer(context);
  const { participant: superseded, run } = await server.insertEnrolment();
  const surviving = await server.insertParticipant();
  await superseded.api.put('/me/prefs').send({ emailMessages: false }).expect(200);
  await server.enrolParticipant(superseded, run, 'cancelled');
  const adminApi = await server.createAdminApi();
  await adminApi.post(`/admin/participants/${superseded.id}/merge`).send({ otherId: surviving.id });
  await server.waitForJobs();

  await server.acceptRecipients();
  assert.deepEqual(await server.listSubjects(superseded), []);
  assert.equal((await server.listSubjects(surviving)).at(-1), 'Booking cancelled: First Aid');
  assert.equal((await surviving.api.get('/me/prefs')).body.emailMessages, false);
});

test('a participant without an address is neither invited nor e-mailed', async (context) => {
  const server = await startOutboxTestServer(context);
  const run = await server.insertRun();
  const [{ id }] = await server.importInvitees(run, 1, { notify: false });
  await server.database.query('UPDATE participant SET email = NULL');
  await server.insertMessage({ audience: 'run', runId: run.id });
  await server.enrolParticipant({ id }, run, 'cancelled');
  await (
    await server.createAdminApi()
  )
    .post(`/admin/participants/${id}/invitation`)
    .expect(400, /no e-mail address/);
  assert.deepEqual(await server.listOutboxRows(), []);
});

test('an e-mail is tried until its course is over, and one without a course for 14 days', async (context) => {
  const server = await startDeferringServer(context);
  const [invitee] = await server.importInvitees(await server.insertRun(SESSION), 1);
  await server.requestReset(invitee);
  async function listStatesAfter(interval) {
    await server.waitForJobs();
    await server.advanceOutboxTime(interval);
    await server.waitForJobs();
    return (await server.listOutboxRows()).map(({ state }) => state);
  }

  assert.deepEqual(await listStatesAfter('13 days'), ['pending', 'pending']);
  const { oldestAgeSeconds, ...status } = await getOutboxStatus(server.database);
  assert.deepEqual(status, {
    backlogCount: 2,
    stuckCount: 2,
    lastError: '452 4.2.2 Mailbox full',
    expiredCount: 0,
  });
  assert.equal(Math.round(oldestAgeSeconds / 86_400), 13);
  assert.deepEqual(await listStatesAfter('2 days'), ['pending', 'expired']);
  await server.database.query("UPDATE course_run SET starts_at = now() - interval '1 hour', ends_at = now()");
  assert.deepEqual(await listStatesAfter('1 hour'), ['expired', 'expired']);
  assert.equal((await getOutboxStatus(server.database)).expiredCount, 2);
  assert.equal(await server.countRows('password_token'), 0);
});

test('an invitation whose booking is cancelled before it is sent does not count as one', async (context) => {
  const server = await startDeferringServer(context);
  const run = await server.insertRun();
  const [invitee] = await server.importInvitees(run, 1);
  await server.enrolParticipant(invitee, run, 'cancelled');
  await server.waitForJobs();
  await server.acceptRecipients();
  await server.runPeriodicTask('pruneOutbox');
  await server.enrolParticipant(invitee, await server.insertRun());
  assert.deepEqual(await server.listSubjects(invitee), ['Booking cancelled: First Aid', INVITATION_SUBJECT]);

  await server.runPeriodicTask('pruneOutbox');
  assert.equal((await server.importRows({ participants: [invitee] })).invitationCount, 0);
});

test('e-mail is stuck once it has waited 15 minutes with no process sending', async (context) => {
  const { database, dependencies } = await startOutboxTestServer(context);
  // The sender cannot see an uncommitted row.
  await database.runTransaction(async (transaction) => {
    await enqueueProviderAlert(transaction, dependencies.config, { subject: 'Alert', paragraphs: [] });
    for (const [age, expectedCount] of [
      ['14 minutes', 0],
      ['16 minutes', 1],
    ]) {
      await transaction.query(
        'UPDATE outbox_email SET due_at = now() - $1::interval, next_attempt_at = now() - $1',
        [age],
      );
      const { backlogCount, stuckCount } = await getOutboxStatus(transaction);
      assert.deepEqual([backlogCount, stuckCount], [1, expectedCount]);
    }
  });
});

test('an alert reaches the provider, and its row is pruned after 30 days', async (context) => {
  const server = await startOutboxTestServer(context);
  const alert = { subject: 'Import failed', paragraphs: ['<b>runs.csv</b> has 2 errors.'] };
  await enqueueProviderAlert(server.database, server.dependencies.config, alert);
  const [{ text, html }] = await server.listEmails('courses@example.com');
  assert.equal(text.trim(), '<b>runs.csv</b> has 2 errors.');
  assert.match(html, /&lt;b&gt;runs\.csv/);

  for (const [interval, expectedCount] of [
    ['29 days', 1],
    ['2 days', 0],
  ]) {
    await server.advanceOutboxTime(interval);
    await server.runPeriodicTask('pruneOutbox');
    assert.equal(await server.countRows('outbox_email'), expectedCount);
  }
});
