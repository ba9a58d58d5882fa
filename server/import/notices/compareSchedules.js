import { DAY_MS, MINUTE_MS } from '../../../utils/domain/durations.js';
import { getDayIndex, getLocalInterval, getWallClock } from '../../../utils/domain/localTime.js';
import { getSpan, hasEnded, pairCourseSessions } from '../../../utils/domain/schedule.js';
import { splitAddressLink } from '../../../utils/domain/venues.js';
import { isSameText } from '../../foldText.js';

const removeRoomPrefix = (room) => room?.replace(/^(room|rm|raum)(?=\P{L})/iu, '');
const normaliseUrl = (url) => url && (URL.parse(url)?.href ?? url).replace(/[/.]$/, '');

/** Returns what follows the link in the address that `courseSession` is joined at, such as a passcode. */
export function getJoinDetails({ venue, joinUrl }) {
  const { url, remainder } = splitAddressLink(venue?.address);
  return url && url === joinUrl ? remainder : '';
}

// A changed zone moves the time that participants read, even when the instant stays.
function hasBoundChanged(previous, current, field, nowMs) {
  const [previousMs, currentMs] = [Date.parse(previous[field]), Date.parse(current[field])];
  if (Math.max(previousMs, currentMs) < nowMs) return false;
  if (Math.abs(previousMs - currentMs) >= MINUTE_MS) return true;
  return (
    previous.timeZone !== current.timeZone &&
    getWallClock(currentMs, previous.timeZone).getTime() !==
      getWallClock(currentMs, current.timeZone).getTime()
  );
}

function hasTimeChanged(previous, current, nowMs) {
  if (!['startsAt', 'endsAt'].some((field) => hasBoundChanged(previous, current, field, nowMs))) return false;
  // Dates without a time are the same in any zone.
  const [before, after] = [previous, current].map((interval) =>
    getLocalInterval(interval, interval.timeZone),
  );
  const hasSameDays = ['start', 'lastMinute'].every(
    (bound) => getDayIndex(before[bound]) === getDayIndex(after[bound]),
  );
  return !(before.isAllDay && after.isAllDay && hasSameDays);
}

function hasVenueChanged(previous, current) {
  if (!previous.hasDirections && !current.hasDirections) return false;
  if (!previous.venue || !current.venue) return true;
  // A venue that is only renamed or renumbered has not moved.
  const isOtherVenue =
    previous.venue.id !== current.venue.id && !isSameText(previous.venue.name, current.venue.name);
  return (
    isOtherVenue ||
    previous.hasDirections !== current.hasDirections ||
    !isSameText(previous.venue.address, current.venue.address)
  );
}

function listLocationChanges(previous, current) {
  const isOtherVenue = hasVenueChanged(previous, current);
  const isOtherRoom = !isSameText(removeRoomPrefix(previous.room), removeRoomPrefix(current.room));
  const isOtherLink =
    normaliseUrl(previous.joinUrl) !== normaliseUrl(current.joinUrl) ||
    !isSameText(getJoinDetails(previous), getJoinDetails(current));
  // The loss of a room or a link is implied by a move to another venue.
  return [
    isOtherVenue && 'venue',
    isOtherRoom && (current.room || !isOtherVenue) && 'room',
    isOtherLink && (current.joinUrl || !isOtherVenue) && 'link',
  ]
    .filter(Boolean)
    .map((type) => ({ type, previous, current }));
}

const hasOverlap = (left, right) => left.startsAt < right.endsAt && right.startsAt < left.endsAt;

function comparePair([previous, current], currentSchedule, nowMs) {
  if ([previous, current].every((courseSession) => !courseSession || hasEnded(courseSession, nowMs))) {
    return [];
  }
  if (!previous) return [{ type: 'added', current }];
  if (!current) {
    // After a merge or a renumbering, participants are still expected at the time of the removed course session.
    const isReplaced = currentSchedule.some(
      (other) => hasOverlap(previous, other) && !hasEnded(other, nowMs),
    );
    return [{ type: isReplaced ? 'replaced' : 'cancelled', previous }];
  }
  return [
    ...(hasTimeChanged(previous, current, nowMs) ? [{ type: 'time', previous, current }] : []),
    ...listLocationChanges(previous, current),
  ];
}

/** Returns whether a day of `schedule` starts or ends after `nowMs` at another time on the clock than `wholeRun`. */
function hasOtherDailyHours(wholeRun, schedule, nowMs) {
  const getRunClock = (instant) => getWallClock(instant, wholeRun.timeZone);
  const sessionsByDay = {};
  for (const courseSession of schedule) {
    (sessionsByDay[getDayIndex(getRunClock(courseSession.startsAt))] ??= []).push(courseSession);
  }
  const isOtherClockTime = (day, field) =>
    Date.parse(day[field]) >= nowMs &&
    (getRunClock(day[field]) - getRunClock(wholeRun[field])) % DAY_MS !== 0;
  return Object.values(sessionsByDay)
    .map(getSpan)
    .some((day) => isOtherClockTime(day, 'startsAt') || isOtherClockTime(day, 'endsAt'));
}

// Course sessions that keep to their run's dates and hours only spell out the times that participants already have.
function compareWithWholeRun(wholeRun, schedule, nowMs) {
  const isOtherTime =
    hasTimeChanged(wholeRun, { ...schedule[0], ...getSpan(schedule) }, nowMs) ||
    hasOtherDailyHours(wholeRun, schedule, nowMs);
  return [
    ...(isOtherTime ? [{ type: 'replaced', previous: wholeRun }] : []),
    ...schedule
      .filter((courseSession) => !hasEnded(courseSession, nowMs))
      .flatMap((courseSession) => listLocationChanges(wholeRun, courseSession)),
  ];
}

/**
 * Returns `{ type, previous, current }` for each time, venue, room and link after `nowMs` that differs between two
 * schedules. `previous` and `current` are course sessions; CHANGE_TYPES in scheduleNotices.js has the types.
 */
export function compareSchedules(previousSchedule, currentSchedule, nowMs) {
  const [[previousFirst], [currentFirst]] = [previousSchedule, currentSchedule];
  if (previousFirst.isWholeRun && !currentFirst.isWholeRun) {
    return compareWithWholeRun(previousFirst, currentSchedule, nowMs);
  }
  const changes = pairCourseSessions(previousSchedule, currentSchedule, nowMs).flatMap((pair) =>
    comparePair(pair, currentSchedule, nowMs),
  );
  if (previousFirst.isWholeRun === currentFirst.isWholeRun || changes.length === 0) return changes;

  const previousNext = previousSchedule.find((previous) => !hasEnded(previous, nowMs));
  if (!previousNext && Date.parse(currentFirst.startsAt) <= nowMs) return [];
  return [
    { type: 'sessionsRemoved', current: currentFirst },
    ...listLocationChanges(previousNext ?? previousFirst, currentFirst),
  ];
}
