import { createStore } from '@/utils/createStore';
import { CancelledError, getErrorKey, isRejection } from '@/utils/errors';

const VISIBILITY_MS = 4000;
const VISIBILITY_WITH_ACTION_MS = 8000;

/**
 * The store's `toast` is null or `{ messageKey, parameters, tone, action, cause }`. `tone` is a colour name,
 * `action` is `{ labelKey, onPress }`, and `cause` is any value by which dismissToast identifies the toast.
 */
export function createToastService({ device, reportError }) {
  const store = createStore({ toast: null });
  let timeoutId;

  /** Removes `toast`, unless another has replaced it. */
  function removeToast(toast) {
    if (store.getState().toast !== toast) return;
    clearTimeout(timeoutId);
    store.setState({ toast: null });
  }

  function showToast(toast) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(removeToast, toast.action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS, toast);
    store.setState({ toast });
  }

  /** Removes the current toast if it was shown for `cause`. */
  function dismissToast(cause) {
    const { toast } = store.getState();
    if (toast?.cause === cause) removeToast(toast);
  }

  /** Tells the user about `error`, with a Retry action when `onRetry` could succeed. */
  function showError(error, onRetry, messageKey = getErrorKey(error), cause = onRetry) {
    reportError(error);
    if (error instanceof CancelledError) return;
    const action =
      onRetry && !isRejection(error) ? { labelKey: 'common.retry', onPress: onRetry } : undefined;
    showToast({ messageKey, tone: 'error', action, cause });
  }

  /** Runs `operation` and shows its failure, until the next attempt, with a Retry action. */
  function runWithRetry(operation, cause = runWithRetry) {
    dismissToast(cause);
    return operation().catch((error) =>
      showError(error, () => runWithRetry(operation, cause), undefined, cause),
    );
  }

  function showPermissionDenial(messageKey) {
    const action = { labelKey: 'common.openSettings', onPress: device.system.openSettings };
    showToast({ messageKey, tone: 'warning', action });
  }

  return { store, showToast, showError, showPermissionDenial, runWithRetry, dismissToast, removeToast };
}
