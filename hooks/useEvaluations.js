import { isEvaluationOpen } from '@/utils/domain/evaluations';
import { listUnsentAnswers } from '@/utils/evaluationDrafts';
import { getDistinctName } from '@/utils/evaluationText';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useNow } from './useNow';
import { useResource } from './useResource';
import { useServices } from './useServices';
import { useStore } from './useStore';
import { useTranslation } from './useTranslation';

const useEvaluationList = () => useResource('evaluations').data?.items ?? [];

/** Returns the evaluations that are open now and those that are answered, in `runId` or in all runs. */
export function useEvaluations(runId) {
  const evaluations = useEvaluationList().filter((evaluation) => !runId || evaluation.runId === runId);
  const nowMs = useNow();
  return {
    openEvaluations: evaluations.filter((evaluation) => isEvaluationOpen(evaluation, nowMs)),
    answeredEvaluations: evaluations.filter((evaluation) => evaluation.response),
  };
}

export function useEvaluation(evaluationId) {
  return useResource('evaluations', ({ items }) => items.find(({ id }) => id === evaluationId) ?? null);
}

export function useDistinctName(evaluation) {
  const { i18n } = useTranslation();
  return getDistinctName(i18n, evaluation, useEvaluationList());
}

export function useEvaluationDraft(evaluation) {
  const { store, saveDraftAnswer, submitDraft } = useAccount().evaluations;
  const { toasts } = useServices();
  const { runAction, isPending } = useAction(() =>
    toasts.runWithRetry(() => submitDraft(evaluation.id), evaluation.id),
  );

  return {
    draftAnswers: useStore(store, (state) => state.draftsById[evaluation.id]) ?? {},
    setAnswer: (questionId, answer) => saveDraftAnswer(evaluation.id, questionId, answer),
    submitAnswers: runAction,
    isSubmitting: isPending,
  };
}

export function useUnsentAnswers(evaluationId) {
  const { store, discardDraftAnswers } = useAccount().evaluations;
  const { data: evaluation } = useEvaluation(evaluationId);
  const draft = useStore(store, (state) => state.draftsById[evaluationId]);
  const nowMs = useNow();
  const unsentAnswers = evaluation === undefined ? [] : listUnsentAnswers(evaluation, draft, nowMs);
  const questionIds = unsentAnswers.map((answer) => answer.questionId);
  return { unsentAnswers, discardUnsentAnswers: () => discardDraftAnswers(evaluationId, questionIds) };
}

/** Returns the ids of the closed or withdrawn evaluations whose draft has typed text. */
export function useUnsentEvaluationIds() {
  const draftsById = useStore(useAccount().evaluations.store, (state) => state.draftsById);
  const { data } = useResource('evaluations');
  const nowMs = useNow();
  return Object.keys(data ? draftsById : {}).filter((evaluationId) => {
    const evaluation = data.items.find(({ id }) => id === evaluationId);
    const isReachable = evaluation && (evaluation.response || isEvaluationOpen(evaluation, nowMs));
    return !isReachable && listUnsentAnswers(evaluation, draftsById[evaluationId], nowMs).length > 0;
  });
}
