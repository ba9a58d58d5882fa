import { hasAnswer } from './domain/evaluations';

/**
 * Returns the `{ questionId, label, text }` of each typed answer in `draft` that can no longer be submitted, because
 * `evaluation` has closed, is gone (null), has another response or has lost the question.
 */
export function listUnsentAnswers(evaluation, draft, nowMs) {
  const { questions = [], response, closesAt } = evaluation ?? {};
  const acceptsAnswers = !response && nowMs < Date.parse(closesAt);
  return Object.entries(draft ?? {}).flatMap(([questionId, text]) => {
    const question = questions.find(({ id }) => id === questionId);
    const isTyped = hasAnswer({ id: questionId, type: 'text' }, draft) && !question?.options.includes(text);
    const isKept = acceptsAnswers ? question?.type === 'text' : response?.answers[questionId] === text;
    return isTyped && !isKept ? { questionId, label: question?.label, text } : [];
  });
}
