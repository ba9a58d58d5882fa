import { formatClock, formatDate, formatZoneName } from './dateText.js';
import { DAY_MS } from './durations.js';
import { getLocalInterval } from './localTime.js';
import { buildSchedule } from './schedule.js';
import { formatRoom } from './venues.js';

export const REMINDER_LEAD_MS = DAY_MS;

// A notification is `{ title, body, data }`, whether the server pushes it or the app schedules it.

function formatReminderBody(courseSession) {
  const { timeZone, venue, room, isOnline } = courseSession;
  const { start, isAllDay } = getLocalInterval(courseSession, timeZone);
  const day = formatDate(start, { hasWeekday: true, omittedYear: start.getUTCFullYear() });
  const location = [venue?.name ?? 'Online', room && formatRoom(room)].filter(Boolean).join(', ');
  if (isAllDay) return `Starts ${day} · ${location}`;
  return isOnline
    ? `Starts ${day} at ${formatClock(start)} ${formatZoneName(timeZone)} · ${location}`
    : `Starts ${day} at ${formatClock(start)} · ${location}`;
}

export function buildReminderNotification(run) {
  return {
    title: `Reminder: ${run.course.title}`,
    body: formatReminderBody(buildSchedule(run)[0]),
    data: { type: 'reminder', runId: run.id },
  };
}

export function buildEvaluationNotification(evaluationId, courseTitle) {
  return {
    title: `How was ${courseTitle}?`,
    body: 'The evaluation is open. Tell us what you think.',
    data: { type: 'evaluation', evaluationId },
  };
}
