import { useCallback, useRef, useState } from 'react';

/** Tracks the asynchronous `action`. `runAction` never rejects, and ignores calls while one is pending. */
export function useAction(action) {
  const [state, setState] = useState({ status: 'idle', error: null });
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    async (...actionArguments) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setState({ status: 'pending', error: null });
      try {
        await action(...actionArguments);
        setState({ status: 'success', error: null });
      } catch (error) {
        setState({ status: 'error', error });
      }
      isRunningRef.current = false;
    },
    [action],
  );

  return {
    runAction,
    error: state.error,
    isPending: state.status === 'pending',
    isSuccess: state.status === 'success',
  };
}
