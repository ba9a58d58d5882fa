import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertApiError, listItems } from '../support/assertions.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);
const adminApi = await server.createAdminApi();

const postMerge = (id, otherId) => adminApi.post(`/admin/participants/${id}/merge`).send({ otherId });

async function insertPair() {
  const superseded = await server.insertParticipant({ fullName: 'Peter Zajac' });
  const current = await server.insertParticipant({ fullName: 'Piotr Zając' });
  return { superseded, current, mergePair: () => postMerge(superseded.id, current.id).expect(204) };
}

test('merge joins the bookings, documents, messages, responses and wishlist of both records', async () => {
  const { superseded, current } = await insertPair();
  const enrolment = await server.insertEnrolment({ participant: superseded, status: 'completed' });
  await server.enrolParticipant(current, enrolment.run);
  await server.insertEnrolment({ participant: current });
  const certificate = await server.insertCertificate(enrolment);
  const evaluation = await server.insertEvaluation(enrolment.run);
  const message = await server.insertMessage({ participantId: superseded.id });
  await superseded.api.put(`/messages/${message.uuid}/read`).expect(204);
  await superseded.api
    .post(`/evaluations/${evaluation.uuid}/response`)
    .send({ answers: { useful: 2 } })
    .expect(201);
  await superseded.api.patch('/me').send({ marketingOptIn: true }).expect(200);
  for (const { api } of [superseded, current]) {
    await api.put(`/wishlist/${enrolment.run.course.uuid}`).expect(204);
  }

  const { exitCode } = await server.runAdmin('merge', superseded.id, current.id);

  assert.equal(exitCode, 0);
  assert.deepEqual(await listItems(current, '/me/enrolments', 'status'), ['completed', 'confirmed']);
  assert.deepEqual(await listItems(current, '/documents', 'id'), [certificate.uuid]);
  assert.deepEqual((await listItems(current, '/evaluations', 'response'))[0].answers, { useful: 2 });
  assert.deepEqual(await listItems(current, '/wishlist', 'courseId'), [enrolment.run.course.uuid]);
  assert.notEqual((await current.api.get(`/messages/${message.uuid}`).expect(200)).body.readAt, null);
  assert.equal((await current.api.get('/me')).body.marketingOptIn, true);
});

test('only the credentials of otherId survive a merge', async () => {
  const { superseded, current, mergePair } = await insertPair();
  await mergePair();
  await superseded.api.get('/me').expect(401);
  await server.api.post('/auth/login').send({ email: superseded.email, password: TEST_PASSWORD }).expect(401);
  assert.equal((await (await server.signIn(current)).api.get('/me')).body.fullName, 'Piotr Zając');
});

test('rows under the superseded id reach the participant without changing the name or address', async () => {
  const { superseded, current, mergePair } = await insertPair();
  await mergePair();
  const run = await server.insertRun();
  await server.importRows({
    participants: [{ id: superseded.id, email: superseded.email, fullName: superseded.fullName }],
    enrolments: [{ participantId: superseded.id, runId: run.id, status: 'confirmed' }],
  });
  const { email, fullName, otherIds } = (await adminApi.get(`/admin/participants/${superseded.id}`)).body;
  assert.deepEqual([email, fullName, otherIds], [current.email, 'Piotr Zając', [superseded.id]]);
  assert.deepEqual(await listItems(current, '/me/enrolments', 'runId'), [run.uuid]);
});

test('a revocation under the superseded id applies, before or after the merge', async () => {
  for (const revokesFirst of [true, false]) {
    const { superseded, current, mergePair } = await insertPair();
    const { id, email, fullName } = superseded;
    if (!revokesFirst) await mergePair();
    await server.importRows({ participants: [{ id, email, fullName, accessStatus: 'revoked' }] });
    await mergePair();
    await assertApiError(current.api.get('/me'), 403, 'access_revoked');
  }
});

test('erasure covers both ids of a merged participant', async () => {
  const { superseded, current, mergePair } = await insertPair();
  await mergePair();
  await adminApi.delete(`/admin/participants/${superseded.id}`).expect(204);
  const participants = [superseded, current].map(({ id, email, fullName }) => ({ id, email, fullName }));
  assert.equal((await server.importRows({ participants })).erasedRowCount, 2);
  const databaseDump = await server.dumpDatabase();
  assert.deepEqual(
    participants.filter(({ id }) => databaseDump.includes(id)),
    [],
  );
});

test('merge refuses an unknown id and the same id twice', async () => {
  const { current } = await insertPair();
  await assertApiError(postMerge(current.id, 'unknown'), 404, 'not_found');
  await assertApiError(postMerge(current.id, current.id), 400, 'validation_failed');
});
