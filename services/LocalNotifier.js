import { hasEqualJson } from '@/utils/hasEqualJson';
import { listLocalNotifications } from '@/utils/localNotifications';
import { planNotifications } from '@/utils/planNotifications';

const LIST_NAMES = ['enrolments', 'evaluations', 'messages'];

/** Schedules and shows the notifications of the cached data, and stores which ones it has, so that none repeats. */
export function createLocalNotifier({ cache, device, language, signal, storage }) {
  const { push } = device;
  let history;
  let hasSyncedBefore;
  let scheduledNotifications;

  /** Calls must not overlap. Without `isAllowed` it cancels the schedule and shows nothing. */
  async function updateNotifications({ isAllowed }) {
    const [enrolments, evaluations, messages] = LIST_NAMES.map((name) => cache.getResource(name)?.items);
    const prefs = cache.getResource('prefs');
    if (signal.aborted || !enrolments || !evaluations || !messages || !prefs) return;

    const nowMs = Date.now();
    const plan = planNotifications(
      listLocalNotifications({ enrolments, evaluations, messages, prefs, i18n: language.getI18n(), nowMs }),
      {
        history,
        nowMs,
        isAllowed,
        isForeground: device.lifecycle.isForeground(),
      },
    );
    if (!hasEqualJson(plan.scheduledNotifications, scheduledNotifications)) {
      await push.scheduleNotifications(plan.scheduledNotifications);
      ({ scheduledNotifications } = plan);
    }
    await push.dismissNotifications(plan.obsoleteIds);
    if (signal.aborted) return push.clearNotifications();

    const dueNotifications = !history && hasSyncedBefore ? [] : plan.dueNotifications;
    // Stored first: a task that is killed, or finds the storage full, would otherwise repeat them at every run.
    if (!hasEqualJson(plan.history, history)) await storage.writeValue('notificationHistory', plan.history);
    ({ history } = plan);
    for (const notification of dueNotifications) await push.showNotification(notification);
    if (signal.aborted) await push.clearNotifications();
  }

  async function restoreState() {
    history = await storage.readValue('notificationHistory');
    // Version 1.0.0 synced without a history, and the system has shown the reminders that it scheduled.
    hasSyncedBefore = Boolean(await storage.readValue('sync'));
  }

  return { restoreState, updateNotifications };
}
