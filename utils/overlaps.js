import { MAX_OVERNIGHT_MS, MINUTE_MS } from './domain/durations';
import { listRemainingCourseSessions } from './domain/enrolments';
import { getDayIndex, getLocalInterval } from './domain/localTime';

/** Returns whether `courseSession` covers more than one day or night, so that its daily hours are unknown. */
export function spansSeveralDays(courseSession) {
  const { startsAt, endsAt, timeZone } = courseSession;
  if (Date.parse(endsAt) - Date.parse(startsAt) <= MAX_OVERNIGHT_MS) return false;
  const { start, lastMinute } = getLocalInterval(courseSession, timeZone);
  return getDayIndex(lastMinute) > getDayIndex(start);
}

// Of several days, only the start and the end are certain to need the participant.
function listAttendedRanges({ enrolment: { run }, courseSession }) {
  const [startMs, endMs] = [Date.parse(courseSession.startsAt), Date.parse(courseSession.endsAt)];
  const ranges = spansSeveralDays(courseSession)
    ? [
        { startMs, endMs: startMs + MINUTE_MS },
        { startMs: endMs - MINUTE_MS, endMs },
      ]
    : [{ startMs, endMs }];
  return ranges.map((range) => ({ ...range, run, courseSession }));
}

/**
 * Returns, by run id, `{ courseSession, startsAt, otherRun }` for each course session of `upcomingEnrolments` that
 * overlaps one of another run after `nowMs`. They are in the order of the course sessions.
 */
export function findOverlaps(upcomingEnrolments, nowMs) {
  const ranges = listRemainingCourseSessions(upcomingEnrolments, nowMs)
    .flatMap(listAttendedRanges)
    .filter(({ endMs }) => endMs > nowMs);
  const overlapsByRunId = {};
  for (const { run, courseSession, startMs, endMs } of ranges) {
    const otherRange = ranges.find(
      (other) => other.startMs < endMs && other.endMs > startMs && other.run !== run,
    );
    if (!otherRange) continue;
    const startsAt = new Date(Math.max(startMs, otherRange.startMs)).toISOString();
    overlapsByRunId[run.id] ??= [];
    overlapsByRunId[run.id].push({ courseSession, startsAt, otherRun: otherRange.run });
  }
  return overlapsByRunId;
}
