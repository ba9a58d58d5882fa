import { hasEnded } from '../../../utils/domain/schedule.js';
import { getJoinDetails } from './compareSchedules.js';

// Each recipient's notice stores the parameters, and a run can have hundreds of course sessions.
export const MAX_LISTED_COUNT = 20;

/** Returns what a notice stores of `courseSession`. `venue` is null unless it is a physical one. */
export function summariseCourseSession(courseSession, providerTimeZone) {
  const { title, startsAt, endsAt, timeZone, venue, room, joinUrl, isOnline, hasDirections } = courseSession;
  return {
    title,
    startsAt,
    endsAt,
    timeZone,
    namesZone: isOnline || timeZone !== providerTimeZone,
    venue: hasDirections ? { name: venue.name, address: venue.address } : null,
    room,
    link: joinUrl && [joinUrl, getJoinDetails(courseSession).replace(/\s+/g, ' ')].join(' ').trim(),
  };
}

/** Returns the parameters that list the course sessions of `schedule` that have not ended. */
export function summariseRemainingSessions(schedule, { now, config }) {
  const remaining = schedule.filter((courseSession) => !hasEnded(courseSession, now));
  return {
    sessions: remaining
      .slice(0, MAX_LISTED_COUNT)
      .map((courseSession) => summariseCourseSession(courseSession, config.providerTimeZone)),
    sessionCount: remaining.length,
  };
}
