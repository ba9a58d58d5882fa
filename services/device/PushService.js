import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';
const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 shows no permission prompt until the app has a channel.
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Course updates',
    importance: AndroidImportance.HIGH,
  });
}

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

export function createPushService() {
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });

  return {
    onMessage,
    hasPermission: async () => (await getPermissionsAsync()).granted,

    async requestPermission() {
      await createAndroidChannel();
      return (await requestPermissionsAsync()).granted;
    },

    /** Resolves with the APNs or FCM token, or with null where the build has no push configuration. */
    getToken: () =>
      getDevicePushTokenAsync().then(
        ({ data }) => data,
        () => null,
      ),

    /** Replaces the scheduled notifications with `notifications` (`{ title, body, data, triggerAtMs }`). */
    async scheduleNotifications(notifications) {
      await cancelAllScheduledNotificationsAsync();
      if (notifications.length > 0) await createAndroidChannel();
      for (const { triggerAtMs, ...content } of notifications) {
        const trigger = { type: SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId: CHANNEL_ID };
        await scheduleNotificationAsync({ content: { ...content, sound: true }, trigger });
      }
    },

    async clearNotifications() {
      clearLastNotificationResponse();
      await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    },
  };
}
