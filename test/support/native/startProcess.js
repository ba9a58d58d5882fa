import { randomUUID } from 'node:crypto';
import FakeTimers from '@sinonjs/fake-timers';
import { getBundleScript } from './bundles.js';
import { createEngine } from './createEngine.js';
import { createRenderer } from './createRenderer.js';
import { SharedObject } from './nativeObjects.js';

const ERROR_LOG_LEVEL = 3;

/**
 * Loads the bundle of `platform` as a new process would, at `nowMs`. Each of `stubs` has
 * `createModules(appProcess)`, which returns its `expoModules`, `turboModules` and `globals` by name.
 */
export function startProcess({ platform, stubs, nowMs, getTimeZone, onError }) {
  const clock = FakeTimers.createClock(nowMs);
  const context = createEngine({ clock, getTimeZone });
  const { uiManager, listRootViews } = createRenderer(context);
  const expoModules = {};
  const turboModules = {
    ExceptionsManager: { reportException: ({ message }) => onError(message) },
  };
  const appProcess = {
    clock,
    listRootViews,
    emitExpoEvent: (moduleName, eventName, payload) => expoModules[moduleName].emit(eventName, payload),
    emitDeviceEvent: (eventName, payload) => context.__rctDeviceEventEmitter.emit(eventName, payload),
    renderApp: () =>
      context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }),
  };

  for (const modules of stubs.map((stub) => stub.createModules(appProcess))) {
    Object.assign(context, modules.globals);
    Object.assign(turboModules, modules.turboModules);
    for (const [name, members] of Object.entries(modules.expoModules ?? {})) {
      expoModules[name] = Object.assign(new SharedObject(), { __expo_module_name__: name }, members);
    }
  }
  Object.assign(context, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: uiManager,
    nativeLoggingHook: (message, level) => level === ERROR_LOG_LEVEL && onError(message),
    nativeModuleProxy: turboModules,
    expo: {
      EventEmitter: SharedObject,
      NativeModule: SharedObject,
      SharedObject,
      SharedRef: SharedObject,
      modules: expoModules,
      uuidv4: randomUUID,
    },
  });

  getBundleScript(platform).runInContext(context);
  return appProcess;
}
