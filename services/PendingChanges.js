import { createStore } from '@/utils/createStore';

/**
 * @typedef {object} PendingChange
 * @property {string} resourceName
 * @property {(data: object) => object} [applyChange] Returns the resource's data with the change. It must be
 *   idempotent, because a fetched copy may already include the change.
 */

/** Returns `data` as it will be once the server has confirmed `changes`. */
export function applyPendingChanges(data, changes = []) {
  return changes.reduce((result, { applyChange }) => applyChange?.(result) ?? result, data);
}

/**
 * Holds, by resource name, the changes that the server has not confirmed. `useResource` applies them to the
 * cached data, so that a fetch undoes none and a failure needs no rollback.
 */
export function createPendingChanges() {
  const store = createStore({});
  const listChanges = (resourceName) => store.getState()[resourceName] ?? [];

  /** Shows the PendingChange `change` until the returned function is called. */
  function addChange(change) {
    const { resourceName } = change;
    store.setState({ [resourceName]: [...listChanges(resourceName), change] });
    return () =>
      store.setState({ [resourceName]: listChanges(resourceName).filter((other) => other !== change) });
  }

  /** Shows the PendingChange `change` until `sendChange` has settled. */
  async function runChange(change, sendChange) {
    const removeChange = addChange(change);
    try {
      return await sendChange();
    } finally {
      removeChange();
    }
  }

  return { store, addChange, runChange };
}
