import { coalesceCalls } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { selectGivenAnswers } from '@/utils/domain/evaluations';
import { isRejection } from '@/utils/errors';
import { hasEqualJson } from '@/utils/hasEqualJson';

/** Submits evaluations and keeps their drafts, which are stored apart from the cache. */
export function createEvaluationService({ api, cache, storage, toasts }) {
  const store = createStore({ draftsById: {} });
  const storeDrafts = coalesceCalls(() =>
    storage.writeValue('evaluationDrafts', store.getState().draftsById).catch(toasts.showError),
  );

  function setDraft(evaluationId, draft) {
    store.setState({ draftsById: { ...store.getState().draftsById, [evaluationId]: draft } });
    storeDrafts();
  }

  function saveDraftAnswer(evaluationId, questionId, answer) {
    setDraft(evaluationId, { ...store.getState().draftsById[evaluationId], [questionId]: answer });
  }

  async function submitDraft({ id, questions }) {
    const answers = selectGivenAnswers(questions, store.getState().draftsById[id] ?? {});
    try {
      const response = await api.sendRequest(`/evaluations/${id}/response`, {
        method: 'POST',
        body: { answers },
      });
      cache.updateResource('evaluations', ({ items }) => ({
        items: items.map((evaluation) => (evaluation.id === id ? { ...evaluation, response } : evaluation)),
      }));
    } catch (error) {
      // A rejection means that the cached evaluation is out of date: answered, closed or changed.
      if (isRejection(error)) await cache.fetchResource('evaluations');
      if (error.code !== 'already_submitted') throw error;
      const { response } = cache.getResource('evaluations').items.find((evaluation) => evaluation.id === id);
      if (!hasEqualJson(selectGivenAnswers(questions, response.answers), answers)) {
        toasts.showToast({
          message: 'You had already answered. Those answers are the ones that count.',
          tone: 'warning',
        });
      }
    }
    setDraft(id, undefined);
  }

  async function restoreState() {
    store.setState({ draftsById: (await storage.readValue('evaluationDrafts')) ?? {} });
  }

  return { store, restoreState, saveDraftAnswer, submitDraft };
}
