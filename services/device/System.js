import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { ignoreError } from '@/utils/concurrency';

export function createSystem() {
  preventAutoHideAsync();

  return {
    appVersion: Constants.expoConfig?.version,
    hideSplashScreen: () => hide(),
    /** Rejects when no installed app handles `url`. */
    openUrl: (url) => openURL(url),
    openSettings: () => openSettings(),
    playHaptic: () => impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
    /** Applies `themePreference` ('system', 'light' or 'dark') to keyboards and system dialogs. */
    setColorScheme: (themePreference) =>
      Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference),
  };
}
