import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createImage } from '../support/images.js';
import { countConnections, runDuringImport, runWhileWriteIsBlocked } from '../support/locks.js';
import { INVITATION_SUBJECT, startOutboxTestServer } from '../support/outbox.js';
import { extractPasswordToken } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const NEW_PASSWORD = 'another long password';

const server = await startOutboxTestServer({ after });

async function requestPasswordToken(participant) {
  await server.requestReset(participant);
  return extractPasswordToken((await server.listEmails(participant.email)).at(-1));
}

const setPassword = (token) => server.api.post('/auth/reset').send({ token, password: NEW_PASSWORD });
const signIn = (email) => server.api.post('/auth/login').send({ email, password: NEW_PASSWORD });

async function insertOpenEvaluation() {
  const { participant, run } = await server.insertEnrolment({ status: 'completed' });
  const evaluation = await server.insertEvaluation(run);
  const submitResponse = () =>
    participant.api
      .post(`/evaluations/${evaluation.uuid}/response`)
      .send({ answers: { useful: 5, comment: 'Good' } })
      .expect(201);
  return { ...evaluation, participant, submitResponse };
}

test('a participant whom an import has updated can change their consent, choices and photo', async () => {
  const { id, api } = await server.insertParticipant();
  const photoBytes = await createImage(10, 10).png().toBuffer();
  await runDuringImport(server, { participants: [{ id, fullName: 'Renamed Person' }] }, {}, async () => {
    await api.patch('/me').send({ marketingOptIn: true }).expect(200);
    await api.put('/me/prefs').send({ emailMessages: false }).expect(200);
    await api.put('/me/avatar').attach('avatar', photoBytes, 'photo.png').expect(200);
  });

  const { fullName, marketingOptIn, avatarUrl } = (await api.get('/me')).body;
  assert.deepEqual([fullName, marketingOptIn], ['Renamed Person', true]);
  await api.get(avatarUrl).expect(200);
  assert.equal((await api.get('/me/prefs')).body.emailMessages, false);
});

test('a participant whom an import has updated and booked can choose their first password', async () => {
  const [invitee] = await server.importInvitees(await server.insertRun(), 1);
  const token = await requestPasswordToken(invitee);
  const rowsByType = {
    participants: [{ id: invitee.id, fullName: 'Renamed Person' }],
    enrolments: [{ participantId: invitee.id, runId: (await server.insertRun()).id, status: 'confirmed' }],
  };
  await runDuringImport(server, rowsByType, {}, () => setPassword(token).expect(204));
  await signIn(invitee.email).expect(200);
});

for (const dryRun of [false, true]) {
  test(`a password chosen during an import (dryRun: ${dryRun}) of a new address lasts only if the address stays`, async () => {
    const { participant } = await server.insertEnrolment();
    const token = await requestPasswordToken(participant);
    const email = `new-${participant.email}`;
    await runDuringImport(server, { participants: [{ id: participant.id, email }] }, { dryRun }, () =>
      setPassword(token).expect(204),
    );

    await signIn(participant.email).expect(dryRun ? 200 : 401);
    await signIn(email).expect(401);
    assert.deepEqual(await server.listSubjects({ email }), dryRun ? [] : [INVITATION_SUBJECT]);
  });
}

test('a question that is answered while an import deletes it is only hidden', async () => {
  const { questions, participant, submitResponse } = await insertOpenEvaluation();
  await runDuringImport(server, { questions: questions.slice(0, 1) }, {}, submitResponse);

  const [evaluation] = (await participant.api.get('/evaluations')).body.items;
  assert.deepEqual(
    evaluation.questions.map(({ id }) => id),
    ['useful', 'comment'],
  );
});

test('a question that is answered while an import redefines it rejects the import', async () => {
  const { questions, submitResponse } = await insertOpenEvaluation();
  const redefinedQuestions = questions.with(0, { ...questions[0], label: 'How boring was it?' });
  await assert.rejects(
    runDuringImport(server, { questions: redefinedQuestions }, {}, submitResponse),
    (error) => /has been answered/.test(error.details[0].message),
  );
});

test('an evaluation that is answered while an import gives it another form rejects the import', async () => {
  const { id, submitResponse } = await insertOpenEvaluation();
  const { formId } = await insertOpenEvaluation();
  const startImport = () => server.importRows({ evaluations: [{ id, formId }] });
  await assert.rejects(runWhileWriteIsBlocked(server, 'message', startImport, submitResponse), (error) =>
    /has responses/.test(error.details[0].message),
  );
});

test('marking a message read succeeds while an import deletes it', async () => {
  const participant = await server.insertParticipant();
  const { id, uuid } = await server.insertMessage({ participantId: participant.id });
  const startImport = () => server.importRows({ messages: [{ id, deleted: true }] });
  let pendingStatus;
  await runWhileWriteIsBlocked(server, 'participant', startImport, async () => {
    pendingStatus = participant.api.put(`/messages/${uuid}/read`).then(({ status }) => status);
    await waitUntil(() =>
      countConnections(server, "wait_event = 'transactionid' AND application_name = 'courseday lock waits'"),
    );
  });
  assert.equal(await pendingStatus, 204);
});
