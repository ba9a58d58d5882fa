import { useServices } from './useServices';
import { useStore } from './useStore';

/** Returns `[value, setValue]` for the device setting `name`. */
export function useSetting(name) {
  const { settings, toasts } = useServices();
  const value = useStore(settings.store, (state) => state[name]);
  return [value, (nextValue) => settings.updateSettings({ [name]: nextValue }).catch(toasts.showError)];
}
