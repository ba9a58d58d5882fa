import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertApiError } from '../support/assertions.js';
import { generateId, TEST_PASSWORD } from '../support/fixtures.js';
import { extractPasswordToken, startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const NEW_PASSWORD = 'a different password';
const postReset = (token, password = NEW_PASSWORD) =>
  server.api.post('/auth/reset').send({ token, password });
const postForgot = (email) => server.api.post('/auth/forgot').send({ email }).expect(202);

async function requestToken({ email }) {
  await postForgot(email).set('Host', 'other.example.com');
  return extractPasswordToken((await server.listEmails(email)).at(-1));
}

async function importNewParticipant({ status = 'confirmed', ...fields } = {}) {
  const id = generateId();
  const participant = { id, email: `${id}@example.com`, fullName: 'New Person', ...fields };
  const run = await server.insertRun();
  await server.importRows({
    participants: [participant],
    enrolments: [{ participantId: id, runId: run.id, status }],
  });
  return participant;
}

test('a reset link that a mail scanner has requested still works, once', async () => {
  const participant = await server.insertParticipant();
  const token = await requestToken(participant);
  await server.api.head('/auth/reset').query({ token }).expect(200);
  await server.api
    .get('/auth/reset')
    .query({ token })
    .expect(200, /Choose a password/);
  const responses = await Promise.all([postReset(token), postReset(token)]);
  assert.deepEqual(responses.map((response) => response.status).sort(), [204, 400]);
  await server.signIn({ email: participant.email, password: NEW_PASSWORD });
});

test('a reset ends every authSession and voids every other link', async () => {
  const participant = await server.insertParticipant();
  const olderToken = await requestToken(participant);
  await postReset(await requestToken(participant)).expect(204);
  await participant.api.get('/me').expect(401);
  await assertApiError(postReset(olderToken), 400, 'invalid_reset_token');
});

test('a password outside 10 to 128 characters is refused without using up the link', async () => {
  const token = await requestToken(await server.insertParticipant());
  await assertApiError(postReset(token, 'x'.repeat(9)), 400, 'validation_failed');
  await assertApiError(postReset(token, 'x'.repeat(129)), 400, 'validation_failed');
  await postReset(token, 'short')
    .type('form')
    .expect(400, /role="alert">\s*Use 10 to 128 characters/);
  await postReset(token, 'x'.repeat(128))
    .type('form')
    .expect(200, /Your password is saved/);
});

test('an expired link offers a form that sends a new one', async () => {
  const participant = await server.insertParticipant();
  const token = await requestToken(participant);
  await server.database.query("UPDATE password_token SET expires_at = expires_at - interval '1 hour'");
  await server.api
    .get('/auth/reset')
    .query({ token })
    .expect(400, /Send a new link/);
  await postForgot(participant.email)
    .type('form')
    .expect(/Check your e-mail/);
  assert.equal((await server.listEmails(participant.email)).length, 2);
});

test('a sixth reset request in an hour is refused, whether or not the address has an account', async () => {
  const { email } = await server.insertParticipant();
  for (const address of [email, 'unknown@example.com']) {
    const requests = Array.from({ length: 7 }, () =>
      server.api.post('/auth/forgot').send({ email: address }),
    );
    const statuses = (await Promise.all(requests)).map((response) => response.status);
    assert.deepEqual(statuses.sort(), [202, 202, 202, 202, 202, 429, 429]);
  }
  assert.equal((await server.listEmails(email)).length, 5);
  assert.deepEqual(await server.listEmails('unknown@example.com'), []);
  await server.api
    .post('/auth/forgot')
    .type('form')
    .send({ email })
    .expect('Retry-After', /^\d+$/)
    .expect(429, /No new link was sent/);
});

test('GET / is a page that leads to the app and to a password', async () => {
  await server.api
    .get('/')
    .expect('Content-Type', /html/)
    .expect(200, /Open Courseday.*\/auth\/forgot/s);
});

test('GET /auth/forgot is a form, which keeps a mistyped address beside its error', async () => {
  await server.api
    .get('/auth/forgot')
    .expect('Content-Type', /html/)
    .expect(200, /Send link/);
  await server.api
    .post('/auth/forgot')
    .type('form')
    .send({ email: 'kim@example' })
    .expect(400, /value="kim@example".*Enter a valid e-mail address/s);
});

test('a password form that is submitted twice says both times that it is saved', async () => {
  const { email } = await server.insertParticipant();
  const token = await requestToken({ email });
  const submitForm = () =>
    postReset(token)
      .type('form')
      .expect(200, /Your password is saved/);
  await Promise.all([submitForm(), submitForm()]);
  const device = await server.signIn({ email, password: NEW_PASSWORD });
  await submitForm();
  await device.api.get('/me').expect(200);
});

test('a used link neither sets another password nor confirms a second guess', async () => {
  const { email } = await server.insertParticipant();
  const token = await requestToken({ email });
  await postReset(token).type('form').expect(200);
  await postReset(token, 'yet another password')
    .type('form')
    .expect(400, /This link has expired/);
  await postReset(token)
    .type('form')
    .expect(400, /This link has expired/);
  await server.signIn({ email, password: NEW_PASSWORD });
});

test('a participant with an upcoming enrolment is invited once, with their name as text', async () => {
  const participant = await importNewParticipant({ fullName: '<b>Kim, other@example.com' });
  await server.importRows({ participants: [participant] });
  const emails = await server.listEmails(participant.email);
  assert.deepEqual(
    emails.map((email) => email.subject),
    ['Your courses with Northgate Training'],
  );
  assert.match(emails[0].html, /Hello &lt;b&gt;Kim/);
  await server.database.query("UPDATE password_token SET expires_at = expires_at - interval '13 days'");
  await postReset(extractPasswordToken(emails[0])).expect(204);
});

test('a former participant is not invited but can get a first password', async () => {
  const participant = await importNewParticipant({ status: 'completed' });
  assert.deepEqual(await server.listEmails(participant.email), []);
  await postReset(await requestToken(participant)).expect(204);
});

test('a revoked participant receives neither an invitation nor a reset link', async () => {
  const { email } = await importNewParticipant({ accessStatus: 'revoked' });
  await postForgot(email);
  assert.deepEqual(await server.listEmails(email), []);
});

test('a changed email clears the password, links and authSessions, and invites the new address', async () => {
  const { participant } = await server.insertEnrolment();
  const token = await requestToken(participant);
  const email = `${generateId()}@example.com`;
  await server.importRows({ participants: [{ id: participant.id, fullName: 'Test Person', email }] });
  await participant.api.get('/me').expect(401);
  await postReset(token).expect(400);
  await server.api.post('/auth/login').send({ email, password: TEST_PASSWORD }).expect(401);
  assert.equal((await server.listEmails(email)).length, 1);
});

test('the log holds no token or password', async () => {
  const participant = await server.insertParticipant();
  const token = await requestToken(participant);
  await server.api.get('/auth/reset').query({ token });
  await server.api.post('/auth/login').type('json').send(`{"password":"${TEST_PASSWORD}`).expect(400);
  const log = server.logLines.join('');
  assert.match(log, /"route":"\/auth\/reset"/);
  for (const secret of [token, participant.accessToken, participant.refreshToken, TEST_PASSWORD]) {
    assert.equal(log.includes(secret), false);
  }
});
