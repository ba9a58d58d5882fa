import { formatDeadline } from './scheduleText';

/** Returns the name that tells `evaluation` from the others of its run in `evaluations`; undefined if it has none. */
export function getDistinctName(i18n, evaluation, evaluations) {
  const runEvaluations = evaluations.filter(({ runId }) => runId === evaluation.runId);
  if (runEvaluations.length < 2) return undefined;
  const number = runEvaluations.findIndex(({ id }) => id === evaluation.id) + 1;
  return evaluation.title ?? i18n.t('evaluation.numberedTitle', { number });
}

export function formatAnswerDeadline(i18n, { closesAt }, run, nowMs) {
  return i18n.t('evaluation.deadline', {
    deadline: formatDeadline(i18n, closesAt, nowMs, run?.venue.timeZone),
  });
}
