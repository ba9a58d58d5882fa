import { APP_CONFIG } from '../../../../app.config.js';
import { createInertModule } from '../nativeObjects.js';

const DISPLAY = { width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const INERT_MODULE_NAMES = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'BlobModule',
  'DeviceEventManager',
  'FileReaderModule',
  'ImageLoader',
  'KeyboardObserver',
  'ModalManager',
  'NativeIdleCallbacksCxx',
  'NativeReactNativeFeatureFlagsCxx',
  'NativeDOMCxx',
  'Networking',
  'RNCWebViewModule',
  'RNSModule',
  'SoundManager',
];

const createConstantModule = (constants) => createInertModule({ getConstants: () => constants });

/** The modules that React Native, Expo and the animation libraries need to render. No scenario inspects them. */
export function createFrameworkStub({ platform }) {
  const createModules = ({ clock }) => ({
    globals: {
      __reanimatedModuleProxy: createInertModule({ getSettledUpdates: () => [] }),
      __workletsModuleProxy: createInertModule({ getStaticFeatureFlag: () => false }, () => ({})),
    },
    turboModules: {
      ...Object.fromEntries(INERT_MODULE_NAMES.map((name) => [name, createConstantModule({})])),
      DeviceInfo: createConstantModule({ Dimensions: { window: DISPLAY, screen: DISPLAY } }),
      I18nManager: createConstantModule({ isRTL: false }),
      [platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: createInertModule({
        startAnimatingNode: (animationId, nodeTag, config, onEnd) =>
          clock.setTimeout(onEnd, 0, { finished: true }),
      }),
      NativeMicrotasksCxx: { queueMicrotask },
      PlatformConstants: createConstantModule({
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
        ...(platform === 'ios' ? { osVersion: '27.0' } : { Version: 36 }),
      }),
      ReanimatedModule: { installTurboModule: () => true },
      RNCSafeAreaContext: createConstantModule({
        initialWindowMetrics: { frame: { x: 0, y: 0, ...DISPLAY }, insets: INSETS },
      }),
      RNGestureHandlerModule: createInertModule({ install: () => true }),
      SourceCode: createConstantModule({ scriptURL: 'file:///app/main.jsbundle' }),
      WorkletsModule: createInertModule({ installTurboModule: () => true }),
    },
    expoModules: {
      ExpoApplication: {},
      ExpoAsset: {},
      ExpoFontLoader: { getLoadedFonts: () => ['ionicons'] },
      ExpoHaptics: { async impactAsync() {} },
      ExponentConstants: { executionEnvironment: 'bare', manifest: JSON.stringify(APP_CONFIG) },
    },
  });
  return { createModules };
}
