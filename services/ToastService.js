import { createEmitter } from '@/utils/createEmitter';
import { CancelledError, describeError, isRejection } from '@/utils/errors';

export function createToastService(system) {
  const { subscribe, emit } = createEmitter();

  /** Tells the user about `error`, with a Retry action when `onRetry` could succeed. */
  function showError(error, onRetry, message = describeError(error)) {
    if (error instanceof CancelledError) return;
    const action = onRetry && !isRejection(error) ? { label: 'Retry', onPress: onRetry } : undefined;
    emit({ message, tone: 'error', action });
  }

  /** Runs `operation` and shows its failure with a Retry action that runs it again. */
  function runWithRetry(operation) {
    return operation().catch((error) => showError(error, () => runWithRetry(operation)));
  }

  return {
    subscribe,
    showError,
    runWithRetry,
    /** Shows `{ message, tone, action }`: `tone` is a colour name, `action` is `{ label, onPress }`. */
    showToast: emit,
    showPermissionDenial(permissionName) {
      const action = { label: 'Open settings', onPress: system.openSettings };
      emit({ message: `${permissionName} access is off.`, tone: 'warning', action });
    },
  };
}
