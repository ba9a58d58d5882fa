// iOS discards any further scheduled notifications.
const MAX_SCHEDULED_COUNT = 64;
// In the history in place of a time that has passed, so that a clock that is set back repeats nothing.
const HANDLED = 0;

/**
 * Divides `notifications` (LocalNotification) into those for the system's schedule and those to show now, and lists
 * the `obsoleteIds` of earlier ones that no longer apply.
 * `history` has, by id, when the system shows each one; it is undefined before the first plan of an account.
 */
export function planNotifications(notifications, { history, nowMs, isAllowed, isForeground }) {
  const currentIds = new Set(notifications.filter(({ isEnabled }) => isEnabled).map(({ id }) => id));
  const obsoleteIds = Object.keys(history ?? {}).filter((id) => !currentIds.has(id));
  const plan = { scheduledNotifications: [], dueNotifications: [], obsoleteIds, history: {} };
  // The open app shows news on its screens, and what the first sync finds is not news.
  const announcesNews = Boolean(history) && !isForeground;
  let futureCount = 0;

  for (const notification of [...notifications].sort((left, right) => left.triggerAtMs - right.triggerAtMs)) {
    const { id, triggerAtMs, isNews } = notification;
    const isEnabled = isAllowed && notification.isEnabled;

    if (triggerAtMs > nowMs) {
      if (!isEnabled || ++futureCount > MAX_SCHEDULED_COUNT) continue;
      plan.scheduledNotifications.push(notification);
      plan.history[id] = triggerAtMs;
    } else if (history?.[id] <= nowMs) {
      // Android postpones alarms to save power, so one that is due may still be pending.
      if (isEnabled) plan.scheduledNotifications.push(notification);
      plan.history[id] = HANDLED;
    } else if (isEnabled || isNews) {
      if (isEnabled && (announcesNews || !isNews)) plan.dueNotifications.push(notification);
      plan.history[id] = HANDLED;
    }
  }
  return plan;
}
