import { formatRoom } from '../../utils/domain/venues.js';
import { formatRemainingSessions, formatTime } from './sessionText.js';

const formatVenue = ({ venue }) =>
  venue ? `${venue.name}, ${venue.address.replaceAll('\n', ', ')}` : 'online';

function describeVenueChange({ previous, current, isShared }) {
  const [time, venue, previousVenue] = [formatTime(current), formatVenue(current), formatVenue(previous)];
  if (isShared) {
    return current.venue
      ? `The venue is now ${venue} (was ${previousVenue}).`
      : `The course is now online (was ${previousVenue}).`;
  }
  return current.venue
    ? `The session on ${time} is now at ${venue} (was ${previousVenue}).`
    : `The session on ${time} is now online (was ${previousVenue}).`;
}

function describeRoomChange({ previous, current, isShared }) {
  const time = formatTime(current);
  const [room, previousRoom] = [current, previous].map((summary) => summary.room && formatRoom(summary.room));
  if (!room) {
    return isShared
      ? `The course has no room yet (was ${previousRoom}).`
      : `The session on ${time} has no room yet (was ${previousRoom}).`;
  }
  if (!previousRoom) return isShared ? `The course is in ${room}.` : `The session on ${time} is in ${room}.`;
  return isShared
    ? `The course is now in ${room} (was ${previousRoom}).`
    : `The session on ${time} is now in ${room} (was ${previousRoom}).`;
}

// The previous link is left out, so that nobody opens it by mistake.
function describeLinkChange({ previous, current, isShared }) {
  const [time, link] = [formatTime(current), current.link];
  if (!link) {
    return isShared
      ? 'The link to join the course no longer applies.'
      : `The link to join the session on ${time} no longer applies.`;
  }
  if (!previous.link) {
    return isShared ? `Join the course online at ${link}` : `Join the session on ${time} online at ${link}`;
  }
  return isShared
    ? `The course has a new link, which replaces the old one: ${link}`
    : `The session on ${time} has a new link, which replaces the old one: ${link}`;
}

function describePracticalInfoChange({ text }) {
  if (text === null) return 'Open the course in the app to read the new practical information.';
  return text
    ? `The practical information now reads:\n${text}`
    : 'The earlier practical information no longer applies.';
}

const CHANGE_TYPES = {
  time: {
    title: 'Time changed',
    describe: ({ previous, current }) =>
      `Your session is now on ${formatTime(current)} (was ${formatTime(previous)}).`,
  },
  added: {
    title: 'Session added',
    describe: ({ current }) => `There is a new session on ${formatTime(current)}.`,
  },
  cancelled: {
    title: 'Session cancelled',
    describe: ({ previous }) => `The session on ${formatTime(previous)} is cancelled.`,
  },
  replaced: {
    title: 'Time changed',
    describe: ({ previous }) => `The session times below replace the earlier time (${formatTime(previous)}).`,
  },
  sessionsRemoved: {
    title: 'Schedule changed',
    describe: ({ current }) =>
      `The earlier sessions no longer apply. The course is now listed for ${formatTime(current)}.`,
  },
  venue: { title: 'Venue changed', describe: describeVenueChange },
  room: { title: 'Room changed', describe: describeRoomChange },
  link: { title: 'Link changed', describe: describeLinkChange },
  practicalInfo: { title: 'Practical information changed', describe: describePracticalInfoChange },
};

export function renderScheduleNotice({ courseTitle, changes, changeCount, ...remaining }) {
  const titles = new Set(changes.map(({ type }) => CHANGE_TYPES[type].title));
  const paragraphs = [
    changes.every(({ type }) => type === 'practicalInfo')
      ? `The practical information for ${courseTitle} has changed.`
      : `The schedule of ${courseTitle} has changed.`,
    ...changes.map((change) => CHANGE_TYPES[change.type].describe(change)),
    ...(changeCount > changes.length ? ['Later sessions have changed too. The app shows them all.'] : []),
    formatRemainingSessions(remaining),
  ];
  return { title: titles.size === 1 ? [...titles][0] : 'Schedule changed', body: paragraphs.join('\n\n') };
}
