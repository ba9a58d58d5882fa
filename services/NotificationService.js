import { coalesceCalls, ignoreError } from '@/utils/concurrency';
import { createStore } from '@/utils/createStore';
import { listLocalNotifications } from '@/utils/localNotifications';

/**
 * Registers the device for the server's pushes or, where the server has no sender, schedules notifications
 * locally. `tappedData` is the data of a tapped notification whose screen has not been opened yet.
 */
export function createNotificationService({ api, cache, device, settings, signal, sync, toasts }) {
  const { push } = device;
  const store = createStore({ hasPermission: null, wasPermissionDenied: false, tappedData: null });
  const isRemotePushEnabled = () => settings.store.getState().provider?.remotePushEnabled;
  let registeredToken = null;

  // Runs apart from scheduling, because iOS does not answer a token request while it is offline.
  const registerDevice = coalesceCalls(async () => {
    const token = await push.getToken();
    if (!token || token === registeredToken) return;
    await api.sendRequest('/me/device-token', { method: 'PUT', body: { token } });
    registeredToken = token;
  });

  const applyChoices = coalesceCalls(async () => {
    const hasPermission = await push.hasPermission();
    store.setState({ hasPermission });
    if (hasPermission && isRemotePushEnabled()) registerDevice().catch(ignoreError);

    const [enrolments, evaluations, prefs] = ['enrolments', 'evaluations', 'prefs'].map(cache.getResource);
    if (signal.aborted || !enrolments || !evaluations || !prefs) return;
    const schedule = {
      enrolments: enrolments.items,
      evaluations: evaluations.items,
      prefs,
      nowMs: Date.now(),
    };
    await push.scheduleNotifications(
      hasPermission && !isRemotePushEnabled() ? listLocalNotifications(schedule) : [],
    );
    if (signal.aborted) await push.clearNotifications();
  });

  function refreshNotifications() {
    return applyChoices().catch((error) =>
      toasts.showError(error, refreshNotifications, 'Reminders could not be set.'),
    );
  }

  async function requestPermission() {
    const hasPermission = await push.requestPermission();
    store.setState({ hasPermission, wasPermissionDenied: !hasPermission });
    return hasPermission;
  }

  function handleNotification({ data, wasTapped }) {
    if (wasTapped) store.setState({ tappedData: data });
    sync.fetchAllResources();
  }

  function startService() {
    return [
      push.onMessage(handleNotification),
      sync.subscribeToSyncs(refreshNotifications),
      cache.subscribeToResource('prefs', refreshNotifications),
      device.lifecycle.subscribe((isForeground) => isForeground && refreshNotifications()),
    ];
  }

  return { store, startService, requestPermission };
}
