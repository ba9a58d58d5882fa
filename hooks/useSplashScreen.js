import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useServices } from './useServices';

/** Hides the splash screen once `isStateRestored` is set and the icon font has loaded. Returns whether it has. */
export function useSplashScreen(isStateRestored) {
  const { system } = useServices().device;
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isReady = isStateRestored && (isFontLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  return isReady;
}
