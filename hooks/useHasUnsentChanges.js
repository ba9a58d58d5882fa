import { useAccount } from './useAccount';
import { useEvaluations } from './useEvaluations';
import { useStore } from './useStore';

/** Returns whether signing out now would discard something that the server does not have. */
export function useHasUnsentChanges() {
  const { evaluations, pendingChanges } = useAccount();
  const { openEvaluations } = useEvaluations();
  const hasDraft = useStore(evaluations.store, ({ draftsById }) =>
    openEvaluations.some(({ id }) => draftsById[id]),
  );
  const hasPendingChange = useStore(pendingChanges.store, (state) => Object.values(state).flat().length > 0);
  return hasDraft || hasPendingChange;
}
