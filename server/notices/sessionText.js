import { getDayIndex, getLocalInterval } from '../../utils/domain/localTime.js';
import { formatVenueAndRoom } from '../../utils/domain/venues.js';

// Every `summary` here is a result of summariseCourseSession.

export function formatTime({ appendZoneName, formatClock, formatDate, formatDateRange }, summary) {
  const { start, end, lastMinute, isAllDay } = getLocalInterval(summary, summary.timeZone);
  if (isAllDay) return formatDateRange(start, lastMinute, { hasWeekday: true });
  const formatDayAndClock = (wallClock) =>
    `${formatDate(wallClock, { hasWeekday: true })}, ${formatClock(wallClock)}`;
  // One range of hours after several days would suggest those hours on each of them.
  const time =
    getDayIndex(start) === getDayIndex(lastMinute)
      ? `${formatDayAndClock(start)}–${formatClock(end)}`
      : `${formatDayAndClock(start)} – ${formatDayAndClock(end)}`;
  return summary.namesZone ? appendZoneName(time, summary.timeZone) : time;
}

/** Returns the name and address of the venue of `summary`, or null when it is online. */
export function formatVenue({ venue }) {
  return venue ? `${venue.name}, ${venue.address.replaceAll('\n', ', ')}` : null;
}

function formatListEntry(i18n, summary) {
  const { title, venue, link } = summary;
  const access = link ?? (venue ? null : i18n.t('location.linkFollows'));
  const details = [formatTime(i18n, summary), title, formatVenueAndRoom(i18n, summary), access];
  return `• ${details.filter(Boolean).join(' · ')}`;
}

/** Returns the paragraph that lists the course sessions in the result of summariseRemainingSessions. */
export function formatRemainingSessions(i18n, { sessions, sessionCount }) {
  if (sessionCount === 0) return i18n.t('notices.noSessions');
  return [
    sessionCount > sessions.length
      ? i18n.t('notices.nextSessions', { listed: sessions.length, total: sessionCount })
      : i18n.t('notices.remainingSessions'),
    ...sessions.map((summary) => formatListEntry(i18n, summary)),
  ].join('\n');
}
