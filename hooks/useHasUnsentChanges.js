import { useAccount } from './useAccount';
import { useEvaluations } from './useEvaluations';
import { useStore } from './useStore';

/** Returns whether signing out now would discard something that the server does not have. */
export function useHasUnsentChanges() {
  const { evaluations, inbox, wishlist } = useAccount();
  const { openEvaluations } = useEvaluations();
  const hasDraft = useStore(evaluations.store, ({ draftsById }) =>
    openEvaluations.some(({ id }) => draftsById[id]),
  );
  const hasUnsentRead = useStore(inbox.store, ({ changes }) => changes.length > 0);
  const hasUnsentWishlistChange = useStore(wishlist.store, ({ unsentCount }) => unsentCount > 0);
  return hasDraft || hasUnsentRead || hasUnsentWishlistChange;
}
