import { createEmitter } from '@/utils/createEmitter';
import { createPermissionStandIn } from './createPhone';

/** The fake PushService. `showDueNotifications` and `tapNotification` play the parts of the system and the user. */
export function createPushStandIn(phone) {
  const messages = createEmitter();
  if (!phone.getState().pushToken) {
    phone.setState({ pushToken: `stand-in-${Math.random().toString(36).slice(2)}` });
  }

  function showNotification(notification) {
    phone.setState({ shownNotifications: [...phone.getState().shownNotifications, notification] });
    if (!phone.getState().isAppInBackground) messages.emit({ data: notification.data, wasTapped: false });
  }

  const isFuture = ({ triggerAtMs }) => triggerAtMs > Date.now();

  function showDueNotifications() {
    const { scheduledNotifications } = phone.getState();
    if (scheduledNotifications.every(isFuture)) return;
    phone.setState({ scheduledNotifications: scheduledNotifications.filter(isFuture) });
    scheduledNotifications.filter((notification) => !isFuture(notification)).forEach(showNotification);
  }

  return {
    showNotification,
    showDueNotifications,
    ...createPermissionStandIn(phone, 'notificationPermission'),
    ensureChannel: async () => {},
    getToken: async () => phone.getState().pushToken,
    setBadgeCount: async (badgeCount) => phone.setState({ badgeCount }),
    async scheduleNotifications(notifications) {
      showDueNotifications();
      phone.setState({ scheduledNotifications: notifications.filter(isFuture) });
    },
    async dismissNotifications(ids) {
      phone.setState({
        shownNotifications: phone
          .getState()
          .shownNotifications.map((shown) =>
            ids.includes(shown.id) ? { ...shown, isDismissed: true } : shown,
          ),
      });
    },
    clearNotifications: async () =>
      phone.setState({
        scheduledNotifications: [],
        shownNotifications: [],
        unhandledTap: null,
        badgeCount: 0,
      }),

    onMessage(listener) {
      const unsubscribe = messages.subscribe((message) => {
        if (message.wasTapped) phone.setState({ unhandledTap: null });
        listener(message);
      });
      if (phone.getState().unhandledTap) messages.emit(phone.getState().unhandledTap);
      return unsubscribe;
    },

    tapNotification({ data }) {
      phone.setState({ unhandledTap: { data, wasTapped: true } });
      messages.emit(phone.getState().unhandledTap);
    },
  };
}

/** Shows, once each, the pushes in `outbox` that are addressed to `phone`. */
export function relayServerPushes(outbox, phone, push) {
  outbox.subscribe(({ pushes }) => {
    const { pushToken, receivedPushIds, isAirplaneMode } = phone.getState();
    const newPushes = pushes.filter(({ id, token }) => token === pushToken && !receivedPushIds.includes(id));
    if (isAirplaneMode || newPushes.length === 0) return;
    phone.setState({ receivedPushIds: pushes.map(({ id }) => id) });
    newPushes.forEach(push.showNotification);
  });
}
