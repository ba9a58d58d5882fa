import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getBadgeCountAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { Lifecycle } from './Lifecycle';

const CHANNEL_ID = 'default';
const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Calls `listener({ data, wasTapped })` for each notification, starting with a tap that launched the app. */
function onMessage(listener) {
  function handleTap({ notification }) {
    clearLastNotificationResponse();
    listener({ data: notification.request.content.data, wasTapped: true });
  }

  const subscriptions = [
    addNotificationReceivedListener(({ request }) =>
      listener({ data: request.content.data, wasTapped: false }),
    ),
    addNotificationResponseReceivedListener(handleTap),
  ];
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function requestNotification({ id, title, body, data }, trigger) {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

async function setBadgeCount(count) {
  // On Android a count of 0 also dismisses every notification, a reminder that nobody has seen included.
  const wouldDismissUnseen = Platform.OS === 'android' && count === 0 && !Lifecycle.isForeground();
  if (!wouldDismissUnseen && count !== (await getBadgeCountAsync())) await setBadgeCountAsync(count);
}

export function createPushService() {
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
  let channelName;

  return {
    onMessage,
    setBadgeCount,
    hasPermission: async () => (await getPermissionsAsync()).granted,
    requestPermission: async () => (await requestPermissionsAsync()).granted,

    /** Creates or renames Android's channel. Android 13 shows no permission prompt until the app has one. */
    async ensureChannel(name) {
      if (Platform.OS !== 'android' || name === channelName) return;
      await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
      channelName = name;
    },

    /** Resolves with the APNs or FCM token, or with null where the build has no push configuration. */
    getToken: () =>
      getDevicePushTokenAsync().then(
        ({ data }) => data,
        () => null,
      ),

    /**
     * Replaces the scheduled notifications with `notifications` (`{ id, title, body, data, triggerAtMs }`).
     * One that is already due stays if the system has yet to show it, and is not scheduled again.
     */
    async scheduleNotifications(notifications) {
      for (const { identifier } of await getAllScheduledNotificationsAsync()) {
        if (!notifications.some(({ id }) => id === identifier)) {
          await cancelScheduledNotificationAsync(identifier);
        }
      }
      for (const notification of notifications.filter(({ triggerAtMs }) => triggerAtMs > Date.now())) {
        const trigger = { type: SchedulableTriggerInputTypes.DATE, date: notification.triggerAtMs };
        await requestNotification(notification, trigger);
      }
    },

    showNotification: (notification) => requestNotification(notification),

    /** Removes those of `ids` that the system is still showing. */
    async dismissNotifications(ids) {
      for (const { request } of await getPresentedNotificationsAsync()) {
        if (ids.includes(request.identifier)) await dismissNotificationAsync(request.identifier);
      }
    },

    async clearNotifications() {
      clearLastNotificationResponse();
      await Promise.all([
        cancelAllScheduledNotificationsAsync(),
        dismissAllNotificationsAsync(),
        setBadgeCountAsync(0),
      ]);
    },
  };
}
