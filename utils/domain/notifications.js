import { formatClock, formatDate } from './dateText.js';
import { DAY_MS } from './durations.js';
import { listCourseSessions } from './enrolments.js';
import { getLocalInterval } from './localTime.js';
import { formatRoom } from './venues.js';

export const REMINDER_LEAD_MS = DAY_MS;

// A notification is `{ title, body, data }`, whether the server pushes it or the app schedules it.

export function buildReminderNotification(run, courseTitle) {
  const [firstCourseSession] = listCourseSessions(run);
  const { start, isAllDay } = getLocalInterval(firstCourseSession, run.venue.timeZone);
  const day = formatDate(start, { hasWeekday: true, omittedYear: start.getUTCFullYear() });
  const location = [run.venue.name, firstCourseSession.room && formatRoom(firstCourseSession.room)]
    .filter(Boolean)
    .join(', ');
  return {
    title: `Reminder: ${courseTitle}`,
    body: `Starts ${day}${isAllDay ? '' : ` at ${formatClock(start)}`} · ${location}`,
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
