import { createSerialExecutor } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';

/** Saves the participant's switches. `pendingValues` has the positions that the server has not confirmed. */
export function createPreferenceService({ api, cache, notifications, toasts }) {
  const store = createStore({ pendingValues: {} });
  const runSerially = createSerialExecutor();
  const latestChanges = {};

  const setPendingValue = (name, value) =>
    store.setState({ pendingValues: { ...store.getState().pendingValues, [name]: value } });

  async function saveMarketingChoice(marketingOptIn) {
    cache.updateResource(
      'participant',
      await api.sendRequest('/me', { method: 'PATCH', body: { marketingOptIn } }),
    );
  }

  async function savePushChoice(name, isOn) {
    const body = { [name]: isOn && (await notifications.requestPermission()) };
    cache.updateResource('prefs', await api.sendRequest('/me/prefs', { method: 'PUT', body }));
  }

  /** Shows `isOn` for the switch `name` at once and reverts it on failure. Resolves with whether it was saved. */
  async function setPreference(name, isOn) {
    setPendingValue(name, isOn);
    const change = runSerially(() =>
      name === 'marketingOptIn' ? saveMarketingChoice(isOn) : savePushChoice(name, isOn),
    );
    latestChanges[name] = change;
    try {
      await change;
      return true;
    } catch (error) {
      toasts.showError(error, () => setPreference(name, isOn), 'Your choice could not be saved.');
      return false;
    } finally {
      if (latestChanges[name] === change) setPendingValue(name, undefined);
    }
  }

  return { store, setPreference };
}
