import { getPreferenceTarget } from '@/services/PreferenceService';
import { useAccount } from './useAccount';
import { useResource } from './useResource';

/** Returns `[isOn, setIsOn]` for the preference `name`. `isOn` is undefined until it has been fetched. */
export function usePreference(name) {
  const { setPreference } = useAccount().preferences;
  const { data: isOn } = useResource(getPreferenceTarget(name).resourceName, (data) => data[name]);
  return [isOn, (shouldBeOn) => setPreference(name, shouldBeOn)];
}
