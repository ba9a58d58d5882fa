import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertApiError } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const postRefresh = (refreshToken) => server.api.post('/auth/refresh').send({ refreshToken });
const refreshTokens = async (refreshToken) => (await postRefresh(refreshToken).expect(200)).body;

test('an expired access token is refused and its refresh token yields a working one', async () => {
  const participant = await server.insertParticipant();
  await server.expireAccessTokens();
  await assertApiError(participant.api.get('/me'), 401, 'invalid_access_token');
  const { accessToken } = await refreshTokens(participant.refreshToken);
  await server.api.get('/me').auth(accessToken, { type: 'bearer' }).expect(200);
});

test('a refresh can be retried after a lost response, and only one chain survives', async () => {
  const { refreshToken } = await server.insertParticipant();
  const lostTokens = await refreshTokens(refreshToken);
  await server.expireAccessTokens();
  const retriedTokens = await refreshTokens(refreshToken);
  await refreshTokens(retriedTokens.refreshToken);
  await assertApiError(postRefresh(lostTokens.refreshToken), 401, 'invalid_refresh_token');
  await assertApiError(postRefresh(refreshToken), 401, 'invalid_refresh_token');
});

test('of two sibling refresh tokens used concurrently, exactly one succeeds', async () => {
  const { refreshToken } = await server.insertParticipant();
  const siblings = [await refreshTokens(refreshToken), await refreshTokens(refreshToken)];
  const responses = await Promise.all(siblings.map((tokens) => postRefresh(tokens.refreshToken)));
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 401]);
});

test('POST /auth/logout ends one authSession and can be repeated', async () => {
  const participant = await server.insertParticipant();
  const otherDevice = await server.signIn(participant);
  const { refreshToken } = participant;
  await server.api.post('/auth/logout').send({ refreshToken }).expect(204);
  await server.api.post('/auth/logout').send({ refreshToken }).expect(204);
  await participant.api.get('/me').expect(401);
  await assertApiError(postRefresh(refreshToken), 401, 'invalid_refresh_token');
  await otherDevice.api.get('/me').expect(200);
});

test('revoke takes effect on the next request, and reinstate requires a new sign-in', async () => {
  const participant = await server.insertParticipant();
  await server.runAdmin('revoke', participant.email.toUpperCase());
  await assertApiError(participant.api.get('/me'), 403, 'access_revoked');
  await assertApiError(postRefresh(participant.refreshToken), 403, 'access_revoked');
  await server.runAdmin('reinstate', participant.email);
  await participant.api.get('/me').expect(401);
  await (await server.signIn(participant)).api.get('/me').expect(200);
});

test('revoke names an unknown address and exits with status 1', async () => {
  assert.deepEqual(await server.runAdmin('revoke', 'nobody@example.com'), {
    exitCode: 1,
    stdout: '',
    stderr: 'No participant has the e-mail address or id nobody@example.com.\n',
  });
});
