import { createStore } from '@/utils/createStore';
import { hasEqualJson } from '@/utils/hasEqualJson';

const UNANSWERED_REMINDER_OFFER = { hasAnsweredReminderOffer: false, wasReminderOfferBlocked: false };
const DEFAULT_SETTINGS = {
  themePreference: 'system',
  languagePreference: null,
  provider: null,
  ...UNANSWERED_REMINDER_OFFER,
};

/** Holds what belongs to the device and outlives a sign-out, the provider's contact details included. */
export function createSettingsService({ deviceStorage, http, reportError, signal }) {
  const store = createStore(DEFAULT_SETTINGS);

  async function loadSettings() {
    store.setState(await deviceStorage.readValue('settings'));
  }

  function updateSettings(changedSettings) {
    store.setState(changedSettings);
    return deviceStorage.writeValue('settings', store.getState());
  }

  async function refreshProvider() {
    const provider = await http.sendRequest('/provider', { signal, includesEtag: true });
    if (hasEqualJson(provider, store.getState().provider)) return;
    await updateSettings({ provider }).catch(reportError);
  }

  return {
    store,
    loadSettings,
    updateSettings,
    refreshProvider,
    resetReminderOffer: () => updateSettings(UNANSWERED_REMINDER_OFFER),
  };
}
