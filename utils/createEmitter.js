export function createEmitter() {
  const listeners = new Set();
  return {
    /** Registers `listener` and returns the function that removes it. */
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
