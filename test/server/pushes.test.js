import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPushSenderStandIn } from '../../dev/backend/outboxServer.js';
import { listItems } from '../support/assertions.js';
import { buildInterval, formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

const pushSender = createPushSenderStandIn();
const server = await startTestServer({ pushSender });
after(server.stop);

async function registerDevice(participant, prefs, token = participant.id) {
  await participant.api.put('/me/prefs').send(prefs).expect(200);
  await participant.api.put('/me/device-token').send({ token }).expect(204);
}

/** Runs each push job twice at once, as two servers would, and returns all pushes sent to `token`. */
async function collectPushes(token) {
  const taskNames = ['sendDueReminders', 'sendDueEvaluationPushes'];
  await Promise.all([...taskNames, ...taskNames].map(server.runPeriodicTask));
  await server.waitForJobs();
  return pushSender.pushes.filter((push) => push.token === token);
}

test('the push prefs start false, and /provider reports the sender', async () => {
  const participant = await server.insertParticipant();
  await participant.api.get('/me/prefs').expect(200, {
    pushReminders: false,
    pushMessages: false,
    pushEvaluations: false,
    emailMessages: true,
    deviceTokens: [],
  });
  assert.equal((await server.api.get('/provider')).body.remotePushEnabled, true);
});

for (const [flagName, expectedType] of Object.entries({
  pushReminders: 'reminder',
  pushMessages: 'message',
  pushEvaluations: 'evaluation',
})) {
  test(`${flagName} alone yields one ${expectedType} push`, async () => {
    const { participant, run } = await server.insertEnrolment({ status: 'attending', ...buildInterval(20) });
    await registerDevice(participant, { [flagName]: true });
    await server.insertEvaluation(run);
    await server.insertEvaluation(run, { opensAt: formatHoursFromNow(1) });
    await server.insertMessage({ audience: 'run', runId: run.id });
    assert.deepEqual(
      (await collectPushes(participant.id)).map((push) => push.data.type),
      [expectedType],
    );
  });
}

test("a device token that another participant registers receives only that participant's pushes", async () => {
  const [first, second] = [await server.insertParticipant(), await server.insertParticipant()];
  for (const participant of [first, second]) {
    await registerDevice(participant, { pushMessages: true }, 'shared');
  }
  for (const participant of [first, second]) {
    await server.insertMessage({ participantId: participant.id, title: participant.id });
  }
  assert.deepEqual(
    (await collectPushes('shared')).map((push) => push.title),
    [second.id],
  );
  assert.deepEqual((await first.api.get('/me/prefs')).body.deviceTokens, []);
});

test('there is one reminder per start time of the first session, and none after cancellation', async () => {
  const { participant, run } = await server.insertEnrolment({
    ...buildInterval(1, 100),
    sessions: [buildInterval(25), buildInterval(50)],
  });
  const moveFirstSession = (startHour) =>
    server.importRows({ sessions: [{ ...run.sessions[0], ...buildInterval(startHour) }] });
  const countReminders = async () => (await collectPushes(participant.id)).length;
  await registerDevice(participant, { pushReminders: true });
  assert.equal(await countReminders(), 0);
  await moveFirstSession(23);
  assert.deepEqual([await countReminders(), await countReminders()], [1, 1]);
  await moveFirstSession(22);
  assert.equal(await countReminders(), 2);
  await server.enrolParticipant(participant, run, 'cancelled');
  await moveFirstSession(21);
  assert.equal(await countReminders(), 2);
});

test('a reminder that the sender fails to send is sent by the next run', async (context) => {
  const sendPushesMock = context.mock.method(pushSender, 'sendPushes', () =>
    Promise.reject(new Error('vendor unavailable')),
  );
  const { participant } = await server.insertEnrolment(buildInterval(5));
  await registerDevice(participant, { pushReminders: true });
  await assert.rejects(server.runPeriodicTask('sendDueReminders'), /vendor unavailable/);
  sendPushesMock.mock.restore();
  assert.equal((await collectPushes(participant.id)).length, 1);
});

test('sign-out and revocation stop pushes', async () => {
  const [signedOut, revoked] = [await server.insertParticipant(), await server.insertParticipant()];
  for (const participant of [signedOut, revoked]) await registerDevice(participant, { pushMessages: true });
  await server.api.post('/auth/logout').send({ refreshToken: signedOut.refreshToken });
  await server.runAdmin('revoke', revoked.email);
  await server.insertMessage({ audience: 'all' });
  assert.deepEqual([await collectPushes(signedOut.id), await collectPushes(revoked.id)], [[], []]);
});

test('an import without notify delivers its messages but causes no push', async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'completed' });
  const evaluation = await server.insertEvaluation(run, { opensAt: formatHoursFromNow(1) });
  await registerDevice(participant, { pushMessages: true, pushEvaluations: true });
  await server.importRows(
    { evaluations: [{ ...evaluation, opensAt: formatHoursFromNow(-1) }] },
    { notify: false },
  );
  await server.insertMessage({ participantId: participant.id }, { notify: false });
  assert.deepEqual(await collectPushes(participant.id), []);
  assert.deepEqual(await listItems(participant, '/messages', 'title'), ['Welcome']);
});
