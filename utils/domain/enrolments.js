import { DAY_MS } from './durations.js';

export const ENROLMENT_STATUSES = ['confirmed', 'attending', 'completed', 'cancelled', 'no_show'];

/** The statuses under which a participant is still expected at the run. */
export const ACTIVE_ENROLMENT_STATUSES = ['confirmed', 'attending'];

export function isEnrolmentUpcoming(enrolment, nowMs) {
  return ACTIVE_ENROLMENT_STATUSES.includes(enrolment.status) && Date.parse(enrolment.run.endsAt) >= nowMs;
}

function compareRunStarts(left, right) {
  return Date.parse(left.run.startsAt) - Date.parse(right.run.startsAt);
}

/** Splits `enrolments` at `nowMs` into `upcoming` (earliest first) and `history` (latest first). */
export function partitionEnrolments(enrolments, nowMs) {
  const sortedEnrolments = [...enrolments].sort(compareRunStarts);
  return {
    upcoming: sortedEnrolments.filter((enrolment) => isEnrolmentUpcoming(enrolment, nowMs)),
    history: sortedEnrolments.filter((enrolment) => !isEnrolmentUpcoming(enrolment, nowMs)).reverse(),
  };
}

/** Returns the course sessions of `run`. A run without any counts as one course session. */
export function listCourseSessions(run) {
  return run.sessions.length > 0
    ? run.sessions
    : [{ id: run.id, runId: run.id, startsAt: run.startsAt, endsAt: run.endsAt, room: null }];
}

/**
 * Returns the `{ enrolment, courseSession }` that the participant goes to next after `nowMs`, or null.
 * One that began over a day ago ranks by its end, so that a months-long course session does not hide tomorrow's.
 */
export function findNextCourseSession(upcomingEnrolments, nowMs) {
  const getSortKey = ({ courseSession: { startsAt, endsAt } }) =>
    Date.parse(Date.parse(startsAt) < nowMs - DAY_MS ? endsAt : startsAt);
  const candidates = upcomingEnrolments
    .flatMap((enrolment) =>
      listCourseSessions(enrolment.run).map((courseSession) => ({ enrolment, courseSession })),
    )
    .filter(({ courseSession }) => Date.parse(courseSession.endsAt) >= nowMs)
    .sort((left, right) => getSortKey(left) - getSortKey(right));
  return candidates[0] ?? null;
}
