import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listRoutes } from '../../server/routes/listRoutes.js';
import { createFakeServer, FAKE_PASSWORD } from '../support/fakeServer.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { createImage } from '../support/images.js';
import { buildInterval } from '../support/instants.js';
import {
  buildCourse,
  buildDocument,
  buildEnrolment,
  buildEvaluation,
  buildMessage,
} from '../support/records.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const routes = listRoutes(server.dependencies);
await server.insertCourse({ title: 'Welding' });

// Each function sets up an account with one enrolment, document and evaluation, and two messages.
const SERVER_SETUPS = {
  async real() {
    const { participant, run } = await server.insertEnrolment({
      status: 'completed',
      sessions: [buildInterval(72)],
    });
    await server.insertDocument(run);
    await server.insertEvaluation(run);
    for (const title of ['Older', 'Newer']) {
      await server.insertMessage({ participantId: participant.id, title });
    }
    return {
      fetch,
      credentials: { email: participant.email, password: TEST_PASSWORD },
      expireAccessTokens: server.expireAccessTokens,
      revokeAccess: () => server.runAdmin('revoke', participant.email),
    };
  },
  fake() {
    const fakeServer = Object.assign(createFakeServer(), { courses: [buildCourse()] });
    const enrolment = buildEnrolment({ status: 'completed', sessions: [buildInterval(72)] });
    const { participant } = Object.assign(fakeServer.active, {
      enrolments: [enrolment],
      documents: [buildDocument(enrolment)],
      evaluations: [buildEvaluation(enrolment)],
      messages: [buildMessage({ title: 'Newer' }), buildMessage({ title: 'Older' })],
    });
    return {
      ...fakeServer,
      credentials: { email: participant.email, password: FAKE_PASSWORD },
      revokeAccess: () => (participant.accessStatus = 'revoked'),
    };
  },
};

/** Signs in to `target`. `sendRequest` resolves with an error's code, or with a body that matches its schema. */
async function connectClient(target) {
  async function sendRequest(method, url, body) {
    const isJson = !(body instanceof FormData);
    const headers = {
      Authorization: `Bearer ${client.accessToken}`,
      ...(isJson && { 'Content-Type': 'application/json' }),
    };
    const response = await target.fetch(server.url + url, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) return `${response.status} ${(await response.json()).code}`;

    const isMatch = (route) =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replace(/:\w+/, '[\\w-]+')}(\\?|$)`).test(url);
    const schema = routes.find(isMatch).responses[response.status];
    assert.notEqual(schema, undefined, `status ${response.status} is not declared for ${url}`);
    if (!schema?.parse) return response.text();
    const payload = await response.json();
    assert.deepEqual(schema.parse(payload), payload);
    return payload;
  }

  const client = { ...target, sendRequest };
  return Object.assign(client, await sendRequest('POST', '/auth/login', target.credentials));
}

const CONTRACT_CASES = {
  async 'tokens expire, refresh and end at logout'({
    sendRequest,
    credentials,
    refreshToken,
    expireAccessTokens,
  }) {
    assert.equal(
      await sendRequest('POST', '/auth/login', { ...credentials, password: 'x' }),
      '401 invalid_credentials',
    );
    await expireAccessTokens();
    assert.equal(await sendRequest('GET', '/me'), '401 invalid_access_token');
    await sendRequest('POST', '/auth/refresh', { refreshToken });
    const tokens = await sendRequest('POST', '/auth/refresh', { refreshToken });
    assert.equal(await sendRequest('POST', '/auth/logout', tokens), '');
    assert.equal(await sendRequest('POST', '/auth/refresh', tokens), '401 invalid_refresh_token');
  },

  async 'a refresh token is invalid once its successor has been used'({ sendRequest, refreshToken }) {
    const successor = await sendRequest('POST', '/auth/refresh', { refreshToken });
    await sendRequest('POST', '/auth/refresh', successor);
    assert.equal(await sendRequest('GET', '/me'), '401 invalid_access_token');
    assert.equal(await sendRequest('POST', '/auth/refresh', { refreshToken }), '401 invalid_refresh_token');
  },

  async 'a version changes only with its resource'({ sendRequest }) {
    const versions = await sendRequest('GET', '/me/versions');
    await sendRequest('PUT', '/me/prefs', { pushMessages: true });
    const { prefs, ...otherVersions } = await sendRequest('GET', '/me/versions');
    assert.notEqual(prefs, versions.prefs);
    assert.deepEqual({ ...otherVersions, prefs: versions.prefs }, versions);
  },

  async 'revocation refuses requests, refresh and sign-in, but not public routes'({
    sendRequest,
    credentials,
    refreshToken,
    revokeAccess,
  }) {
    await revokeAccess();
    assert.equal(await sendRequest('GET', '/me'), '403 access_revoked');
    assert.equal(await sendRequest('POST', '/auth/refresh', { refreshToken }), '403 access_revoked');
    assert.equal(await sendRequest('POST', '/auth/login', credentials), '403 access_revoked');
    assert.deepEqual(await sendRequest('POST', '/auth/forgot', credentials), {});
    assert.equal((await sendRequest('GET', '/provider')).remotePushEnabled, false);
    assert.equal((await sendRequest('GET', '/health')).status, 'ok');
  },

  async 'a document belongs to the enrolment and downloads with its size'({ sendRequest }) {
    const [enrolment] = (await sendRequest('GET', '/me/enrolments')).items;
    const [document] = (await sendRequest('GET', '/documents')).items;
    assert.equal(document.runId, enrolment.run.id);
    assert.equal((await sendRequest('GET', `/documents/${document.id}/file`)).length, document.sizeBytes);
    assert.equal(await sendRequest('GET', `/documents/${randomUUID()}/file`), '404 not_found');
  },

  async 'an evaluation takes one response'({ sendRequest }) {
    const [{ id }] = (await sendRequest('GET', '/evaluations')).items;
    const postResponse = () => sendRequest('POST', `/evaluations/${id}/response`, { answers: { useful: 4 } });
    const response = await postResponse();
    assert.equal(await postResponse(), '409 already_submitted');
    assert.deepEqual((await sendRequest('GET', '/evaluations')).items[0].response, response);
  },

  async 'messages page and are marked read'({ sendRequest }) {
    const firstPage = await sendRequest('GET', '/messages?limit=1');
    const lastPage = await sendRequest('GET', `/messages?cursor=${firstPage.nextCursor}`);
    assert.deepEqual(
      [lastPage.items[0].title, lastPage.nextCursor, lastPage.unreadCount],
      ['Older', null, 2],
    );
    await sendRequest('PUT', '/messages/read', { upToMessageId: lastPage.items[0].id });
    assert.equal((await sendRequest('GET', `/messages/${firstPage.items[0].id}`)).readAt, null);
    await sendRequest('PUT', `/messages/${firstPage.items[0].id}/read`);
    assert.equal((await sendRequest('GET', '/messages')).unreadCount, 0);
  },

  async 'wishlist changes are idempotent'({ sendRequest }) {
    assert.deepEqual(Object.keys(await sendRequest('GET', '/courses/filters')), ['categories', 'cities']);
    const [course] = (await sendRequest('GET', '/courses?query=Weld')).items;
    for (const [method, expectedCourses] of [
      ['PUT', [course]],
      ['PUT', [course]],
      ['DELETE', []],
      ['DELETE', []],
    ]) {
      assert.equal(await sendRequest(method, `/wishlist/${course.id}`), '');
      assert.deepEqual(
        (await sendRequest('GET', '/wishlist')).items.map((item) => item.course),
        expectedCourses,
      );
    }
    assert.equal(await sendRequest('PUT', `/wishlist/${randomUUID()}`), '404 not_found');
  },

  async 'choices and the photo are stored'({ sendRequest }) {
    await sendRequest('PUT', '/me/device-token', { token: 'device' });
    await sendRequest('PUT', '/me/prefs', { pushMessages: true });
    assert.deepEqual(Object.values(await sendRequest('GET', '/me/prefs')), [
      false,
      true,
      false,
      true,
      ['device'],
    ]);
    assert.equal((await sendRequest('PATCH', '/me', { marketingOptIn: true })).marketingOptIn, true);
    const formData = new FormData();
    formData.append('avatar', new Blob([await createImage(8, 8).png().toBuffer()]));
    assert.match(
      (await sendRequest('PUT', '/me/avatar', formData)).avatarUrl,
      /^\/me\/avatar\/[\da-f-]{36}$/,
    );
    assert.equal((await sendRequest('DELETE', '/me/avatar')).avatarUrl, null);
  },
};

for (const [serverName, setUpServer] of Object.entries(SERVER_SETUPS)) {
  for (const [title, runCase] of Object.entries(CONTRACT_CASES)) {
    test(`${serverName} server: ${title}`, async () => runCase(await connectClient(await setUpServer())));
  }
}
