import { createStore } from '@/utils/createStore';

const NEW_PHONE_STATE = {
  isAirplaneMode: false,
  secureItems: {},
};

/** Creates the store that holds what a phone's operating system would, starting from `savedState`. */
export function createPhone(savedState) {
  return createStore({ ...NEW_PHONE_STATE, ...savedState });
}
