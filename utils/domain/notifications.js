import { DAY_MS } from './durations.js';
import { getLocalInterval } from './localTime.js';
import { buildSchedule } from './schedule.js';
import { formatVenueAndRoom } from './venues.js';

export const REMINDER_LEAD_MS = DAY_MS;

// A notification is `{ title, body, data }`, whether the server pushes it or the app schedules it.

function formatReminderBody(i18n, courseSession) {
  const { timeZone, isOnline } = courseSession;
  const { start, isAllDay } = getLocalInterval(courseSession, timeZone);
  const day = i18n.formatDate(start, { hasWeekday: true, omittedYear: start.getUTCFullYear() });
  const location = formatVenueAndRoom(i18n, courseSession);
  if (isAllDay) return i18n.t('notifications.reminderDay', { day, location });
  const clock = i18n.formatClock(start);
  const time = isOnline ? i18n.appendZoneName(clock, timeZone) : clock;
  return i18n.t('notifications.reminderTime', { day, time, location });
}

export function buildReminderNotification(i18n, run) {
  return {
    title: i18n.t('notifications.reminderTitle', { course: run.course.title }),
    body: formatReminderBody(i18n, buildSchedule(run)[0]),
    data: { type: 'reminder', runId: run.id },
  };
}

export function buildEvaluationNotification({ t }, evaluationId, courseTitle) {
  return {
    title: t('evaluation.prompt', { course: courseTitle }),
    body: t('notifications.evaluationOpen'),
    data: { type: 'evaluation', evaluationId },
  };
}
