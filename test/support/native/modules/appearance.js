import { createInertModule } from '../nativeObjects.js';

/** Appearance, the system bars and the splash screen of a phone that is set to the light theme. */
export function createAppearanceStub({ platform }) {
  const stub = {
    createModules() {
      Object.assign(stub, { colorScheme: 'unspecified', isSplashVisible: true });
      const ExpoNavigationBar = { setStyle: async (style) => (stub.navigationBarStyle = style) };
      return {
        turboModules: {
          Appearance: createInertModule({
            getColorScheme: () => (stub.colorScheme === 'dark' ? 'dark' : 'light'),
            setColorScheme: (colorScheme) => (stub.colorScheme = colorScheme),
          }),
          StatusBarManager: createInertModule({
            getConstants: () => ({ HEIGHT: 47 }),
            setStyle: (style) => (stub.statusBarStyle = style),
          }),
        },
        expoModules: {
          ExpoSplashScreen: {
            preventAutoHideAsync: async () => true,
            hide: () => (stub.isSplashVisible = false),
          },
          ...(platform === 'android' && { ExpoNavigationBar }),
        },
      };
    },
  };
  return stub;
}
