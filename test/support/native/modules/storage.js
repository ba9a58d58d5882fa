import { createCodedError } from '../nativeObjects.js';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** AsyncStorage's `entries` and SecureStore's `secureItems`. While `isLocked`, an item needs the right access class. */
export function createStorageStub() {
  const entries = new Map();
  const secureItems = new Map();

  // Each method takes its callback last, and calls it with an error and a result.
  const defineMethod =
    (getResult) =>
    (...methodArguments) =>
      queueMicrotask(() => methodArguments.at(-1)(null, getResult(methodArguments[0])));

  const RNCAsyncStorage = {
    getAllKeys: defineMethod(() => [...entries.keys()]),
    multiGet: defineMethod((keys) => keys.map((key) => [key, entries.get(key) ?? null])),
    multiRemove: defineMethod((keys) => keys.forEach((key) => entries.delete(key))),
    multiSet: defineMethod((pairs) => pairs.forEach(([key, value]) => entries.set(key, value))),
  };

  function getAccessibleItems({ keychainAccessible }) {
    if (stub.isLocked && keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
      throw createCodedError('ERR_KEY_CHAIN');
    }
    return secureItems;
  }

  const ExpoSecureStore = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    getValueWithKeyAsync: async (key, options) => getAccessibleItems(options).get(key) ?? null,
    setValueWithKeyAsync: async (value, key, options) => void getAccessibleItems(options).set(key, value),
  };

  const createModules = () => ({ turboModules: { RNCAsyncStorage }, expoModules: { ExpoSecureStore } });
  const stub = { entries, secureItems, isLocked: false, createModules };
  return stub;
}
