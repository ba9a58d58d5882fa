import { DAY_MS } from './durations.js';
import { buildSchedule, hasEnded } from './schedule.js';

export const ENROLMENT_STATUSES = ['confirmed', 'attending', 'completed', 'cancelled', 'no_show'];

/** The statuses under which a participant is still expected at the run. */
export const ACTIVE_ENROLMENT_STATUSES = ['confirmed', 'attending'];

export function isEnrolmentUpcoming(enrolment, nowMs) {
  return ACTIVE_ENROLMENT_STATUSES.includes(enrolment.status) && !hasEnded(enrolment.run, nowMs);
}

function sortByFirstCourseSession(enrolments) {
  return enrolments
    .map((enrolment) => ({ enrolment, startMs: Date.parse(buildSchedule(enrolment.run)[0].startsAt) }))
    .sort((left, right) => left.startMs - right.startMs)
    .map(({ enrolment }) => enrolment);
}

/** Splits `enrolments` at `nowMs` into `upcoming` (earliest first) and `history` (latest first). */
export function partitionEnrolments(enrolments, nowMs) {
  const sortedEnrolments = sortByFirstCourseSession(enrolments);
  return {
    upcoming: sortedEnrolments.filter((enrolment) => isEnrolmentUpcoming(enrolment, nowMs)),
    history: sortedEnrolments.filter((enrolment) => !isEnrolmentUpcoming(enrolment, nowMs)).reverse(),
  };
}

/** Returns `{ enrolment, courseSession }` for each course session of `enrolments` that has not ended at `nowMs`. */
export function listRemainingCourseSessions(enrolments, nowMs) {
  return enrolments
    .flatMap((enrolment) =>
      buildSchedule(enrolment.run).map((courseSession) => ({ enrolment, courseSession })),
    )
    .filter(({ courseSession }) => !hasEnded(courseSession, nowMs));
}

/**
 * Returns the `{ enrolment, courseSession }` that the participant goes to next after `nowMs`, or null.
 * One that began over a day ago ranks by its end, so that a months-long course session does not hide tomorrow's.
 */
export function findNextCourseSession(upcomingEnrolments, nowMs) {
  const getSortKey = ({ courseSession: { startsAt, endsAt } }) =>
    Date.parse(Date.parse(startsAt) < nowMs - DAY_MS ? endsAt : startsAt);
  const candidates = listRemainingCourseSessions(upcomingEnrolments, nowMs);
  const sortKeys = candidates.map(getSortKey);
  return candidates[sortKeys.indexOf(Math.min(...sortKeys))] ?? null;
}
