import { createEmitter } from '@/utils/createEmitter';
import { createPermissionStandIn } from './createPhone';

/** The fake PushService. `showNotification` and `tapNotification` play the parts of the system and the user. */
export function createPushStandIn(phone) {
  const messages = createEmitter();
  if (!phone.getState().pushToken) {
    phone.setState({ pushToken: `stand-in-${Math.random().toString(36).slice(2)}` });
  }

  return {
    ...createPermissionStandIn(phone, 'notificationPermission'),
    getToken: async () => phone.getState().pushToken,
    scheduleNotifications: async (scheduledNotifications) => phone.setState({ scheduledNotifications }),
    clearNotifications: async () =>
      phone.setState({ scheduledNotifications: [], shownNotifications: [], unhandledTap: null }),

    onMessage(listener) {
      const unsubscribe = messages.subscribe((message) => {
        if (message.wasTapped) phone.setState({ unhandledTap: null });
        listener(message);
      });
      if (phone.getState().unhandledTap) messages.emit(phone.getState().unhandledTap);
      return unsubscribe;
    },

    showNotification(notification) {
      phone.setState({ shownNotifications: [...phone.getState().shownNotifications, notification] });
      messages.emit({ data: notification.data, wasTapped: false });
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
