import { isEvaluationOpen } from '@/utils/domain/evaluations';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Returns the evaluations that are open now and those that are answered, in `runId` or in all runs. */
export function useEvaluations(runId) {
  const { data } = useResource('evaluations');
  const nowMs = useNow();
  const evaluations = (data?.items ?? []).filter((evaluation) => !runId || evaluation.runId === runId);
  return {
    openEvaluations: evaluations.filter((evaluation) => isEvaluationOpen(evaluation, nowMs)),
    answeredEvaluations: evaluations.filter((evaluation) => evaluation.response),
  };
}

export function useEvaluation(evaluationId) {
  return useResource('evaluations', ({ items }) => items.find(({ id }) => id === evaluationId) ?? null);
}

export function useEvaluationDraft(evaluation) {
  const { store, saveDraftAnswer, submitDraft } = useAccount().evaluations;
  const { toasts } = useServices();
  const { runAction, isPending } = useAction(() => toasts.runWithRetry(() => submitDraft(evaluation)));

  return {
    draftAnswers: useStore(store, (state) => state.draftsById[evaluation.id]) ?? {},
    setAnswer: (questionId, answer) => saveDraftAnswer(evaluation.id, questionId, answer),
    submitAnswers: runAction,
    isSubmitting: isPending,
  };
}
