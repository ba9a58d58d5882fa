export const QUESTION_TYPES = ['rating', 'choice', 'text'];
export const RATING_VALUES = [1, 2, 3, 4, 5];
export const MAX_TEXT_ANSWER_LENGTH = 2000;

/** `evaluation` comes from GET /evaluations, which applies the rules about the enrolment and the run. */
export function isEvaluationOpen({ opensAt, closesAt, response }, nowMs) {
  return !response && Date.parse(opensAt) <= nowMs && nowMs < Date.parse(closesAt);
}

export function isValidAnswer(question, answer) {
  if (question.type === 'rating') return RATING_VALUES.includes(answer);
  if (question.type === 'choice') return question.options.includes(answer);
  return typeof answer === 'string' && answer.length <= MAX_TEXT_ANSWER_LENGTH;
}

export function hasAnswer(question, answers) {
  const answer = answers[question.id];
  return isValidAnswer(question, answer) && String(answer).trim() !== '';
}

/** Returns the entries of `answers` that validly answer one of `questions` and are not blank. */
export function selectGivenAnswers(questions, answers) {
  const answeredQuestions = questions.filter((question) => hasAnswer(question, answers));
  return Object.fromEntries(answeredQuestions.map(({ id }) => [id, answers[id]]));
}
