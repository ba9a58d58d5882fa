import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createSignInLimits } from '../../server/services/signInLimits.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { extractPasswordToken, startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const getAttemptLimits = createSignInLimits(server.database);

const postLogin = (email, password, ipAddress) =>
  server.api.post('/auth/login').set('X-Forwarded-For', ipAddress).send({ email, password });

/** Records failed sign-ins without computing their password hashes. */
async function recordFailures(ipAddress, { addressCount, failureCount }) {
  for (let index = 0; index < addressCount; index += 1) {
    const limits = getAttemptLimits({ email: `${index}@example.com`, ipAddress });
    await Promise.all(Array.from({ length: failureCount }, limits.recordFailure));
  }
}

async function insertParticipantWithOldPassword() {
  const participant = await server.insertParticipant();
  await server.database.query("UPDATE account SET password_changed_at = now() - interval '1 hour'");
  return participant;
}

test('200 people on one network who each mistype three times can sign in', async () => {
  const { email } = await insertParticipantWithOldPassword();
  await recordFailures('192.0.2.1', { addressCount: 199, failureCount: 3 });
  for (const password of ['first', 'second', 'third']) {
    await postLogin(email, password, '192.0.2.1').expect(401);
  }
  await postLogin(email, TEST_PASSWORD, '192.0.2.1').expect(200);
});

test('failures at 500 addresses block a network, except for those followed by a sign-in', async () => {
  const { email } = await insertParticipantWithOldPassword();
  await recordFailures('192.0.2.2', { addressCount: 498, failureCount: 1 });
  await postLogin(email, 'incorrect', '192.0.2.2').expect(401);
  await postLogin(email, TEST_PASSWORD, '192.0.2.2').expect(200);

  await postLogin('a@example.com', 'incorrect', '192.0.2.2').expect(401);
  await postLogin('b@example.com', 'incorrect', '192.0.2.2').expect(401);
  await postLogin(email, TEST_PASSWORD, '192.0.2.2').expect(429);
  await postLogin(email, TEST_PASSWORD, '192.0.2.3').expect(200);
});

test('a new password works from a blocked network, where a wrong one discloses no account', async () => {
  const { email } = await insertParticipantWithOldPassword();
  await recordFailures('192.0.2.4', { addressCount: 200, failureCount: 10 });
  await postLogin(email, TEST_PASSWORD, '192.0.2.4').expect(429);

  await server.api.post('/auth/forgot').send({ email });
  const token = extractPasswordToken((await server.listEmails(email))[0]);
  await server.api.post('/auth/reset').send({ token, password: 'a different password' }).expect(204);
  await postLogin(email, 'incorrect', '192.0.2.4').expect(429);
  const { body } = await postLogin(email, 'a different password', '192.0.2.4').expect(200);
  assert.equal(body.participant.email, email);
});
