import { useAccount } from './useAccount';
import { useResource } from './useResource';
import { useStore } from './useStore';

/** Returns `[isOn, setIsOn]` for `marketingOptIn` or a push flag. `isOn` is undefined until it has been fetched. */
export function usePreference(name) {
  const { store, setPreference } = useAccount().preferences;
  const savedValue = useResource(
    name === 'marketingOptIn' ? 'participant' : 'prefs',
    (data) => data[name],
  ).data;
  const pendingValue = useStore(store, (state) => state.pendingValues[name]);
  return [pendingValue ?? savedValue, (isOn) => setPreference(name, isOn)];
}
