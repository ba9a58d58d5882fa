import pLimit from 'p-limit';

export const PUSH_PREFERENCE_NAMES = ['pushReminders', 'pushMessages', 'pushEvaluations'];

const PARTICIPANT_TARGET = { resourceName: 'participant', path: '/me', method: 'PATCH' };
const PREFS_TARGET = { resourceName: 'prefs', path: '/me/prefs', method: 'PUT' };

/** Returns the resource that holds the preference `name`, and the request that changes it. */
export const getPreferenceTarget = (name) => (name === 'marketingOptIn' ? PARTICIPANT_TARGET : PREFS_TARGET);

/** Saves the participant's preferences, in the order in which they were set. */
export function createPreferenceService({ api, cache, notifications, pendingChanges, toasts }) {
  const runSerially = pLimit(1);

  async function savePreference(name, isOn) {
    const { resourceName, path, method } = getPreferenceTarget(name);
    const isDenied =
      isOn && PUSH_PREFERENCE_NAMES.includes(name) && !(await notifications.requestPermission());
    // The participant's other phones share the preference, so a denial on this one keeps the server's value.
    const value = isDenied ? (await cache.fetchResource(resourceName))[name] : isOn;
    cache.updateResource(resourceName, await api.sendRequest(path, { method, body: { [name]: value } }));
    return isDenied ? 'denied' : 'saved';
  }

  /** Shows `isOn` for the preference `name` at once. Resolves with 'saved', 'denied' or 'failed'. */
  async function setPreference(name, isOn) {
    const { resourceName } = getPreferenceTarget(name);
    const change = { resourceName, applyChange: (data) => ({ ...data, [name]: isOn }) };
    toasts.dismissToast(name);
    try {
      return await pendingChanges.runChange(change, () => runSerially(savePreference, name, isOn));
    } catch (error) {
      toasts.showError(error, () => setPreference(name, isOn), 'preferences.saveFailed', name);
      return 'failed';
    }
  }

  return { setPreference };
}
