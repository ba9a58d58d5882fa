import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertApiError } from '../support/assertions.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { extractPasswordToken, startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const postLogin = (email, password, ipAddress = '192.0.2.1') =>
  server.api.post('/auth/login').set('X-Forwarded-For', ipAddress).send({ email, password });

async function failSignIns(email, attemptCount, ipAddress) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await postLogin(email, 'incorrect', ipAddress).expect(401);
  }
}

test('POST /auth/login ignores case and surrounding spaces in email', async () => {
  const { uuid } = await server.insertParticipant({ email: 'alex@example.com', fullName: 'Alex Example' });
  const { body } = await postLogin(' Alex@Example.COM ', TEST_PASSWORD).expect(200);
  const { updatedAt, ...participant } = body.participant;
  assert.deepEqual(participant, {
    id: uuid,
    email: 'alex@example.com',
    fullName: 'Alex Example',
    avatarUrl: null,
    marketingOptIn: false,
    locale: null,
    accessStatus: 'active',
  });
  await server.api.get('/me').auth(body.accessToken, { type: 'bearer' }).expect(200, body.participant);
});

test('POST /auth/login answers a wrong password, an unknown email and a missing password alike', async () => {
  const { email } = await server.insertParticipant();
  await server.importRows({ participants: [{ id: 'new', email: 'new@example.com', fullName: 'New' }] });
  for (const address of [email, 'unknown@example.com', 'new@example.com']) {
    await postLogin(address, 'incorrect').expect(401, {
      code: 'invalid_credentials',
      message: 'invalid credentials',
    });
  }
});

test('POST /auth/login discloses a revocation only after the right password', async () => {
  const { email } = await server.insertParticipant();
  await server.runAdmin('revoke', email);
  await assertApiError(postLogin(email, 'incorrect'), 401, 'invalid_credentials');
  const body = await assertApiError(postLogin(email, TEST_PASSWORD), 403, 'access_revoked');
  assert.equal(body.accessStatus, 'revoked');
});

test('10 failures block that account on that network only', async () => {
  const { email } = await server.insertParticipant();
  const otherParticipant = await server.insertParticipant();
  await failSignIns(email, 10, '2001:db8::1');
  await postLogin(email, TEST_PASSWORD, '2001:db8::2').expect(429).expect('Retry-After', /^\d+$/);
  await postLogin(otherParticipant.email, TEST_PASSWORD, '2001:db8::1').expect(200);
  await postLogin(email, TEST_PASSWORD, '192.0.2.2').expect(200);
});

test('concurrent guesses cannot bypass the failure limit', async () => {
  const { email } = await server.insertParticipant();
  const responses = await Promise.all(
    Array.from({ length: 80 }, (_, index) => postLogin(email, `guess ${index}`)),
  );
  assert.ok(responses.filter((response) => response.status === 429).length >= 40);
});

test('choosing a new password ends a lockout', async () => {
  const { email } = await server.insertParticipant();
  await failSignIns(email, 10);
  await server.api.post('/auth/forgot').send({ email });
  const token = extractPasswordToken((await server.listEmails(email))[0]);
  await server.api.post('/auth/reset').send({ token, password: 'a different password' }).expect(204);
  await postLogin(email, 'a different password').expect(200);
});

test('200 simultaneous sign-ins from one address all succeed', async () => {
  const { email } = await server.insertParticipant();
  const responses = await Promise.all(Array.from({ length: 200 }, () => postLogin(email, TEST_PASSWORD)));
  assert.deepEqual([...new Set(responses.map((response) => response.status))], [200]);
});
