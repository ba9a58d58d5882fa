import { coalesceCalls } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { selectGivenAnswers } from '@/utils/domain/evaluations';
import { isRejection } from '@/utils/errors';
import { listUnsentAnswers } from '@/utils/evaluationDrafts';
import { hasEqualJson } from '@/utils/hasEqualJson';

/** Submits evaluations and keeps their drafts, which are stored apart from the cache. */
export function createEvaluationService({ api, cache, storage, toasts }) {
  const store = createStore({ draftsById: {} });
  const storeDrafts = coalesceCalls(() =>
    storage.writeValue('evaluationDrafts', store.getState().draftsById).catch(toasts.showError),
  );
  const getDraft = (evaluationId) => store.getState().draftsById[evaluationId] ?? {};
  const listEvaluations = () => cache.getResource('evaluations')?.items ?? [];
  const findEvaluation = (evaluationId) => listEvaluations().find(({ id }) => id === evaluationId);
  const showWarning = (messageKey) => toasts.showToast({ messageKey, tone: 'warning' });

  function setDraft(evaluationId, draft) {
    store.setState({ draftsById: { ...store.getState().draftsById, [evaluationId]: draft } });
    storeDrafts();
  }

  function saveDraftAnswer(evaluationId, questionId, answer) {
    setDraft(evaluationId, { ...getDraft(evaluationId), [questionId]: answer });
  }

  function filterDraft(evaluationId, keepsQuestion) {
    const entries = Object.entries(getDraft(evaluationId)).filter(([questionId]) =>
      keepsQuestion(questionId),
    );
    setDraft(evaluationId, entries.length > 0 ? Object.fromEntries(entries) : undefined);
  }

  function discardDraftAnswers(evaluationId, questionIds) {
    filterDraft(evaluationId, (questionId) => !questionIds.includes(questionId));
  }

  async function postAnswers(evaluationId, answers) {
    try {
      const response = await api.sendRequest(`/evaluations/${evaluationId}/response`, {
        method: 'POST',
        body: { answers },
      });
      cache.updateResource('evaluations', ({ items }) => ({
        items: items.map((item) => (item.id === evaluationId ? { ...item, response } : item)),
      }));
    } catch (error) {
      // A rejection means that the cached evaluation is out of date: answered, closed or changed.
      if (isRejection(error)) await cache.fetchResource('evaluations');
      throw error;
    }
  }

  async function submitDraft(evaluationId) {
    const questions = findEvaluation(evaluationId)?.questions ?? [];
    const answers = selectGivenAnswers(questions, getDraft(evaluationId));
    try {
      await postAnswers(evaluationId, answers);
    } catch (error) {
      if (error.code === 'validation_failed') {
        showWarning('evaluation.questionsChanged');
        return;
      }
      if (error.code !== 'already_submitted') throw error;
      if (
        !hasEqualJson(selectGivenAnswers(questions, findEvaluation(evaluationId).response.answers), answers)
      ) {
        showWarning('evaluation.alreadyAnswered');
      }
    }
  }

  // A response also arrives through a sync, when the answer to its submission was lost.
  function discardSubmittedAnswers() {
    for (const evaluation of listEvaluations()) {
      const draft = store.getState().draftsById[evaluation.id];
      if (!draft || !evaluation.response) continue;
      const unsentIds = listUnsentAnswers(evaluation, draft, Date.now()).map(({ questionId }) => questionId);
      filterDraft(evaluation.id, (questionId) => unsentIds.includes(questionId));
      toasts.dismissToast(evaluation.id);
    }
  }

  // A draft does not say which answers were typed, so a chosen option that has gone would count as unsent text.
  function discardRemovedOptions({ id, questions }) {
    const draft = getDraft(id);
    const listChosenIds = (formQuestions = []) =>
      formQuestions
        .filter((question) => question.options.includes(draft[question.id]))
        .map((question) => question.id);
    const keptIds = listChosenIds(findEvaluation(id)?.questions);
    const removedIds = listChosenIds(questions).filter((questionId) => !keptIds.includes(questionId));
    if (removedIds.length > 0) discardDraftAnswers(id, removedIds);
  }

  function startService() {
    let previousEvaluations = [];
    function pruneDrafts() {
      previousEvaluations.forEach(discardRemovedOptions);
      previousEvaluations = listEvaluations();
      discardSubmittedAnswers();
    }
    pruneDrafts();
    return [cache.subscribeToResource('evaluations', pruneDrafts)];
  }

  async function restoreState() {
    store.setState({ draftsById: (await storage.readValue('evaluationDrafts')) ?? {} });
  }

  return { store, restoreState, startService, saveDraftAnswer, discardDraftAnswers, submitDraft };
}
