import { findStaffAction, insertStaffAction } from '../queries/staffActions.js';

/** Returns `dependencies` whose transactions end with `hook({ transaction, files }, result)`, before they commit. */
export function addCommitHook(dependencies, hook) {
  const extendTransactions = (owner) => ({
    ...owner,
    runTransaction: (callback) =>
      owner.runTransaction(async (transaction, files) => {
        const result = await callback(transaction, files);
        await hook({ transaction, files }, result);
        return result;
      }),
  });
  return {
    ...dependencies,
    database: extendTransactions(dependencies.database),
    storage: extendTransactions(dependencies.storage),
  };
}

/**
 * Runs `operation(dependencies)`, which must use exactly one transaction, and records `action` in that transaction.
 * `action` is `{ id, staffEmail, runId, participantId, formatSummary(result) }`. Repeating an `id` changes nothing.
 */
export async function runRecordedAction(dependencies, { formatSummary, ...action }, operation) {
  const isRecorded = () => findStaffAction(dependencies.database, action.id);
  async function recordAction({ transaction }, result) {
    if (!(await insertStaffAction(transaction, { ...action, summary: formatSummary(result) }))) {
      throw new Error(`staff action ${action.id} has already been recorded`);
    }
  }

  if (await isRecorded()) return;
  try {
    await operation(addCommitHook(dependencies, recordAction));
  } catch (error) {
    // A concurrent submission of the same form has committed, and this one has been rolled back.
    if (!(await isRecorded())) throw error;
  }
}
