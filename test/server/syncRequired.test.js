import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildInterval } from '../support/instants.js';
import { connectSocket } from '../support/sockets.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

const RESOURCE_PATHS = {
  enrolments: '/me/enrolments',
  documents: '/documents',
  evaluations: '/evaluations',
  messages: '/messages?limit=200',
  prefs: '/me/prefs',
  wishlist: '/wishlist',
  participant: '/me',
  provider: '/provider',
};

const importRow = (typeName, row, options) =>
  server.importRows({ [typeName]: [row] }, { notify: false, ...options });
const countSyncEvents = ({ events }) => events.filter(({ type }) => type === 'sync.required').length;

/** Returns the versions of `participant`, after checking that each is its resource's ETag. */
async function fetchVersions({ api }) {
  const { body: versions } = await api.get('/me/versions').expect(200);
  for (const [name, path] of Object.entries(RESOURCE_PATHS)) {
    await api.get(path).expect('ETag', `"${versions[name]}"`).expect('Cache-Control', 'no-store');
  }
  return versions;
}

async function insertScenario() {
  const { participant, run } = await server.insertEnrolment({
    status: 'attending',
    sessions: [buildInterval(72)],
  });
  const savedRun = await server.insertRun();
  await participant.api.put(`/wishlist/${savedRun.course.uuid}`).expect(204);
  const secondPhone = await server.signIn(participant);
  await secondPhone.api.put('/me/device-token').send({ token: participant.id }).expect(204);
  return {
    participant,
    secondPhone,
    run,
    savedRun,
    document: await server.insertDocument(run),
    evaluation: await server.insertEvaluation(run),
    message: await server.insertMessage({ audience: 'run', runId: run.id }),
  };
}

// Per write, the resources whose version it changes.
const WRITES = [
  [
    'a moved session',
    'enrolments',
    ({ run }) => importRow('sessions', { ...run.sessions[0], ...buildInterval(73) }),
  ],
  ['a renamed venue', 'enrolments', ({ run }) => importRow('venues', { ...run.venue, name: 'Dock House' })],
  ['a renamed course', 'enrolments', ({ run }) => importRow('courses', { ...run.course, title: 'Rescue' })],
  [
    'a replaced document',
    'documents',
    ({ run, document }) => server.insertDocument(run, { id: document.id, content: '%PDF-1.4 new' }),
  ],
  [
    'a withdrawn document',
    'documents',
    ({ document }) => importRow('documents', { id: document.id, deleted: true }),
  ],
  [
    'a reworded question',
    'evaluations',
    ({ evaluation }) => importRow('questions', { ...evaluation.questions[0], label: 'Useful?' }),
  ],
  [
    'a corrected message',
    'messages',
    ({ message }) => importRow('messages', { ...message, body: 'Corrected' }),
  ],
  ['a deleted message', 'messages', ({ message }) => importRow('messages', { ...message, deleted: true })],
  [
    'a new date of a saved course',
    'wishlist',
    ({ savedRun }) => importRow('runs', { ...savedRun, ...buildInterval(96) }),
  ],
  [
    'a removal from the wishlist',
    'wishlist',
    ({ secondPhone, savedRun }) => secondPhone.api.delete(`/wishlist/${savedRun.course.uuid}`),
  ],
  [
    'a preference',
    'prefs',
    ({ secondPhone }) => secondPhone.api.put('/me/prefs').send({ emailMessages: false }),
  ],
  [
    'the sign-out of a registered device',
    'prefs',
    ({ secondPhone: { refreshToken } }) => server.api.post('/auth/logout').send({ refreshToken }),
  ],
  [
    'consent to marketing',
    'participant',
    ({ secondPhone }) => secondPhone.api.patch('/me').send({ marketingOptIn: true }),
  ],
  [
    'an evaluation response',
    'evaluations',
    ({ secondPhone, evaluation }) =>
      secondPhone.api.post(`/evaluations/${evaluation.uuid}/response`).send({ answers: { useful: 4 } }),
  ],
];

const unaffectedScenario = await insertScenario();

for (const [title, expectedName, runWrite] of WRITES) {
  test(`${title} changes only the version of ${expectedName}, and only its participant is asked to sync`, async () => {
    const scenario = await insertScenario();
    const previousVersions = await fetchVersions(scenario.participant);
    const unaffectedConnection = await connectSocket(server, unaffectedScenario.participant);
    const connection = await connectSocket(server, scenario.participant);

    await runWrite(scenario);
    await waitUntil(() => countSyncEvents(connection) > 0);
    const versions = await fetchVersions(scenario.participant);
    assert.deepEqual(
      Object.keys(versions).filter((name) => versions[name] !== previousVersions[name]),
      [expectedName],
    );
    assert.deepEqual(unaffectedConnection.events, []);
  });
}

test('a corrected broadcast asks every connected app to sync', async () => {
  const connections = [];
  for (let index = 0; index < 12; index += 1) {
    connections.push(await connectSocket(server, await server.insertParticipant()));
  }
  const message = await server.insertMessage({ audience: 'all' });
  await importRow('messages', { ...message, body: 'Corrected' });
  for (const connection of connections) {
    assert.deepEqual(
      (await connection.waitForEvents(2)).map(({ type }) => type),
      ['message.new', 'sync.required'],
    );
  }
});

test('a document whose publishedAt arrives is announced and changes the version, without a write', async () => {
  const { participant, run } = await server.insertEnrolment();
  const document = await server.insertDocument(run, { publishedAt: buildInterval(24).startsAt });
  const previousVersions = await fetchVersions(participant);
  const connection = await connectSocket(server, participant);
  await server.database.query("UPDATE document SET published_at = now() + '3 seconds' WHERE id = $1", [
    document.uuid,
  ]);
  assert.deepEqual(await connection.waitForEvents(1), [{ type: 'sync.required' }]);
  assert.notEqual((await fetchVersions(participant)).documents, previousVersions.documents);
});

test('a server that stops closes its sockets with the code for a restart', async () => {
  const connection = await connectSocket(server, await server.insertParticipant());
  await server.stopServing();
  assert.equal(await connection.waitForClose(), 1012);
});
