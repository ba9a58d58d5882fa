import { createCodedError, createPermission } from '../nativeObjects.js';

const UNUSED_MODULE_NAMES = [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'NotificationsServerRegistrationModule',
];

/** expo-notifications in a build without push configuration. `listRequests` also has those to show at once. */
export function createNotificationStub({ platform }) {
  const permission = createPermission();
  const scheduledById = new Map();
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
    ExpoNotificationPresenter: { async dismissAllNotificationsAsync() {} },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [...scheduledById.values()],
      async scheduleNotificationAsync(identifier, content, trigger) {
        if (hasChannel(trigger?.channelId)) scheduledById.set(identifier, { identifier, content, trigger });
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

  const stub = { permission, badgeCount: 0, listRequests: () => [...scheduledById.values()], createModules };
  return stub;
}
