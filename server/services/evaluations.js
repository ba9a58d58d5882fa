import {
  hasAnswer,
  isEvaluationOpen,
  isValidAnswer,
  selectGivenAnswers,
} from '../../utils/domain/evaluations.js';
import { ApiError, createValidationError, requireRecord } from '../errors.js';
import { findVisibleEvaluation, insertEvaluationResponse } from '../queries/evaluations.js';
import { acquireSharedTransactionLock, acquireTransactionLock } from '../queries/locks.js';

const FORM_LOCK_NAME = 'evaluation forms';

/** Makes submissions wait until `transaction` ends, so that no answer arrives for a form that it changes. */
export function suspendSubmissions(transaction) {
  return acquireTransactionLock(transaction, FORM_LOCK_NAME);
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
