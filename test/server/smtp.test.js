import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_PROVIDER_SETTINGS } from '../../dev/backend/settings.js';
import { parseConfig } from '../../server/config.js';
import { buildTransportOptions } from '../../server/mailer.js';
import { getOutboxStatus, listUndeliverableAddresses } from '../../server/queries/outboxStatus.js';
import { INVITATION_SUBJECT, RESET_SUBJECT, startOutboxTestServer } from '../support/outbox.js';
import { extractPasswordToken } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const addCredentials = (url, query) => `${url.replace('//', '//mailer:s%40cret@')}?${query}`;

/** Returns SMTPServer options that accept the password of addCredentials, and the `signIns` that they see. */
function createAuthentication(disabledCommands) {
  const signIns = [];
  function onAuth({ username, password }, { secure }, callback) {
    signIns.push({ username, secure });
    callback(password === 's@cret' ? null : new Error('invalid password'), { user: username });
  }
  return { signIns, smtpOptions: { disabledCommands, onAuth } };
}

async function listUndeliverable({ database }) {
  const rows = await listUndeliverableAddresses(database);
  return rows.map(({ participantId, reason }) => [participantId, reason]).sort();
}

test('100 invitations arrive through STARTTLS, authentication, greylisting and a quota of 10 a day', async (context) => {
  const { signIns, smtpOptions } = createAuthentication([]);
  const attemptCounts = new Map();
  let remainingQuota = 10;
  const server = await startOutboxTestServer(context, {
    // SMTPServer's built-in certificate is self-signed.
    buildSmtpUrl: (url) => addCredentials(url, 'tls.rejectUnauthorized=false'),
    smtpOptions: {
      ...smtpOptions,
      checkRecipient(address) {
        attemptCounts.set(address, (attemptCounts.get(address) ?? 0) + 1);
        if (address.startsWith('invitee-0-')) return '550 5.1.1 No such user';
        return /^invitee-\d-/.test(address) && attemptCounts.get(address) === 1 && '450 4.2.0 Greylisted';
      },
      checkEmail: () => --remainingQuota < 0 && '554 5.2.0 Daily quota exceeded',
    },
  });
  const [unknown, ...invitees] = await server.importInvitees(
    await server.insertRun({ startsAt: '2091-03-05 09:00', endsAt: '2091-03-05 15:00' }),
    101,
  );

  for (let dayNumber = 1; dayNumber < 10; dayNumber++) {
    await waitUntil(() => remainingQuota < -5, 120_000);
    assert.equal(server.mailbox.emails.length, dayNumber * 10);
    remainingQuota = 10;
    await server.database.query('UPDATE outbox_email SET next_attempt_at = due_at');
  }
  await server.waitForEmailCount(100);
  await server.waitForJobs();

  assert.deepEqual(
    server.mailbox.emails.map(({ to }) => to).sort(),
    invitees.map(({ email }) => email).sort(),
  );
  assert.equal(await server.countRows('password_token'), 100);
  await server.api
    .get('/auth/reset')
    .query({ token: extractPasswordToken(server.mailbox.emails[99]) })
    .expect(200);
  assert.equal(attemptCounts.get(unknown.email), 1);
  assert.deepEqual(await listUndeliverable(server), [[unknown.id, '550 5.1.1 No such user']]);
  assert.deepEqual(
    [...new Set(signIns.map(({ username, secure }) => `${username} ${secure}`))],
    ['mailer true'],
  );
});

test('only 5.1.1, 5.1.2, 5.1.3 and 5.1.10 at RCPT TO are final, and the log names no address', async (context) => {
  const finalReplies = ['550 5.1.1', '550 5.1.2', '501 5.1.3', '556 5.1.10'];
  const replies = [...finalReplies, '550', '553 5.1.8', '550 5.7.1', '450 4.1.1', '550 5.1.17'];
  const server = await startOutboxTestServer(context, {
    smtpOptions: {
      checkRecipient: (address) => replies[address.split('-')[1]]?.concat(` <${address}> refused`),
      checkEmail: () => '550 5.1.1 Refused after DATA',
    },
  });
  const invitees = await server.importInvitees(await server.insertRun(), replies.length + 1);
  await server.waitForJobs();
  assert.deepEqual(
    (await listUndeliverable(server)).map(([participantId]) => participantId),
    invitees.slice(0, 4).map(({ id }) => id),
  );
  const { backlogCount, stuckCount } = await getOutboxStatus(server.database);
  assert.deepEqual([backlogCount, stuckCount], [6, 0]);
  assert.match(server.logLines.join(''), /550 5\.7\.1/);
  assert.doesNotMatch(server.logLines.join(''), /invitee-/);
});

test('an undeliverable address gets nothing until it changes, is invited or requests a reset', async (context) => {
  let reply = '550 5.1.1 No such user';
  const server = await startOutboxTestServer(context, { smtpOptions: { checkRecipient: () => reply } });
  const run = await server.insertRun();
  const [corrected, invited, requesting, unchanged] = await server.importInvitees(run, 4);
  await server.waitForJobs();
  reply = undefined;
  await server.insertMessage({ audience: 'run', runId: run.id });
  await server.waitForJobs();
  await server.advanceOutboxTime('60 days');
  await server.runPeriodicTask('pruneOutbox');
  assert.deepEqual(server.mailbox.emails, []);
  assert.equal((await listUndeliverable(server)).length, 4);

  corrected.email = 'corrected@example.com';
  await server.importRows({ participants: [corrected] });
  await server.runAdmin('invite', invited.email);
  await server.requestReset(requesting);
  assert.deepEqual(await listUndeliverable(server), [[unchanged.id, '550 5.1.1 No such user']]);
  assert.deepEqual(await Promise.all([corrected, invited, requesting, unchanged].map(server.listSubjects)), [
    [INVITATION_SUBJECT],
    [INVITATION_SUBJECT],
    [RESET_SUBJECT],
    [],
  ]);
});

test('TLS is required for every host except loopback', () => {
  const hosts = ['localhost', '127.0.0.1', '[::1]', 'mail.example.com', '192.0.2.1', '127.0.0.1.example.com'];
  assert.deepEqual(
    hosts.map((host) => buildTransportOptions(`smtp://user:password@${host}:587`).requireTLS),
    [false, false, false, true, true, true],
  );
});

for (const [description, disabledCommands, expectedError] of [
  ['lacks STARTTLS', ['STARTTLS'], /STARTTLS/],
  ['has an untrusted certificate', [], /certificate/],
]) {
  test(`where TLS is required, a server that ${description} gets no password`, async (context) => {
    const { signIns, smtpOptions } = createAuthentication(disabledCommands);
    const buildSmtpUrl = (url) => addCredentials(url, 'requireTLS=true');
    const server = await startOutboxTestServer(context, { smtpOptions, buildSmtpUrl });
    await server.requestReset(await server.insertParticipant());
    await server.waitForFailedAttempt();
    assert.match((await getOutboxStatus(server.database)).lastError, expectedError);
    assert.deepEqual([signIns, server.mailbox.emails], [[], []]);
  });
}

test('e-mail is sent from a MAIL_FROM whose name contains @', async (context) => {
  const server = await startOutboxTestServer(context, {
    settings: { MAIL_FROM: 'Learn@Work <c@example.com>' },
  });
  const participant = await server.insertParticipant();
  await server.requestReset(participant);
  const [email] = await server.listEmails(participant.email);
  assert.deepEqual(email.from, { name: 'Learn@Work', address: 'c@example.com' });
});

test('MAIL_FROM takes any name, with or without quotes, and needs an address', () => {
  const parseSender = (text) =>
    parseConfig({
      ...SAMPLE_PROVIDER_SETTINGS,
      DATABASE_URL: 'postgres://localhost',
      SMTP_URL: 'smtp://localhost',
      STORAGE_DIRECTORY: '.',
      MAIL_FROM: text,
    }).mailFrom;
  for (const [text, name] of [
    ['c@example.com', ''],
    ['<c@example.com>', ''],
    ['"Smith, Jones" <c@example.com>', 'Smith, Jones'],
    ['Kurs (Nord): Ås, "KN" <c@example.com>', 'Kurs (Nord): Ås, "KN"'],
  ]) {
    assert.deepEqual(parseSender(text), { name, address: 'c@example.com' });
  }
  for (const text of ['Courses', 'Learn@Work <courses>']) {
    assert.throws(() => parseSender(text), /MAIL_FROM: must contain an e-mail address/);
  }
});
