import { hasEqualJson } from '@/utils/hasEqualJson';
import { listLocalNotifications } from '@/utils/localNotifications';
import { planNotifications } from '@/utils/planNotifications';

const LIST_NAMES = ['enrolments', 'evaluations', 'messages'];

/** Schedules and shows the notifications of the cached data, and stores which ones it has, so that none repeats. */
export function createLocalNotifier({ cache, device, language, reportError, signal, storage }) {
  const { push } = device;
  let history;
  let scheduledNotifications;

  /** Calls must not overlap. Without `isAllowed` it cancels the schedule and shows nothing. */
  async function updateNotifications({ isAllowed }) {
    history ??= await storage.readValue('notificationHistory');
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
    for (const notification of plan.dueNotifications) await push.showNotification(notification);
    if (signal.aborted) return push.clearNotifications();

    if (hasEqualJson(plan.history, history)) return;
    ({ history } = plan);
    await storage.writeValue('notificationHistory', history).catch(reportError);
  }

  return { updateNotifications };
}
