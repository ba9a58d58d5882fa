import { MINUTE_MS } from '../../../utils/domain/durations.js';
import { getWallClock } from '../../../utils/domain/localTime.js';
import { hasEnded, pairCourseSessions } from '../../../utils/domain/schedule.js';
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
function hasTimeChanged(previous, current, field, nowMs) {
  const [previousMs, currentMs] = [Date.parse(previous[field]), Date.parse(current[field])];
  if (Math.max(previousMs, currentMs) < nowMs) return false;
  if (Math.abs(previousMs - currentMs) >= MINUTE_MS) return true;
  return (
    previous.timeZone !== current.timeZone &&
    getWallClock(currentMs, previous.timeZone).getTime() !==
      getWallClock(currentMs, current.timeZone).getTime()
  );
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

function comparePair([previous, current], nowMs) {
  if ([previous, current].every((courseSession) => !courseSession || hasEnded(courseSession, nowMs))) {
    return [];
  }
  if (!current) return [{ type: 'cancelled', previous }];
  if (!previous) return [{ type: 'added', current }];
  const isOtherTime = ['startsAt', 'endsAt'].some((field) => hasTimeChanged(previous, current, field, nowMs));
  return [
    ...(isOtherTime ? [{ type: 'time', previous, current }] : []),
    ...listLocationChanges(previous, current),
  ];
}

// Course sessions that start and end with their run only spell out the times that participants already have.
function compareWithWholeRun(wholeRun, schedule, nowMs) {
  const isOtherTime =
    hasTimeChanged(wholeRun, schedule[0], 'startsAt', nowMs) ||
    hasTimeChanged(wholeRun, schedule.at(-1), 'endsAt', nowMs);
  return [
    ...(isOtherTime ? [{ type: 'sessionsListed', previous: wholeRun }] : []),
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
    comparePair(pair, nowMs),
  );
  if (previousFirst.isWholeRun === currentFirst.isWholeRun || changes.length === 0) return changes;

  const affectsFuture =
    Date.parse(currentFirst.startsAt) > nowMs ||
    previousSchedule.some((previous) => !hasEnded(previous, nowMs));
  return affectsFuture ? [{ type: 'sessionsRemoved', current: currentFirst }] : [];
}
