import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { buildInterval } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

async function insertForm(labels = ['How was the lunch?', 'How was the room?']) {
  const formId = generateId('form');
  const questions = labels.map((label, index) => ({ formId, id: `q${index}`, type: 'rating', label }));
  await server.importRows({ questions });
  return { formId, questions };
}

/** Inserts a participant who attends a run of a course with a form. */
async function insertAttendance(runFields = buildInterval(-2)) {
  const form = await insertForm();
  const course = { evaluationFormId: form.formId };
  return { ...form, ...(await server.insertEnrolment({ status: 'attending', course, ...runFields })) };
}

async function submitResponse(participant) {
  const [{ id }] = await listItems(participant, '/evaluations');
  await participant.api
    .post(`/evaluations/${id}/response`)
    .send({ answers: { q0: 2 } })
    .expect(201);
}

async function listLabels(participant) {
  return (await listItems(participant, '/evaluations', 'questions')).flat().map(({ label }) => label);
}

test('the label of an answered question changes only with forceLabels', async () => {
  const { participant, questions } = await insertAttendance();
  await submitResponse(participant);
  const importLabels = (labels, options) =>
    server.importRows(
      { questions: questions.map((question, index) => ({ ...question, label: labels[index] })) },
      options,
    );

  const errors = await getImportErrors(importLabels(['How was the instructor?', 'How was the hall?']));
  assert.deepEqual(
    errors.map(({ row, column }) => [row, column]),
    [[1, 'label']],
  );
  assert.match(errors[0].message, /has been answered.*--force-labels/);

  await importLabels(['How was lunch?', 'How was the hall?'], { forceLabels: true });
  assert.deepEqual(await listLabels(participant), ['How was lunch?', 'How was the hall?']);
});

test('a partial row amends its form, which keeps its other questions and their order', async () => {
  const { participant, formId } = await insertAttendance();
  await server.importRows({
    questions: [
      { formId, id: 'q2', type: 'text', label: 'Anything else?' },
      { formId, id: 'q1', lowLabel: 'Poor', highLabel: 'Excellent' },
    ],
  });
  assert.deepEqual(await listLabels(participant), [
    'How was the lunch?',
    'How was the room?',
    'Anything else?',
  ]);
  const [{ questions }] = await listItems(participant, '/evaluations');
  assert.deepEqual([questions[1].lowLabel, questions[1].highLabel], ['Poor', 'Excellent']);
});

test("a course's form gives a run an evaluation from its last session until 14 days after its end, which follows a move", async () => {
  const { participant, run } = await insertAttendance({
    startsAt: '2091-01-08 09:00',
    endsAt: '2091-01-10 16:00',
    sessionDays: 'daily',
  });
  const listPeriods = async () =>
    (await listItems(participant, '/evaluations')).map(({ id, opensAt, closesAt }) => [
      id,
      opensAt,
      closesAt,
    ]);
  const [id] = await listItems(participant, '/evaluations', 'id');
  assert.deepEqual(await listPeriods(), [[id, '2091-01-10T09:00:00.000Z', '2091-01-24T16:00:00.000Z']]);

  await server.importRows({ runs: [{ id: run.id, endsAt: '2091-01-12 16:00' }] });
  assert.deepEqual(await listPeriods(), [[id, '2091-01-12T09:00:00.000Z', '2091-01-26T16:00:00.000Z']]);
});

test("an imported evaluation replaces the course's, which returns when that one is deleted", async () => {
  const { participant, run } = await insertAttendance();
  const { id } = await server.insertEvaluation(run, { title: 'Day 1' });
  assert.deepEqual(await listItems(participant, '/evaluations', 'title'), ['Day 1']);
  await server.importRows({ evaluations: [{ id, deleted: true }] });
  assert.deepEqual(await listLabels(participant), ['How was the lunch?', 'How was the room?']);
});

test("changing or clearing a course's form affects only the evaluations without responses", async () => {
  const { participant, run } = await insertAttendance();
  const { participant: otherParticipant } = await server.insertEnrolment({
    status: 'attending',
    courseId: run.courseId,
  });
  await submitResponse(participant);

  await server.importRows({
    courses: [{ id: run.courseId, evaluationFormId: (await insertForm(['Useful?'])).formId }],
  });
  assert.deepEqual(await listLabels(otherParticipant), ['Useful?']);
  await server.importRows({ courses: [{ id: run.courseId, evaluationFormId: '' }] });
  assert.deepEqual(await listLabels(otherParticipant), []);
  assert.deepEqual(await listLabels(participant), ['How was the lunch?', 'How was the room?']);
});

test("a cancelled run loses the evaluation from its course's form", async () => {
  const { run } = await insertAttendance();
  await server.importRows({ runs: [{ id: run.id, cancelled: true }] });
  assert.deepEqual(
    await server.database.queryRows('SELECT FROM evaluation WHERE run_id = $1', [run.uuid]),
    [],
  );
});

test('an evaluation with a response cannot be deleted', async () => {
  const { participant, run, formId } = await insertAttendance();
  const { id } = await server.insertEvaluation(run, { formId });
  await submitResponse(participant);
  const [error] = await getImportErrors(server.importRows({ evaluations: [{ id, deleted: true }] }));
  assert.match(`${error.column} ${error.message}`, /^deleted .* has responses/);
});
