import { createApiClient } from './ApiClient';
import { createAvatarService, discardPendingPhoto } from './AvatarService';
import { createCalendarService } from './CalendarService';
import { createChangeQueue } from './ChangeQueue';
import { createClockService } from './ClockService';
import { createDocumentService } from './DocumentService';
import { createEvaluationService } from './EvaluationService';
import { ACCOUNT_DIRECTORY } from './FileCache';
import { createInboxService } from './InboxService';
import { createLocaleReporter } from './LocaleReporter';
import { createLocalNotifier } from './LocalNotifier';
import { createNotificationService } from './NotificationService';
import { createPendingChanges } from './PendingChanges';
import { createPreferenceService } from './PreferenceService';
import { createRealtimeService } from './RealtimeService';
import { createResourceCache } from './ResourceCache';
import { restrictStorage } from './Storage';
import { createSyncService } from './SyncService';
import { createWishlistService } from './WishlistService';

function createAccountServices(appServices, { api, signal, storage }) {
  const { apiUrl, connectivity, device, language, reportError, settings, toasts } = appServices;
  const cache = createResourceCache({ api, reportError, storage, toasts });
  const pendingChanges = createPendingChanges();
  const onSendFailure = () => sync.scheduleRetry();
  const createQueue = (definition) =>
    createChangeQueue({ cache, onSendFailure, pendingChanges, storage, toasts }, definition);

  const inbox = createInboxService({ api, cache, createQueue });
  const wishlist = createWishlistService({ api, createQueue, toasts });
  const evaluations = createEvaluationService({ api, cache, storage, toasts });
  const clock = createClockService({ device });
  const calendar = createCalendarService({ cache, device, language, reportError, signal, storage, toasts });
  const documents = createDocumentService({ api, apiUrl, cache, connectivity, device, reportError, signal });
  const avatar = createAvatarService({
    api,
    apiUrl,
    cache,
    device,
    pendingChanges,
    reportError,
    signal,
    toasts,
  });
  const localNotifier = createLocalNotifier({ cache, device, language, signal, storage });
  const notifications = createNotificationService({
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
  });
  const preferences = createPreferenceService({ api, cache, notifications, pendingChanges, toasts });
  const onReported = () => sync.runSync();
  const { reportLocale } = createLocaleReporter({ api, cache, language, onReported, storage });
  // These also run at a change of language, without waiting for the network.
  const languageReconcilers = [notifications.reconcileNotifications, calendar.reconcileEvents, reportLocale];
  const applyLanguage = () => languageReconcilers.forEach((reconcile) => reconcile().catch(reportError));
  signal.addEventListener('abort', language.store.subscribe(applyLanguage));

  const sync = createSyncService({
    api,
    cache,
    connectivity,
    device,
    reportError,
    settings,
    signal,
    storage,
    toasts,
    queues: [inbox, wishlist],
    reconcilers: [clock.updateNow, ...languageReconcilers, documents.reconcileFiles, avatar.refreshAvatar],
  });
  const realtime = createRealtimeService({
    api,
    apiUrl,
    connectivity,
    device,
    inbox,
    notifications,
    reportError,
    signal,
    sync,
  });

  return {
    cache,
    pendingChanges,
    inbox,
    wishlist,
    evaluations,
    clock,
    calendar,
    documents,
    avatar,
    localNotifier,
    notifications,
    preferences,
    sync,
    realtime,
  };
}

/**
 * Creates the services for one authSession. After `closeAccount` they can neither send nor store anything,
 * so work that was in progress at sign-out cannot reach the next participant.
 *
 * A service may have `restoreState()`, awaited before the first screen, and `startService()`, which returns
 * its unsubscribe functions. Both also run for the background task, so sockets and timers wait for the
 * foreground.
 */
export async function openAccount(appServices, { accountStorage, http, tokenStore }, authSession) {
  const { tokens, participant, onAccessLost } = authSession;
  const controller = new AbortController();
  const { signal } = controller;
  const api = createApiClient({
    http,
    onAccessLost,
    reportError: appServices.reportError,
    signal,
    tokens,
    tokenStore,
  });
  const storage = restrictStorage(accountStorage, signal);
  const subscriptions = [];
  signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));

  try {
    const services = createAccountServices(appServices, { api, signal, storage });
    await Promise.all(Object.values(services).map((service) => service.restoreState?.()));
    for (const service of Object.values(services)) subscriptions.push(...(service.startService?.() ?? []));
    if (participant) {
      services.cache.updateResource('participant', participant);
      services.sync.runSync();
    }
    return { ...services, api, signal, closeAccount: () => controller.abort() };
  } catch (error) {
    controller.abort();
    throw error;
  }
}

/** Deletes everything that the services of an account have put on the device, except calendar events. */
export async function clearAccountData({ accountStorage, device, reportError, settings }) {
  await Promise.all([
    accountStorage.removeAllValues(),
    device.files.deleteDirectory([ACCOUNT_DIRECTORY]),
    device.push.clearNotifications(),
    discardPendingPhoto(device).catch(reportError),
    device.backgroundTask.unregisterTask().catch(reportError),
    settings.resetReminderOffer(),
  ]);
}
