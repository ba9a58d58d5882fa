import { formatClock, formatDateRange } from '../../../utils/domain/dateText.js';
import { listCourseSessions } from '../../../utils/domain/enrolments.js';
import { getDayIndex, getLocalInterval, getWallClock } from '../../../utils/domain/localTime.js';
import { formatRoom } from '../../../utils/domain/venues.js';

export function formatInterval(interval, { timeZone }) {
  const { start, end, lastMinute, isAllDay } = getLocalInterval(interval, timeZone);
  const days = formatDateRange(start, lastMinute, { hasWeekday: true });
  return isAllDay ? days : `${days}, ${formatClock(start)}–${formatClock(end)}`;
}

const formatVenue = ({ name, address }) => `${name}, ${address.replaceAll('\n', ', ')}`;
const hasSameTimes = (left, right) => left.startsAt === right.startsAt && left.endsAt === right.endsAt;

// Identical course sessions are paired first, because some booking systems renumber them at every export.
const PAIRING_RULES = [
  (left, right) => hasSameTimes(left, right) && left.room === right.room,
  (left, right) => left.id === right.id,
  (left, right) => left.startsAt === right.startsAt,
];

/** Returns `[previous, current]` pairs of course sessions; an added or removed one has no partner. */
function pairCourseSessions(previousRun, currentRun) {
  // Splitting a run into course sessions, or the reverse, is no change while its first day stays the same.
  const [previousDay, currentDay] = [previousRun, currentRun].map((run) =>
    getDayIndex(getWallClock(listCourseSessions(run)[0].startsAt, run.venue.timeZone)),
  );
  const comparesRuns =
    previousDay === currentDay && [previousRun, currentRun].some((run) => run.sessions.length === 0);
  const listComparable = (run) => listCourseSessions(comparesRuns ? { ...run, sessions: [] } : run);
  const pairs = listComparable(previousRun).map((previous) => [previous, undefined]);
  const unpaired = new Set(listComparable(currentRun));
  for (const isSameCourseSession of PAIRING_RULES) {
    for (const pair of pairs) {
      pair[1] ??= [...unpaired].find((current) => isSameCourseSession(pair[0], current));
      unpaired.delete(pair[1]);
    }
  }
  return [...pairs, ...[...unpaired].map((current) => [undefined, current])];
}

function describeCourseSessionChanges([previous, current], previousVenue, currentVenue) {
  const previousTime = previous && formatInterval(previous, previousVenue);
  const currentTime = current && formatInterval(current, currentVenue);
  if (!current) return [{ title: 'Session cancelled', line: `The session on ${previousTime} is cancelled.` }];
  if (!previous) return [{ title: 'Session added', line: `There is a new session on ${currentTime}.` }];

  const currentRoom = current.room ? `is now in ${formatRoom(current.room)}` : 'has no room yet';
  const previousRoom = previous.room ? ` (was ${formatRoom(previous.room)})` : '';
  return [
    previousTime !== currentTime && {
      title: 'Time changed',
      line: `Your session is now on ${currentTime} (was ${previousTime}).`,
    },
    previous.room !== current.room && {
      title: 'Room changed',
      line: `The session on ${currentTime} ${currentRoom}${previousRoom}.`,
    },
  ].filter(Boolean);
}

/** Returns `{ title, body }` for what differs after `nowMs` between two versions of a run, or undefined. */
export function describeScheduleChanges(previousRun, currentRun, nowMs) {
  const [previousVenue, currentVenue] = [previousRun.venue, currentRun.venue];
  const futurePairs = pairCourseSessions(previousRun, currentRun).filter((pair) =>
    pair.some((courseSession) => courseSession && Date.parse(courseSession.endsAt) > nowMs),
  );
  const changes = futurePairs.flatMap((pair) =>
    describeCourseSessionChanges(pair, previousVenue, currentVenue),
  );

  // A venue that is only renamed has not moved.
  const isOtherVenue = previousVenue.id !== currentVenue.id && previousVenue.name !== currentVenue.name;
  if (futurePairs.length > 0 && (isOtherVenue || previousVenue.address !== currentVenue.address)) {
    const line = `The venue is now ${formatVenue(currentVenue)} (was ${formatVenue(previousVenue)}).`;
    changes.unshift({ title: 'Venue changed', line });
  }

  if (changes.length === 0) return undefined;
  const [{ title }] = changes;
  return {
    title: changes.every((change) => change.title === title) ? title : 'Schedule changed',
    body: changes.map((change) => change.line).join('\n'),
  };
}
