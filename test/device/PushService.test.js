import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '@/services/device/PushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [
    { identifier: 'overdue' },
    { identifier: 'obsolete' },
  ]),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildNotification = (data) => ({ request: { content: { data } } });

beforeEach(jest.clearAllMocks);

test('a notification is shown while the app is in the foreground', async () => {
  createPushService();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('requesting permission creates the channel on Android only', async () => {
  expect(await createPushService().requestPermission()).toBe(true);
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['default', { name: 'Course updates', importance: 6 }]] }),
  );
});

test('getToken gives the native token, or null when the build has no push configuration', async () => {
  const push = createPushService();
  Notifications.getDevicePushTokenAsync
    .mockResolvedValueOnce({ data: 'token' })
    .mockRejectedValueOnce(new Error('no Firebase'));
  expect([await push.getToken(), await push.getToken()]).toEqual(['token', null]);
});

test('scheduling cancels obsolete notifications, leaves overdue ones, and uses a typed date trigger', async () => {
  const triggerAtMs = Date.now() + 3_600_000;
  await createPushService().scheduleNotifications([
    { id: 'overdue', triggerAtMs: Date.now() - 1 },
    { id: 'future', title: 'T', body: 'B', data: {}, triggerAtMs },
  ]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
  expect(Notifications.scheduleNotificationAsync.mock.calls.flat()).toEqual([
    {
      identifier: 'future',
      content: { title: 'T', body: 'B', data: {}, sound: true },
      trigger: { type: 'date', date: triggerAtMs, channelId: 'default' },
    },
  ]);
});

test('onMessage reports and clears the tap that launched the app, then reports arrivals', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification('launch'),
  });
  const listener = jest.fn();
  createPushService().onMessage(listener);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](buildNotification('arrival'));
  expect(listener.mock.calls).toEqual([
    [{ data: 'launch', wasTapped: true }],
    [{ data: 'arrival', wasTapped: false }],
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('clearNotifications removes scheduled and shown notifications', async () => {
  await createPushService().clearNotifications();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
