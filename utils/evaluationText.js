import { formatDeadline } from './scheduleText';

/** Returns the name that tells `evaluation` from the others of its run in `evaluations`; undefined if it has none. */
export function getDistinctName(evaluation, evaluations) {
  const runEvaluations = evaluations.filter(({ runId }) => runId === evaluation.runId);
  if (runEvaluations.length < 2) return undefined;
  return evaluation.title ?? `Evaluation ${runEvaluations.findIndex(({ id }) => id === evaluation.id) + 1}`;
}

export function formatAnswerDeadline({ closesAt }, run, nowMs) {
  return `Answer by ${formatDeadline(closesAt, nowMs, run?.venue.timeZone)}`;
}
