import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listMessageChannels } from '../../server/outbox/recipients.js';
import { insertNotices } from '../../server/queries/messageDelivery.js';
import { formatHoursFromNow } from '../support/instants.js';
import { startOutboxTestServer } from '../support/outbox.js';

const server = await startOutboxTestServer({ after });

/** Inserts a participant with a completed enrolment, which causes no e-mail. */
async function insertRecipient({ hasDevice, run }) {
  const participant = await server.insertParticipant();
  participant.run = run ?? (await server.insertRun());
  await server.enrolParticipant(participant, participant.run, 'completed');
  if (!hasDevice) await server.api.post('/auth/logout').send({ refreshToken: participant.refreshToken });
  return participant;
}

const sendMessage = ({ id }, fields, options) =>
  server.insertMessage({ participantId: id, ...fields }, options);

async function listSubjectsAfter(interval, recipient) {
  await server.advanceOutboxTime(interval);
  return server.listSubjects(recipient);
}

async function requestUnsubscribePath(recipient) {
  await sendMessage(recipient);
  const [{ headers, text }] = await server.listEmails(recipient.email);
  assert.equal(headers['list-unsubscribe-post'], 'List-Unsubscribe=One-Click');
  const [, url, path] = headers['list-unsubscribe'].match(/^<(https:\/\/courses\.example\.com(\/\S+))>$/);
  assert.ok(text.includes(url));
  return path;
}

test('a run message is e-mailed at once without a device, and otherwise if unread after 15 minutes', async () => {
  const run = await server.insertRun();
  const signedOut = await insertRecipient({ run });
  const unread = await insertRecipient({ run, hasDevice: true });
  const read = await insertRecipient({ run, hasDevice: true });
  const body = 'Use the bridge if queue < 10 cars.\nAllow 20 minutes.\n\nSee https://example.com/map';
  const { uuid } = await server.insertMessage({ audience: 'run', runId: run.id, title: 'Road closed', body });
  await read.api.put(`/messages/${uuid}/read`).expect(204);

  const [email] = await server.listEmails(signedOut.email);
  assert.equal(email.subject, 'Road closed: First Aid');
  assert.ok(email.text.includes(body));
  assert.match(email.html, /queue &lt; 10 cars\.<br \/>Allow.*href="https:\/\/example\.com\/map"/s);
  assert.deepEqual(await listSubjectsAfter('14 minutes', unread), []);
  assert.deepEqual(await listSubjectsAfter('1 minute', unread), ['Road closed: First Aid']);
  assert.deepEqual(await server.listSubjects(read), []);
});

test('broadcasts, marketing, deleted messages and imports without notify are never e-mailed', async () => {
  const recipient = await insertRecipient({ hasDevice: true });
  await recipient.api.patch('/me').send({ marketingOptIn: true });
  await server.insertMessage({ audience: 'all' });
  await server.insertMessage({ audience: 'marketing' });
  await server.importRows({ messages: [{ id: (await sendMessage(recipient)).id, deleted: true }] });
  await sendMessage(recipient, {}, { notify: false });
  const sentAt = formatHoursFromNow(1);
  await sendMessage(recipient, { sentAt }, { notify: false });
  await sendMessage(recipient, { sentAt, title: 'Scheduled with notify' });
  await server.database.query(
    "UPDATE message SET sent_at = now() - interval '1 second' WHERE delivered_at IS NULL",
  );
  await server.runPeriodicTask('deliverScheduledMessages');
  assert.deepEqual(await listSubjectsAfter('15 minutes', recipient), ['Scheduled with notify']);
});

test('an edit is not e-mailed, although it makes the message unread again', async () => {
  const run = await server.insertRun();
  const signedOut = await insertRecipient({ run });
  const read = await insertRecipient({ run, hasDevice: true });
  const { uuid, ...message } = await server.insertMessage({ audience: 'run', runId: run.id });
  await read.api.put('/messages/read').send({ upToMessageId: uuid }).expect(204);
  await server.importRows({ messages: [{ ...message, body: 'Corrected' }] });
  assert.deepEqual(await listSubjectsAfter('15 minutes', read), []);
  assert.deepEqual(await server.listSubjects(signedOut), ['Welcome: First Aid']);
});

test('a certificate notice is e-mailed, with a way to a first password', async () => {
  const run = await server.insertRun();
  const participant = { id: 'graduate', email: 'graduate@example.com', fullName: 'Kim Lee' };
  await server.importRows({ participants: [participant] });
  await server.enrolParticipant(participant, run, 'completed');
  await server.insertCertificate({ participant, run });
  const [{ subject, text }] = await server.listEmails(participant.email);
  assert.equal(subject, 'Your certificate is ready: First Aid');
  assert.match(text, /\/auth\/forgot.*\/unsubscribe\?token=/s);
});

test('emailMessages starts true, keeps its value when omitted, and does not stop schedule notices', async () => {
  const recipient = await insertRecipient({ hasDevice: true });
  const putPrefs = async (prefs) => (await recipient.api.put('/me/prefs').send(prefs)).body.emailMessages;
  assert.equal(await putPrefs({ pushMessages: true }), true);
  await sendMessage(recipient);
  assert.deepEqual(
    [await putPrefs({ emailMessages: false }), await putPrefs({ pushMessages: false })],
    [false, false],
  );
  await server.insertCertificate({ participant: recipient, run: recipient.run });
  assert.deepEqual(await listSubjectsAfter('15 minutes', recipient), []);

  const { run } = await server.insertEnrolment({ participant: recipient });
  await server.enrolParticipant(recipient, run, 'cancelled');
  const email = (await server.listEmails(recipient.email)).at(-1);
  assert.deepEqual(
    [email.subject, email.headers['list-unsubscribe']],
    ['Booking cancelled: First Aid', undefined],
  );
});

test("one click unsubscribes, a link scanner's GET does not, and the page can undo it", async () => {
  const recipient = await insertRecipient({});
  const path = await requestUnsubscribePath(recipient);
  await server.api.head(path).expect(200);
  await server.api.get(path).expect(200, /Stop messages by e-mail\?/);
  await sendMessage(recipient, { title: 'After the scanner' });
  await server.waitForJobs();

  await server.api
    .post(path)
    .field('List-Unsubscribe', 'One-Click')
    .expect(200, /You are unsubscribed/);
  await server.api
    .post(path)
    .send('List-Unsubscribe=One-Click')
    .expect(200, /You are unsubscribed/);
  await server.api.get(path).expect(200, /You are unsubscribed/);
  await sendMessage(recipient, { title: 'While unsubscribed' });
  await server.waitForJobs();

  await server.api.post(path.replace('unsubscribe', 'resubscribe')).expect(200, /You are subscribed again/);
  await sendMessage(recipient, { title: 'After undoing' });
  assert.deepEqual(await server.listSubjects(recipient), ['Welcome', 'After the scanner', 'After undoing']);
  assert.equal((await server.dumpDatabase()).includes(path.split('=')[1]), false);
});

test('an unsubscribe link sets no password, and stops working when the address changes', async () => {
  const recipient = await insertRecipient({});
  const path = await requestUnsubscribePath(recipient);
  await server.api.get(path.replace('unsubscribe', 'auth/reset')).expect(400);
  await server.importRows({
    participants: [{ id: recipient.id, fullName: 'Test Person', email: 'moved@example.com' }],
  });
  await server.api.post(path).expect(400, /This link has expired/);
  await server.api.post('/unsubscribe').expect(400, /This link has expired/);
  assert.equal((await server.findRow('participant_account', recipient.id)).email_messages, true);
});

test('an expiring certificate is e-mailed only to those who have signed in, and a wishlist date to nobody', async () => {
  const signedIn = await insertRecipient({});
  const { run } = signedIn;
  const inactive = { id: 'inactive', email: 'inactive@example.com', fullName: 'Ola Berg' };
  await server.importRows({ participants: [inactive] });
  const participantIds = [signedIn.uuid, await server.findUuid('participant', inactive.id)];
  const instant = formatHoursFromNow(240);
  const parameters = { expiresAt: instant, startsAt: instant, timeZone: 'Europe/London', city: 'Bristol' };
  const notices = participantIds.flatMap((participantId) => [
    { participantId, runId: run.uuid, kind: 'certificateExpiring', parameters },
    { participantId, courseId: run.course.uuid, kind: 'wishlistDate', parameters },
  ]);
  await insertNotices(server.database, notices);
  await server.runPeriodicTask('deliverScheduledMessages');
  assert.deepEqual(await server.listSubjects(signedIn), ['Your certificate expires soon: First Aid']);
  assert.deepEqual(await server.listSubjects(inactive), []);
});

test('listMessageChannels predicts who gets a run message by e-mail', async () => {
  const run = await server.insertRun();
  const recipients = [await insertRecipient({ run, hasDevice: true })];
  for (const statement of [
    'SELECT $1::uuid',
    'UPDATE account SET email_messages = false WHERE participant_id = $1',
    'UPDATE participant SET email = NULL WHERE id = $1',
    "UPDATE participant SET access_status = 'revoked' WHERE id = $1",
    "INSERT INTO undeliverable_address SELECT email, id, '550 5.1.1' FROM participant WHERE id = $1",
  ]) {
    recipients.push(await insertRecipient({ run }));
    await server.database.query(statement, [recipients.at(-1).uuid]);
  }

  const channels = await listMessageChannels(server.dependencies, { runId: run.uuid });
  assert.deepEqual(
    recipients
      .map(({ uuid }) => channels.find(({ id }) => id === uuid))
      .map(({ channel, reason }) => reason ?? channel),
    ['app', 'email', 'unsubscribed', 'noAddress', 'revoked', 'undeliverable'],
  );
  assert.equal(
    (await listMessageChannels(server.dependencies, { participantId: recipients[2].uuid }))[0].channel,
    'none',
  );
  await server.insertMessage({ audience: 'run', runId: run.id });
  const subjectLists = await Promise.all(recipients.map(server.listSubjects));
  assert.deepEqual(
    subjectLists.map((subjects) => subjects.length),
    [0, 1, 0, 0, 0, 0],
  );
});
