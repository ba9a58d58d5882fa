import { ignoreError } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { hasEqualJson } from '@/utils/hasEqualJson';

const DEFAULT_SETTINGS = { themePreference: 'system', hasAnsweredReminderOffer: false, provider: null };

/** Holds what belongs to the device and outlives a sign-out, the provider's contact details included. */
export function createSettingsService({ deviceStorage, http, signal }) {
  const store = createStore(DEFAULT_SETTINGS);

  async function loadSettings() {
    store.setState(await deviceStorage.readValue('settings').catch(ignoreError));
  }

  function updateSettings(changedSettings) {
    store.setState(changedSettings);
    return deviceStorage.writeValue('settings', store.getState());
  }

  async function refreshProvider() {
    const provider = await http.sendRequest('/provider', { signal });
    if (hasEqualJson(provider, store.getState().provider)) return;
    await updateSettings({ provider }).catch(ignoreError);
  }

  return { store, loadSettings, updateSettings, refreshProvider };
}
