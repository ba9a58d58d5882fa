import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listRoutes } from '../../server/routes/listRoutes.js';
import { assertApiError, listItems } from '../support/assertions.js';
import { createImage } from '../support/images.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const adminApi = await server.createAdminApi();
const routes = listRoutes(server.dependencies);

test("every /admin route refuses a participant's token, a revoked key and no key", async () => {
  const participant = await server.insertParticipant();
  const apiKey = (await server.runAdmin('create-api-key', 'nightly')).stdout.trim().split('\n').at(-1);
  await server.api.get('/admin/exports/consents').auth(apiKey, { type: 'bearer' }).expect(200);
  await server.api.get('/me').auth(apiKey, { type: 'bearer' }).expect(401);
  assert.equal((await server.dumpDatabase()).includes(apiKey), false);
  await server.runAdmin('revoke-api-key', 'nightly');

  const adminRoutes = routes.filter((route) => route.path.startsWith('/admin/'));
  assert.ok(adminRoutes.length >= 9);
  for (const { method, path } of adminRoutes) {
    for (const token of [participant.accessToken, apiKey, '']) {
      await assertApiError(server.api[method](path).auth(token, { type: 'bearer' }), 401, 'invalid_api_key');
    }
  }
});

test('POST /admin/import reports counts, and errors by row', async () => {
  const participants = [{ id: 41, email: 'json@example.com', fullName: 'Json', note: 'ignored' }];
  const { body } = await adminApi.post('/admin/import').send({ participants }).expect(200);
  assert.deepEqual(body.participants, { createdCount: 1, updatedCount: 0, unchangedCount: 0 });
  assert.deepEqual(body.ignoredColumns, [{ file: 'participants', columns: ['note'] }]);

  const invalidBody = { participants: [...participants, { id: 42, email: 'other@example.com' }] };
  const { details } = await assertApiError(
    adminApi.post('/admin/import').send(invalidBody),
    400,
    'validation_failed',
  );
  assert.deepEqual(details, [
    { file: 'participants', row: 2, column: 'fullName', value: '', message: 'is required' },
  ]);
  assert.deepEqual(
    (await adminApi.post('/admin/import?skipInvalid=true').send(invalidBody).expect(200)).body.errors,
    details,
  );
});

test('a dry run lists what would be sent and stores nothing; a misspelt option is refused', async () => {
  const { participant, run } = await server.insertEnrolment();
  const rows = { enrolments: [{ participantId: participant.id, runId: run.id, status: 'cancelled' }] };
  const { body } = await adminApi.post('/admin/import?dryRun').send(rows).expect(200);
  await adminApi.post('/admin/import?dry-run=true').send(rows).expect(400);
  assert.deepEqual(body.outgoing, [{ email: participant.email, title: 'Booking cancelled' }]);
  assert.deepEqual(await listItems(participant, '/me/enrolments', 'status'), ['confirmed']);
  assert.deepEqual(await server.listEmails(participant.email), []);
});

test('PUT /admin/documents/:id stores a certificate, and inspect explains why it is hidden', async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'attending' });
  const fields = {
    runId: run.id,
    participantId: participant.id,
    kind: 'certificate',
    name: 'Kursbevis – Åse',
  };
  const { body } = await adminApi
    .put('/admin/documents/C1')
    .field(fields)
    .attach('file', Buffer.from('content'), 'c.pdf')
    .expect(200);
  assert.deepEqual([body.documents.createdCount, body.hiddenCertificateCount], [1, 1]);

  const inspection = JSON.parse((await server.runAdmin('inspect', participant.email)).stdout);
  assert.equal(inspection.documents[0].visibility, 'hidden: the enrolment is attending, not completed');
  assert.doesNotMatch(JSON.stringify(inspection), /argon2/);
  await adminApi.get(`/admin/participants/${participant.id}`).expect(200, inspection);

  await server.enrolParticipant(participant, run, 'completed');
  const [certificate] = await listItems(participant, '/documents');
  const download = await participant.api.get(`/documents/${certificate.id}/file`).responseType('blob');
  assert.deepEqual([certificate.name, download.body.toString()], ['Kursbevis – Åse', 'content']);
});

test('invite sends an invitation at once, except to a revoked participant', async () => {
  const participant = await server.insertParticipant();
  await server.runAdmin('invite', participant.email);
  await adminApi.post(`/admin/participants/${participant.id}/invitation`).expect(202);
  assert.equal((await server.listEmails(participant.email)).length, 2);
  await adminApi
    .put(`/admin/participants/${participant.id}/access`)
    .send({ accessStatus: 'revoked' })
    .expect(204);
  await participant.api.get('/me').expect(403);
  await adminApi.post(`/admin/participants/${participant.id}/invitation`).expect(400);
});

test('erase leaves nothing in the database, the queue or storage, and an import does not undo it', async (context) => {
  const initialPaths = await server.listStoredPaths();
  const participant = await server.insertParticipant({ fullName: 'Erasable Name' });
  const { run } = await server.insertEnrolment({ participant, status: 'completed' });
  await server.insertCertificate({ participant, run });
  await participant.api.put('/me/avatar').attach('avatar', await createImage(8, 8).png().toBuffer(), 'a.png');
  await participant.api.patch('/me').send({ marketingOptIn: true });
  await participant.api.put(`/wishlist/${run.course.uuid}`);
  const { uuid } = await server.insertEvaluation(run);
  await participant.api
    .post(`/evaluations/${uuid}/response`)
    .send({ answers: { useful: 1, comment: 'Erasable answer' } })
    .expect(201);
  server.mailbox.isAvailable = false;
  context.after(() => (server.mailbox.isAvailable = true));
  await server.api.post('/auth/forgot').send({ email: participant.email });
  await server.waitForJobs();

  await adminApi.delete(`/admin/participants/${participant.id}`).expect(204);
  const { id, email, fullName } = participant;
  const report = await server.importRows({
    participants: [{ id, email, fullName }],
    enrolments: [{ participantId: id, runId: run.id, status: 'completed' }],
  });

  assert.equal(report.erasedRowCount, 2);
  const dump = await server.dumpDatabase();
  assert.deepEqual(
    [run.id, id, participant.uuid, 'Erasable'].filter((text) => dump.includes(text)),
    [run.id],
  );
  assert.deepEqual(await server.listStoredPaths(), initialPaths);
});

test('GET /openapi.json describes every route and the import columns', async () => {
  const { paths } = (await server.api.get('/openapi.json').expect(200)).body;
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
  const { items } =
    paths['/admin/import'].post.requestBody.content['application/json'].schema.properties.enrolments;
  assert.deepEqual(items.required, ['participantId', 'runId', 'status']);
  assert.deepEqual(items.properties.status.enum, [
    'confirmed',
    'attending',
    'completed',
    'cancelled',
    'no_show',
  ]);
});
