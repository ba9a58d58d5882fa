import { formatClock, formatDate, formatDateRange, formatZoneName } from '../../utils/domain/dateText.js';
import { getDayIndex, getLocalInterval } from '../../utils/domain/localTime.js';
import { formatRoom } from '../../utils/domain/venues.js';

// Every `summary` here is a result of summariseCourseSession.

const formatDayAndClock = (wallClock) =>
  `${formatDate(wallClock, { hasWeekday: true })}, ${formatClock(wallClock)}`;

export function formatTime(summary) {
  const { start, end, lastMinute, isAllDay } = getLocalInterval(summary, summary.timeZone);
  if (isAllDay) return formatDateRange(start, lastMinute, { hasWeekday: true });
  // One range of hours after several days would suggest those hours on each of them.
  const time =
    getDayIndex(start) === getDayIndex(lastMinute)
      ? `${formatDayAndClock(start)}–${formatClock(end)}`
      : `${formatDayAndClock(start)} – ${formatDayAndClock(end)}`;
  return summary.namesZone ? `${time} ${formatZoneName(summary.timeZone)}` : time;
}

function formatListEntry(summary) {
  const { title, venue, room, link } = summary;
  const location = [venue?.name ?? 'Online', room && formatRoom(room)].filter(Boolean).join(', ');
  const access = link ?? (venue ? null : 'Link follows');
  return `• ${[formatTime(summary), title, location, access].filter(Boolean).join(' · ')}`;
}

/** Returns the paragraph that lists the course sessions in the result of summariseRemainingSessions. */
export function formatRemainingSessions({ sessions, sessionCount }) {
  if (sessionCount === 0) return 'No sessions remain.';
  return [
    sessionCount > sessions.length
      ? `Your next ${sessions.length} of ${sessionCount} sessions:`
      : 'Your schedule from now on:',
    ...sessions.map(formatListEntry),
  ].join('\n');
}
