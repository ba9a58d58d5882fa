import { createCodedError, createPermission } from '../nativeObjects.js';

const UNUSED_MODULE_NAMES = [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'NotificationsServerRegistrationModule',
];

/** expo-notifications in a build without push configuration. */
export function createNotificationStub({ platform }) {
  const permission = createPermission();
  const scheduledById = new Map();
  const presentedById = new Map();
  const channelIds = new Set();
  let lastResponse = null;

  // Android 13 shows no prompt for an app without a channel, and drops a notification whose channel is missing.
  const hasChannel = (channelId) => platform === 'ios' || channelIds.has(channelId);

  const expoModules = {
    ...Object.fromEntries(UNUSED_MODULE_NAMES.map((name) => [name, {}])),
    ExpoBadgeModule: {
      getBadgeCountAsync: async () => stub.badgeCount,
      setBadgeCountAsync: async (count) => (stub.badgeCount = count),
    },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async (id) => void channelIds.add(id) },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission.getPermission,
      requestPermissionsAsync: () =>
        hasChannel('default') ? permission.requestPermission() : permission.getPermission(),
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () => stub.listPresented().map((request) => ({ request })),
      dismissNotificationAsync: async (identifier) => presentedById.delete(identifier),
      dismissAllNotificationsAsync: async () => presentedById.clear(),
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [...scheduledById.values()],
      async scheduleNotificationAsync(identifier, content, trigger) {
        const requestsById = trigger?.timestamp ? scheduledById : presentedById;
        if (hasChannel(trigger?.channelId)) requestsById.set(identifier, { identifier, content, trigger });
      },
      cancelScheduledNotificationAsync: async (identifier) => scheduledById.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => scheduledById.clear(),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse: () => (lastResponse = null),
    },
    ExpoNotificationsHandlerModule: {
      handleNotificationAsync: async (id, { shouldShowBanner }) => (stub.isBannerShown = shouldShowBanner),
    },
    ExpoPushTokenManager: {
      getDevicePushTokenAsync: () => Promise.reject(createCodedError('E_REGISTRATION_FAILED')),
    },
  };

  function createModules({ emitExpoEvent }) {
    stub.deliverInForeground = (request) => {
      emitExpoEvent('ExpoNotificationsHandlerModule', 'onHandleNotification', {
        id: request.identifier,
        notification: { request },
      });
      emitExpoEvent('ExpoNotificationsEmitter', 'onDidReceiveNotification', { request });
    };
    stub.tapNotification = (request, { isAppRunning }) => {
      lastResponse = { notification: { request } };
      if (isAppRunning) {
        emitExpoEvent('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', lastResponse);
      }
    };
    return { expoModules };
  }

  const stub = {
    permission,
    badgeCount: 0,
    listScheduled: () => [...scheduledById.values()],
    listPresented: () => [...presentedById.values()],
    createModules,
  };
  return stub;
}
