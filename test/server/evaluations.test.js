import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertApiError, getImportErrors, listItems } from '../support/assertions.js';
import { formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';
import { TEST_QUESTIONS } from '../support/testQuestions.js';

const server = await startTestServer();
after(server.stop);

async function setUpEvaluation(enrolmentFields, evaluationFields) {
  const { participant, run } = await server.insertEnrolment({ status: 'completed', ...enrolmentFields });
  const evaluation = await server.insertEvaluation(run, evaluationFields);
  const postAnswers = (answers) =>
    participant.api.post(`/evaluations/${evaluation.uuid}/response`).send({ answers });
  return { participant, run, evaluation, postAnswers };
}

const listQuestionIds = async (participant) =>
  (await listItems(participant, '/evaluations'))[0].questions.map((question) => question.id);

test('a response is stored without blank answers and shown only to its author', async () => {
  const { participant, run, postAnswers } = await setUpEvaluation({ status: 'attending' });
  const classmate = await server.insertParticipant();
  await server.enrolParticipant(classmate, run, 'completed');
  const { body } = await postAnswers({ useful: 4, pace: 'Fast', comment: ' ' }).expect(201);
  assert.deepEqual(body.answers, { useful: 4, pace: 'Fast' });
  const [{ questions, response }] = await listItems(participant, '/evaluations');
  assert.deepEqual({ questions, response }, { questions: TEST_QUESTIONS, response: body });
  assert.deepEqual(await listItems(classmate, '/evaluations', 'response'), [null]);
});

test('concurrent submissions store one response', async () => {
  const { postAnswers } = await setUpEvaluation();
  const responses = await Promise.all([1, 2, 3, 4].map((useful) => postAnswers({ useful })));
  assert.deepEqual(responses.map(({ status, body }) => body.code ?? status).sort(), [
    201,
    ...Array(3).fill('already_submitted'),
  ]);
});

test('POST /evaluations/:id/response returns 409 outside opensAt to closesAt', async () => {
  for (const [opensHour, closesHour] of [
    [-2, -1],
    [1, 2],
  ]) {
    const { postAnswers } = await setUpEvaluation(
      {},
      { opensAt: formatHoursFromNow(opensHour), closesAt: formatHoursFromNow(closesHour) },
    );
    await assertApiError(postAnswers({ useful: 3 }), 409, 'evaluation_closed');
  }
});

for (const enrolmentFields of [
  { status: 'confirmed' },
  { status: 'cancelled' },
  { status: 'no_show' },
  { evaluationEnabled: false },
]) {
  test(`an evaluation is hidden with ${JSON.stringify(enrolmentFields)}`, async () => {
    const { participant, postAnswers } = await setUpEvaluation(enrolmentFields);
    assert.deepEqual(await listItems(participant, '/evaluations'), []);
    await assertApiError(postAnswers({ useful: 3 }), 404, 'not_found');
  });
}

test('missing, out-of-range, unknown and over-long answers are refused', async () => {
  const { postAnswers } = await setUpEvaluation();
  const invalidAnswers = [
    { useful: undefined },
    { useful: 6 },
    { useful: '3' },
    { pace: 'Other' },
    { unknown: 1 },
    { comment: 'x'.repeat(2001) },
  ];
  for (const answers of invalidAnswers) {
    await assertApiError(postAnswers({ useful: 3, ...answers }), 400, 'validation_failed');
  }
  await postAnswers({ useful: 3, comment: 'x'.repeat(2000) }).expect(201);
});

test("a form's rows replace it whole, in row order", async () => {
  const { participant, evaluation } = await setUpEvaluation();
  const [useful, , comment] = evaluation.questions;
  await server.importRows({ questions: [comment, { ...useful, type: 'choice', options: 'Yes | No' }] });
  assert.deepEqual(await listQuestionIds(participant), ['comment', 'useful']);
});

test('an import cannot change the type or options of an answered question, or move its evaluation', async () => {
  const { evaluation, postAnswers } = await setUpEvaluation();
  await postAnswers({ useful: 4, pace: 'Fast' }).expect(201);
  const [useful, pace, comment] = evaluation.questions;
  const questions = [
    { ...useful, type: 'text' },
    { ...pace, options: ['A', 'B'] },
    { ...comment, type: 'rating' },
  ];
  const evaluations = [{ ...evaluation, runId: (await server.insertRun()).id }];
  const errors = [
    ...(await getImportErrors(server.importRows({ questions }))),
    ...(await getImportErrors(server.importRows({ evaluations }))),
  ];
  assert.deepEqual(
    errors.map((error) => error.column),
    ['type', 'options', 'runId'],
  );
});

test('an answered question that leaves its form stays with the answers only', async () => {
  const { participant, run, evaluation, postAnswers } = await setUpEvaluation();
  const classmate = await server.insertParticipant();
  await server.enrolParticipant(classmate, run, 'completed');
  await postAnswers({ useful: 4, pace: 'Fast' }).expect(201);
  await server.importRows({ questions: [evaluation.questions[0]] });
  assert.deepEqual(await listQuestionIds(participant), ['useful', 'pace']);
  assert.deepEqual(await listQuestionIds(classmate), ['useful']);
});

test('skipInvalid leaves a form whole when one of its rows is invalid', async () => {
  const { participant, evaluation } = await setUpEvaluation();
  const [useful, pace] = evaluation.questions;
  const report = await server.importRows(
    { questions: [pace, { ...useful, type: 'slider' }] },
    { skipInvalid: true },
  );
  assert.equal(report.skippedRowCount, 2);
  assert.deepEqual(await listQuestionIds(participant), ['useful', 'pace', 'comment']);
});

test('a group is small until five people can answer', async () => {
  const { participant, run } = await setUpEvaluation();
  for (const status of ['attending', 'completed', 'completed', 'cancelled', 'no_show']) {
    await server.enrolParticipant(await server.insertParticipant(), run, status);
  }
  assert.deepEqual(await listItems(participant, '/evaluations', 'isSmallGroup'), [true]);
  await server.enrolParticipant(await server.insertParticipant(), run, 'attending');
  assert.deepEqual(await listItems(participant, '/evaluations', 'isSmallGroup'), [false]);
});
