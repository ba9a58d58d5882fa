import { useAccount } from './useAccount';
import { useEvaluations, useUnsentEvaluationIds } from './useEvaluations';
import { useStore } from './useStore';

/** Returns whether signing out now would discard something that the server does not have. */
export function useHasUnsentChanges() {
  const { evaluations, pendingChanges } = useAccount();
  const { openEvaluations, answeredEvaluations } = useEvaluations();
  const hasDraft = useStore(evaluations.store, ({ draftsById }) =>
    [...openEvaluations, ...answeredEvaluations].some(({ id }) => draftsById[id]),
  );
  const hasUnsentText = useUnsentEvaluationIds().length > 0;
  const hasPendingChange = useStore(pendingChanges.store, (state) => Object.values(state).flat().length > 0);
  return hasDraft || hasUnsentText || hasPendingChange;
}
