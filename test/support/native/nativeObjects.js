const listenersByEmitter = new WeakMap();

function getListeners(emitter, eventName) {
  if (!listenersByEmitter.has(emitter)) listenersByEmitter.set(emitter, {});
  return (listenersByEmitter.get(emitter)[eventName] ??= new Set());
}

/** The base class of Expo's native modules and shared objects. */
export class SharedObject {
  addListener(eventName, listener) {
    getListeners(this, eventName).add(listener);
    return { remove: () => this.removeListener(eventName, listener) };
  }

  removeListener(eventName, listener) {
    getListeners(this, eventName).delete(listener);
  }

  removeAllListeners(eventName) {
    getListeners(this, eventName).clear();
  }

  emit(eventName, payload) {
    for (const listener of [...getListeners(this, eventName)]) listener(payload);
  }

  release() {}
}

/** Returns `members` with a function that does nothing for every other name, for a module that only draws. */
export function createInertModule(members = {}, createResult = () => undefined) {
  return new Proxy(members, { get: (target, name) => (name in target ? target[name] : createResult) });
}

export function createCodedError(code) {
  return Object.assign(new Error(`the native call was rejected with ${code}`), { code });
}

/** Creates a system permission. The user gives `answer`, 'granted' or 'denied', at the first request. */
export function createPermission() {
  const permission = {
    status: 'undetermined',
    answer: 'granted',
    getPermission: async () => ({
      status: permission.status,
      granted: permission.status === 'granted',
      canAskAgain: permission.status !== 'denied',
      expires: 'never',
    }),
    requestPermission() {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.getPermission();
    },
  };
  return permission;
}
