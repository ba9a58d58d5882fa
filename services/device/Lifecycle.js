import { AppState } from 'react-native';

// iOS reports 'inactive' under a permission prompt or the app switcher, which is still the foreground.
const isForegroundState = (appState) => appState !== 'background';

export const Lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  /** Calls `listener(isForeground)` when the app enters or leaves the background. */
  subscribe(listener) {
    let wasForeground = Lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (isForegroundState(appState) === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
