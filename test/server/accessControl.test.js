import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { listRoutes } from '../../server/routes/listRoutes.js';
import { assertApiError } from '../support/assertions.js';
import { createImage } from '../support/images.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const { participant: owner, run } = await server.insertEnrolment({ status: 'completed' });
const [other, revoked] = [await server.insertParticipant(), await server.insertParticipant()];
await server.enrolParticipant(revoked, run, 'completed');
await server.runAdmin('revoke', revoked.email);

const certificate = await server.insertCertificate({ participant: owner, run });
const evaluation = await server.insertEvaluation(run);
const message = await server.insertMessage({ participantId: owner.id });
const publicCourse = await server.insertCourse();
const { course } = run;
const photo = await createImage(8, 8).jpeg().toBuffer();
const { avatarUrl } = (await owner.api.put('/me/avatar').attach('avatar', photo, 'a.jpg')).body;
await owner.api.put('/me/device-token').send({ token: 'owner-device' });
await owner.api.put(`/wishlist/${course.uuid}`);
await server.importRows({ courses: [{ ...course, bookable: false }] });

// `statuses` are the owner's and the other participant's. `ownText` must occur in the owner's response only.
const ROUTE_TABLE = {
  'get /me': { ownText: owner.email },
  'patch /me': { body: { marketingOptIn: true }, ownText: owner.email },
  'get /me/avatar/:id': { url: avatarUrl, statuses: [200, 404] },
  'put /me/avatar': { file: photo, ownText: owner.email },
  'delete /me/avatar': { ownText: owner.email },
  'get /me/versions': {},
  'get /me/prefs': { ownText: 'owner-device' },
  'put /me/prefs': { body: { pushMessages: true }, ownText: 'owner-device' },
  'put /me/device-token': { body: { token: 'new-device' }, statuses: [204, 204] },
  'get /me/enrolments': { ownText: run.uuid },
  'get /documents': { url: `/documents?runId=${run.uuid}`, ownText: certificate.uuid },
  'get /documents/:id/file': { url: `/documents/${certificate.uuid}/file`, statuses: [200, 404] },
  'get /evaluations': { ownText: evaluation.uuid },
  'post /evaluations/:id/response': {
    url: `/evaluations/${evaluation.uuid}/response`,
    body: { answers: { useful: 5 } },
    statuses: [201, 404],
  },
  'get /messages': { ownText: message.uuid },
  'get /messages/:id': { url: `/messages/${message.uuid}`, statuses: [200, 404] },
  'put /messages/:id/read': { url: `/messages/${message.uuid}/read`, statuses: [204, 404] },
  'put /messages/read': { body: { upToMessageId: message.uuid }, statuses: [204, 404] },
  'get /courses': { url: `/courses?city=${publicCourse.city}` },
  'get /courses/filters': {},
  'get /courses/:id': { url: `/courses/${course.uuid}`, statuses: [200, 404] },
  'get /wishlist': { ownText: course.uuid },
  'put /wishlist/:courseId': { url: `/wishlist/${course.uuid}`, statuses: [204, 404] },
  'delete /wishlist/:courseId': { url: `/wishlist/${course.uuid}`, statuses: [204, 204] },
};

test('the table has every participant route, and only the expected routes are public', () => {
  const listRouteNames = (access) =>
    listRoutes(server.dependencies)
      .filter((route) => route.access === access)
      .map((route) => `${route.method} ${route.path}`)
      .sort();
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), listRouteNames('participant'));
  assert.deepEqual(
    listRouteNames('public').filter((name) => !name.includes(' /auth/')),
    [
      'get /',
      'get /health',
      'get /openapi.json',
      'get /privacy',
      'get /provider',
      'get /unsubscribe',
      'post /resubscribe',
      'post /unsubscribe',
    ],
  );
});

for (const [routeName, { url, body, file, ownText, statuses = [200, 200] }] of Object.entries(ROUTE_TABLE)) {
  test(`${routeName} as nobody, a revoked participant, another participant and the owner`, async () => {
    const [method, routePath] = routeName.split(' ');
    function sendRequest(api) {
      const request = api[method](url ?? routePath);
      return file ? request.attach('avatar', file, 'a.jpg') : request.send(body);
    }

    await assertApiError(sendRequest(supertest(server.url)), 401, 'invalid_access_token');
    await assertApiError(sendRequest(revoked.api), 403, 'access_revoked');
    const otherResponse = await sendRequest(other.api);
    const ownerResponse = await sendRequest(owner.api);
    assert.deepEqual([ownerResponse.status, otherResponse.status], statuses);
    if (ownText) {
      assert.deepEqual(
        [ownerResponse, otherResponse].map(({ text }) => text.includes(ownText)),
        [true, false],
      );
    }
  });
}
