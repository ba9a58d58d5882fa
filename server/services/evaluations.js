import {
  hasAnswer,
  isEvaluationOpen,
  isValidAnswer,
  selectGivenAnswers,
} from '../../utils/domain/evaluations.js';
import { ApiError, createValidationError, requireRecord } from '../errors.js';
import { findVisibleEvaluation, insertEvaluationResponse, lockEvaluation } from '../queries/evaluations.js';
import { acquireSharedTransactionLock, acquireTransactionLock } from '../queries/locks.js';
import { StaleReadError } from './exclusiveTransactions.js';

const FORM_LOCK_NAME = 'evaluation forms';

/**
 * Returns the ids that `listAnsweredIds(transaction, records)` gives, as a Set. Submissions go on meanwhile: if
 * another of `records` has an answer when the exclusive `transaction` is about to commit, it starts again.
 */
export async function readAnsweredIds(transaction, listAnsweredIds, records) {
  if (records.length === 0) return new Set();
  const answeredIds = new Set(await listAnsweredIds(transaction, records));
  const unansweredRecords = records.filter(({ id }) => !answeredIds.has(id));
  transaction.runBeforeCommit(async () => {
    await acquireTransactionLock(transaction, FORM_LOCK_NAME);
    if ((await listAnsweredIds(transaction, unansweredRecords)).length > 0) throw new StaleReadError();
  });
  return answeredIds;
}

function listAnswerErrors(questions, answers) {
  const invalidIds = Object.keys(answers).filter(
    (id) => !questions.some((question) => question.id === id && isValidAnswer(question, answers[id])),
  );
  const missingIds = questions
    .filter(
      (question) => question.required && !hasAnswer(question, answers) && !invalidIds.includes(question.id),
    )
    .map((question) => question.id);
  return [
    ...invalidIds.map((id) => ({
      field: `answers.${id}`,
      message: 'is not a valid answer to a question of this form',
    })),
    ...missingIds.map((id) => ({ field: `answers.${id}`, message: 'is required' })),
  ];
}

export function submitEvaluationResponse(database, { participantId, evaluationId, answers }) {
  return database.runTransaction(async (transaction) => {
    // In this order, as an import that deletes the evaluation takes them.
    await lockEvaluation(transaction, evaluationId);
    await acquireSharedTransactionLock(transaction, FORM_LOCK_NAME);
    const evaluation = requireRecord(await findVisibleEvaluation(transaction, participantId, evaluationId));
    if (evaluation.response) throw new ApiError('already_submitted');
    if (!isEvaluationOpen(evaluation, Date.now())) throw new ApiError('evaluation_closed');

    const answerErrors = listAnswerErrors(evaluation.questions, answers);
    if (answerErrors.length > 0) throw createValidationError(answerErrors);

    const givenAnswers = selectGivenAnswers(evaluation.questions, answers);
    const response = await insertEvaluationResponse(transaction, {
      participantId,
      evaluationId,
      answers: givenAnswers,
    });
    if (!response) throw new ApiError('already_submitted');
    return response;
  });
}
