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

/** Maps each of `ranges` that overlaps ranges of other runs to the earliest of them. */
function pairOverlappingRanges(ranges) {
  const otherRanges = new Map();
  let openRanges = [];
  for (const range of [...ranges].sort((left, right) => left.startMs - right.startMs)) {
    openRanges = openRanges.filter(({ endMs }) => endMs > range.startMs);
    for (const other of openRanges.filter(({ run, startMs }) => run !== range.run && startMs < range.endMs)) {
      if (!otherRanges.has(range)) otherRanges.set(range, other);
      if (!otherRanges.has(other)) otherRanges.set(other, range);
    }
    openRanges.push(range);
  }
  return otherRanges;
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
  const otherRanges = pairOverlappingRanges(ranges);
  for (const range of ranges) {
    const { run, courseSession, startMs } = range;
    const otherRange = otherRanges.get(range);
    if (!otherRange) continue;
    const startsAt = new Date(Math.max(startMs, otherRange.startMs)).toISOString();
    overlapsByRunId[run.id] ??= [];
    overlapsByRunId[run.id].push({ courseSession, startsAt, otherRun: otherRange.run });
  }
  return overlapsByRunId;
}
