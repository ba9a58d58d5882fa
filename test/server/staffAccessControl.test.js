import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listRoutes } from '../../server/routes/listRoutes.js';
import { listStaffRoutes } from '../../server/routes/staff/createStaffRouter.js';
import { createApiKey } from '../../server/services/apiKeys.js';
import { removeStaffMember } from '../../server/services/staffMembers.js';
import {
  createStaffClient,
  getRedirectPath,
  readFieldValue,
  requestStaffToken,
  signInStaff,
} from '../support/staffSession.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const [owner, colleague, removed] = [
  await signInStaff(server),
  await signInStaff(server),
  await signInStaff(server),
];
await removeStaffMember(server.dependencies.storage, removed.email);
const anonymous = createStaffClient(server.url, { cookie: '', csrfToken: owner.csrfToken });
const apiKey = await createApiKey(server.database, 'test');

const { participant, run } = await server.insertEnrolment();
const document = await server.insertDocument(run);
const message = await server.insertMessage({ participantId: participant.id });
const FILES = { 'venues.csv': 'id,name,address\nV1,Hall,1 Road\n' };
const MESSAGE = { title: 'Title', body: 'Text' };

const stageFiles = async (path) => (await getRedirectPath(owner.uploadFiles(path, FILES))).split('/').at(-1);
const materialId = await stageFiles(`/staff/runs/${run.id}/materials`);
const importId = await stageFiles('/staff/import');
const waitForImport = () => owner.waitForResult(`/staff/uploads/${importId}`);
const outcomeHash = readFieldValue(await waitForImport(), 'outcomeHash');

const ROUTE_TABLE = {
  'get /staff': {},
  'get /staff/activity': {},
  'get /staff/runs': {},
  'get /staff/runs/:id': { id: run.id },
  'post /staff/runs/:id/invitations': { id: run.id },
  'post /staff/runs/:id/messages': { id: run.id, fields: MESSAGE },
  'post /staff/runs/:id/certificates': { id: run.id, files: FILES },
  'post /staff/runs/:id/materials': { id: run.id, files: FILES },
  'get /staff/participants': {},
  'get /staff/participants/:id': { id: participant.id },
  'post /staff/participants/:id/messages': { id: participant.id, fields: MESSAGE },
  'post /staff/participants/:id/invite': { id: participant.id },
  'post /staff/participants/:id/revoke': { id: (await server.insertParticipant({ id: 'revoked' })).id },
  'post /staff/participants/:id/reinstate': { id: 'revoked' },
  'post /staff/messages/withdraw': { fields: { id: message.id } },
  'get /staff/documents/:id/file': { id: document.id },
  'post /staff/documents/withdraw': { fields: { id: document.id } },
  'get /staff/import': {},
  'get /staff/uploads/:id': { id: materialId, isPrivate: true },
  'get /staff/uploads/:id/files/:index': { id: materialId, index: 0, isPrivate: true },
  'post /staff/uploads/:id/publish': {
    id: materialId,
    fields: { audience0: 'run', name0: 'A' },
    isPrivate: true,
  },
  'post /staff/uploads/:id/check': { id: importId, isPrivate: true },
  'post /staff/uploads/:id/apply': { id: importId, fields: { outcomeHash }, isPrivate: true },
  'post /staff/uploads/:id/discard': { id: await stageFiles(`/staff/runs/${run.id}/materials`) },
  'get /staff/evaluations': {},
  'get /staff/exports/:name': { name: 'participants' },
  'post /staff/import': { files: FILES },
  'post /staff/sign-out': {},
};

const STATE_QUERY = `
  SELECT (SELECT count(*) FROM staff_action) AS actions, (SELECT count(*) FROM staff_token) AS tokens,
         (SELECT count(*) FROM message) AS messages, (SELECT count(*) FROM document) AS documents,
         (SELECT count(*) FROM participant WHERE access_status = 'active') AS participants,
         (SELECT count(*) + sum(attempt_number) FROM staged_upload) AS uploads`;

test('the table has every staff route, and only the sign-in routes are public', () => {
  const listRouteNames = (isPublic) =>
    listStaffRoutes(server.dependencies)
      .filter((route) => Boolean(route.isPublic) === isPublic)
      .map((route) => `${route.method} ${route.path}`)
      .sort();
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), listRouteNames(false));
  assert.deepEqual(listRouteNames(true), [
    'get /staff/link',
    'get /staff/sign-in',
    'post /staff/link',
    'post /staff/sign-in',
  ]);
});

test('the cookie opens no API route, also as a bearer token', async () => {
  for (const { method, path } of listRoutes(server.dependencies).filter(
    ({ access }) => access !== 'public',
  )) {
    await owner.api[method](path).expect(401);
    await server.api[method](path).auth(owner.cookie.split('=')[1], { type: 'bearer' }).expect(401);
  }
});

test('the sign-in forms refuse a submission from another site', async () => {
  const fields = { email: colleague.email, token: await requestStaffToken(server, colleague.email) };
  for (const path of ['/staff/sign-in', '/staff/link']) {
    await anonymous.submitForm(path, fields).set('Origin', 'https://other.example').expect(403);
  }
  await anonymous.submitForm('/staff/link', fields).set('Origin', 'https://courses.example.com').expect(303);
});

for (const [routeName, { fields, files, isPrivate, ...params }] of Object.entries(ROUTE_TABLE)) {
  test(`${routeName} serves only a signed-in staff member on the staff pages`, async () => {
    const [method, pattern] = routeName.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
    function sendRequest(client) {
      if (method === 'get') return client.api.get(path);
      return files ? client.uploadFiles(path, files) : client.submitForm(path, fields);
    }
    const expectedState = await server.database.queryRow(STATE_QUERY);

    for (const request of [
      sendRequest(anonymous),
      sendRequest(removed),
      ...[participant.accessToken, apiKey].flatMap((token) => [
        sendRequest(anonymous).auth(token, { type: 'bearer' }),
        sendRequest(createStaffClient(server.url, { ...owner, cookie: `staff_session=${token}` })),
      ]),
    ]) {
      assert.match(await getRedirectPath(request), /^\/staff\/sign-in/);
    }
    if (method === 'post') {
      for (const csrfToken of ['', colleague.csrfToken]) {
        await sendRequest(createStaffClient(server.url, { ...owner, csrfToken })).expect(403);
      }
      for (const headers of [
        { Origin: 'https://other.example' },
        { Origin: 'null' },
        { 'Sec-Fetch-Site': 'same-site' },
      ]) {
        await sendRequest(owner).set(headers).expect(403);
      }
    }
    if (isPrivate) await sendRequest(colleague).expect(404);
    assert.deepEqual(await server.database.queryRow(STATE_QUERY), expectedState);

    const { headers } = await sendRequest(owner).expect(method === 'get' ? 200 : 303);
    assert.equal(headers['cache-control'], 'no-store');
    const assertState = method === 'get' ? assert.deepEqual : assert.notDeepEqual;
    assertState(await server.database.queryRow(STATE_QUERY), expectedState);
    if (headers.location?.startsWith('/staff/uploads/')) await owner.waitForResult(headers.location);
  });
}
