import { createEmitter } from './createEmitter';

/** Creates an observable state object. `setState` merges its argument into a new state. */
export function createStore(initialState) {
  const { subscribe, emit } = createEmitter();
  let state = initialState;
  return {
    subscribe,
    getState: () => state,
    setState(changedFields) {
      state = { ...state, ...changedFields };
      emit(state);
    },
  };
}
