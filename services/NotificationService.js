import { coalesceCalls } from '@/utils/concurrency';
import { createEmitter } from '@/utils/createEmitter';
import { createStore } from '@/utils/createStore';
import { applyPendingChanges } from './PendingChanges';

/**
 * Registers the device for the server's pushes or, where the server has no sender, notifies locally.
 * `tappedData` is the data of a tapped notification whose screen has not been opened yet.
 */
export function createNotificationService({
  api,
  cache,
  device,
  language,
  localNotifier,
  pendingChanges,
  reportError,
  settings,
  signal,
  storage,
  toasts,
}) {
  const { push } = device;
  const store = createStore({ hasPermission: null, wasPermissionDenied: false, tappedData: null });
  const pushEmitter = createEmitter();
  const isRemotePushEnabled = () => settings.store.getState().provider?.remotePushEnabled;
  const ensureChannel = () => push.ensureChannel(language.getI18n().t('notifications.channelName'));

  // Runs apart from scheduling, because iOS does not answer a token request while it is offline.
  const registerDevice = coalesceCalls(async () => {
    const token = await push.getToken();
    // The server also lists the token of this phone's previous authSession until its logout has arrived.
    const isRegistered =
      cache.getResource('prefs')?.deviceTokens.includes(token) &&
      token === (await storage.readValue('deviceToken'));
    if (!token || isRegistered) return;
    await api.sendRequest('/me/device-token', { method: 'PUT', body: { token } });
    await storage.writeValue('deviceToken', token);
  });

  const updateIconBadge = coalesceCalls(async () => {
    const inbox = cache.getResource('messages');
    if (!inbox || signal.aborted) return;
    await push.setBadgeCount(
      applyPendingChanges(inbox, pendingChanges.store.getState().messages).unreadCount,
    );
    if (signal.aborted) await push.clearNotifications();
  });

  const applyPreferences = coalesceCalls(async () => {
    const hasPermission = await push.hasPermission();
    store.setState({ hasPermission });
    if (hasPermission && isRemotePushEnabled()) registerDevice().catch(reportError);
    if (hasPermission) await ensureChannel();
    await updateIconBadge();
    await localNotifier.updateNotifications({ isAllowed: hasPermission && !isRemotePushEnabled() });
    toasts.dismissToast(reconcileNotifications);
  });

  function reconcileNotifications() {
    return applyPreferences().catch((error) =>
      toasts.showError(error, reconcileNotifications, 'notifications.schedulingFailed'),
    );
  }

  async function requestPermission() {
    await ensureChannel();
    const hasPermission = await push.requestPermission();
    store.setState({ hasPermission, wasPermissionDenied: !hasPermission });
    if (hasPermission) reconcileNotifications();
    return hasPermission;
  }

  function handleNotification({ data, wasTapped }) {
    if (wasTapped) store.setState({ tappedData: data });
    if (isRemotePushEnabled()) pushEmitter.emit();
  }

  function startService() {
    // In the background the sync reconciles once, when all resources have arrived.
    const handleChange = () => device.lifecycle.isForeground() && reconcileNotifications();
    handleChange();
    return [
      push.onMessage(handleNotification),
      cache.subscribeToResource('prefs', handleChange),
      cache.subscribeToResource('messages', handleChange),
      device.lifecycle.subscribe(handleChange),
      pendingChanges.store.subscribe(() => updateIconBadge().catch(reportError)),
    ];
  }

  return {
    store,
    startService,
    requestPermission,
    reconcileNotifications,
    subscribeToPushes: pushEmitter.subscribe,
  };
}
