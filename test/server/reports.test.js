import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { assertApiError } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const adminApi = await server.createAdminApi();
const run = await server.insertRun({
  instructor: 'Sam',
  venue: { timeZone: 'Asia/Tokyo' },
  startsAt: '2026-05-04',
  endsAt: '2026-05-04',
});
const evaluation = await server.insertEvaluation(run, { id: 'E1' });
const participants = [];
for (const answers of [
  { useful: 5, comment: '=1+1' },
  { useful: 4, pace: 'Fast', comment: 'Très\nbien\u001b[2J' },
  null,
]) {
  const participant = await server.insertParticipant();
  await server.enrolParticipant(participant, run, 'completed');
  if (answers) {
    await participant.api.post(`/evaluations/${evaluation.uuid}/response`).send({ answers }).expect(201);
  }
  participants.push(participant);
}

async function readExport(exportName) {
  const { text } = await adminApi.get(`/admin/exports/${exportName}?runId=${run.id}`).expect(200);
  assert.equal((await server.runAdmin('export', exportName, '--run', run.id)).stdout, text);
  assert.equal(text[0], '\uFEFF');
  return parse(text, { bom: true, columns: true });
}

test('the evaluation export escapes formulas and does not identify respondents', async () => {
  const rows = await readExport('evaluations');
  assert.deepEqual(rows.map((row) => row.answer).sort(), ["'=1+1", '4', '5', 'Fast', 'Très\nbien\u001b[2J']);
  const { responseNumber, ...row } = rows.find(({ answer }) => answer === 'Fast');
  assert.deepEqual(row, {
    runId: run.id,
    course: 'First Aid',
    runDate: '2026-05-04',
    instructor: 'Sam',
    evaluationId: 'E1',
    questionId: 'pace',
    type: 'choice',
    question: 'How was the pace?',
    answer: 'Fast',
  });
});

test('the consent export has each change once, with its source', async () => {
  const [participant] = participants;
  await participant.api.patch('/me').send({ marketingOptIn: true });
  await participant.api.patch('/me').send({ marketingOptIn: true });
  await server.runAdmin('opt-out', participant.email);
  const rows = await readExport('consents');
  assert.deepEqual(
    rows.map((row) => [row.marketingOptIn, row.source, row.isCurrent]),
    [
      ['true', 'participant', 'false'],
      ['false', 'staff', 'true'],
    ],
  );
});

test('the participant and wishlist exports are restricted to the run', async () => {
  const outsider = await server.insertParticipant();
  for (const participant of [outsider, participants[0]]) {
    await participant.api.put(`/wishlist/${run.course.uuid}`);
  }
  const rows = await readExport('participants');
  assert.equal(rows.length, 3);
  assert.equal(
    Object.keys(rows[0]).join(),
    'id,email,fullName,accessStatus,marketingOptIn,invitedAt,lastSignInAt',
  );
  assert.deepEqual(
    (await readExport('wishlists')).map((row) => row.participantId),
    [participants[0].id],
  );
  await assertApiError(adminApi.get('/admin/exports/participants?runId=unknown'), 404, 'not_found');
});

test('report shows the response rate, charts and read counts, without control characters', async () => {
  const message = await server.insertMessage({ audience: 'run', runId: run.id });
  await participants[0].api.put(`/messages/${message.uuid}/read`);
  const lines = (await server.runAdmin('report', run.id)).stdout.split('\n');
  const expectedLines = [
    'Evaluation E1: 2 of 3 answered (67%)',
    'How useful was it? (average 4.5)',
    `  5 ${'█'.repeat(15)}${'░'.repeat(15)} 1`,
    '  - Très bien [2J',
    '  Welcome: read by 1 of 3',
  ];
  assert.deepEqual(
    lines.filter((line) => expectedLines.includes(line)),
    expectedLines,
  );
  const { body } = await adminApi.get(`/admin/runs/${run.id}/report`).expect(200);
  assert.deepEqual(body.evaluations[0].questions[1].counts, [
    { answer: 'Slow', count: 0 },
    { answer: 'Fast', count: 1 },
  ]);
});
