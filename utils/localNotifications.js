import { HOUR_MS } from './domain/durations';
import { isEnrolmentUpcoming, listCourseSessions } from './domain/enrolments';
import {
  buildEvaluationNotification,
  buildReminderNotification,
  REMINDER_LEAD_MS,
} from './domain/notifications';

// iOS discards any further scheduled notifications.
const MAX_SCHEDULED_COUNT = 64;
// Android postpones alarms to save power, so a notification can still be pending after it was due.
const MAX_DELIVERY_DELAY_MS = 6 * HOUR_MS;

/** Returns the notifications that `prefs` ask for at `nowMs`, nearest first, each with its `triggerAtMs`. */
export function listLocalNotifications({ enrolments, evaluations, prefs, nowMs }) {
  const titlesByRunId = new Map(enrolments.map(({ run }) => [run.id, run.course.title]));
  const reminders = enrolments
    .filter((enrolment) => prefs.pushReminders && isEnrolmentUpcoming(enrolment, nowMs))
    .map(({ run }) => ({
      subjectId: run.id,
      triggerAtMs: Date.parse(listCourseSessions(run)[0].startsAt) - REMINDER_LEAD_MS,
      buildContent: () => buildReminderNotification(run, run.course.title),
    }));
  const evaluationNotices = evaluations
    .filter(({ runId, response }) => prefs.pushEvaluations && !response && titlesByRunId.has(runId))
    .map(({ id, runId, opensAt }) => ({
      subjectId: id,
      triggerAtMs: Date.parse(opensAt),
      buildContent: () => buildEvaluationNotification(id, titlesByRunId.get(runId)),
    }));

  return [...reminders, ...evaluationNotices]
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs - MAX_DELIVERY_DELAY_MS)
    .sort((left, right) => left.triggerAtMs - right.triggerAtMs)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({ subjectId, triggerAtMs, buildContent }) => ({
      ...buildContent(),
      id: `${subjectId}-${triggerAtMs}`,
      triggerAtMs,
    }));
}
