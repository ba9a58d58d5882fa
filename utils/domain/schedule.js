import { isOnlineVenue, splitAddressLink } from './venues.js';

/**
 * When and where one course session takes place, with the run's defaults applied.
 *
 * @typedef {object} ScheduledSession
 * @property {string} id The run's id when `isWholeRun` is set.
 * @property {string | null} title
 * @property {string} startsAt
 * @property {string} endsAt
 * @property {string} timeZone
 * @property {object | null} venue Null for a course session with its own link and no venue of its own.
 * @property {string | null} room
 * @property {string | null} joinUrl
 * @property {boolean} isOnline Whether it can be attended online. Without `joinUrl`, the link follows.
 * @property {boolean} hasDirections Whether `venue` is a physical one.
 * @property {boolean} isWholeRun Whether it stands for a run that has no course sessions.
 */

function resolveLocation(run, courseSession) {
  const hasOwnVenue = Boolean(courseSession.venue ?? courseSession.venueId);
  const hasOwnLink = courseSession.joinUrl || courseSession.online;
  const venue = hasOwnLink && !hasOwnVenue ? null : (courseSession.venue ?? run.venue);
  const isAtRunVenue = venue === run.venue;
  const hasDirections = venue !== null && !isOnlineVenue(venue);
  const addressUrl = splitAddressLink(venue?.address).url;
  // The link of an online run does not apply to its days in a classroom.
  const runUrl = hasDirections && isOnlineVenue(run.venue) ? null : run.joinUrl;
  const joinUrl =
    courseSession.joinUrl ?? (isAtRunVenue ? (runUrl ?? addressUrl) : (addressUrl ?? runUrl)) ?? null;
  return {
    timeZone: (venue ?? run.venue).timeZone,
    venue,
    room: courseSession.room ?? (isAtRunVenue ? run.room : null) ?? null,
    joinUrl,
    isOnline: joinUrl !== null || !hasDirections,
    hasDirections,
  };
}

/**
 * Returns the schedule of `run`, earliest first. A run without course sessions counts as one. `run` may lack the
 * fields that version 1.0.0 did not serve.
 *
 * @returns {ScheduledSession[]}
 */
export function buildSchedule(run) {
  const isWholeRun = run.sessions.length === 0;
  return (isWholeRun ? [{ id: run.id, startsAt: run.startsAt, endsAt: run.endsAt }] : run.sessions)
    .map((courseSession) => ({
      id: courseSession.id,
      title: courseSession.title ?? null,
      startsAt: courseSession.startsAt,
      endsAt: courseSession.endsAt,
      ...resolveLocation(run, courseSession),
      isWholeRun,
    }))
    .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt));
}

/** Returns the interval from the first start to the last end of `schedule`. */
export function getSpan(schedule) {
  const endMs = Math.max(...schedule.map(({ endsAt }) => Date.parse(endsAt)));
  return { startsAt: schedule[0].startsAt, endsAt: new Date(endMs).toISOString() };
}

/** Returns the course session whose location stands for `schedule`: the first at a physical venue, if any. */
export function getMainCourseSession(schedule) {
  return schedule.find(({ hasDirections }) => hasDirections) ?? schedule[0];
}

/** Returns whether `interval`, a run or a course session, is over at `nowMs`. */
export function hasEnded(interval, nowMs) {
  return Date.parse(interval.endsAt) < nowMs;
}

// Times precede ids, because some booking systems renumber their sessions at every export.
function listPairingKeyGetters(nowMs) {
  // Of a course session that has started, only the end still matters.
  const getTimeKey = ({ startsAt, endsAt }) => `${Math.max(Date.parse(startsAt), nowMs)} ${endsAt}`;
  // An export that drops past sessions gives their ids to later ones, so an ended one is paired by id last.
  const unlessEnded = (getKey) => (courseSession) =>
    hasEnded(courseSession, nowMs) ? courseSession : getKey(courseSession);
  const getId = ({ id }) => id;
  return [
    ({ room, joinUrl, venue, ...interval }) => [getTimeKey(interval), room, joinUrl, venue?.id].join(),
    getTimeKey,
    unlessEnded(getId),
    ({ startsAt }) => startsAt,
    unlessEnded(() => 'remaining'),
    getId,
  ];
}

/**
 * Pairs two versions of a schedule by equal time, then by id, and the rest in order. Returns `[previous, current]`
 * pairs, in which an added or removed course session has no partner. One that has ended at `nowMs` is never paired
 * by order.
 */
export function pairCourseSessions(previousSchedule, currentSchedule, nowMs = -Infinity) {
  const pairs = previousSchedule.map((previous) => [previous, undefined]);
  const unpaired = new Set(currentSchedule);

  for (const getKey of listPairingKeyGetters(nowMs)) {
    const candidatesByKey = new Map([...unpaired].map((current) => [getKey(current), []]));
    for (const current of unpaired) candidatesByKey.get(getKey(current)).push(current);
    for (const pair of pairs) {
      pair[1] ??= candidatesByKey.get(getKey(pair[0]))?.shift();
      unpaired.delete(pair[1]);
    }
  }
  return [...pairs, ...[...unpaired].map((current) => [undefined, current])];
}
