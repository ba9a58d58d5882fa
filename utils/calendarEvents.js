import { BRAND } from '@/brand';
import { listCourseSessions } from './domain/enrolments';
import { getLocalInterval } from './domain/localTime';
import { formatRoom } from './domain/venues';

const EVENT_LINK_PATTERN = new RegExp(`${BRAND.linkScheme}://courses/([\\w-]+)\\?event=([\\w-]+)\\.[\\w-]+`);

/**
 * Finds the `eventLink` in `text`. That link, in an event's notes, opens the course and is how the app
 * recognises its own events, also after a reinstall.
 */
export function parseEventLink(text) {
  const [eventLink, runId, participantId] = text.match(EVENT_LINK_PATTERN) ?? [];
  return { eventLink, runId, participantId };
}

/** Returns the `checksum` of the details that `notes` were written with, and the `userNotes` added after it. */
export function parseEventNotes(notes) {
  const [, checksum, userNotes = ''] = notes.match(/\?event=[\w.-]+&(?:amp;)?v=(\w+)([^]*)/) ?? [];
  return { checksum, userNotes };
}

function computeChecksum(details) {
  const addCharacter = (checksum, character) => (checksum * 31 + character.codePointAt(0)) >>> 0;
  return [...JSON.stringify(details)].reduce(addCharacter, 0).toString(36);
}

function buildEventEntry({ participantId, run }, { id, startsAt, endsAt, room }) {
  const eventLink = `${BRAND.linkScheme}://courses/${run.id}?event=${participantId}.${id}`;
  const { start, lastMinute, isAllDay } = getLocalInterval({ startsAt, endsAt }, run.venue.timeZone);
  const details = {
    title: run.course.title,
    location: run.venue.address,
    notes: `${run.venue.name}${room ? `, ${formatRoom(room)}` : ''}\n\n${eventLink}`,
    startsAt,
    endsAt,
    ...(isAllDay && {
      firstDay: start.toISOString().slice(0, 10),
      lastDay: lastMinute.toISOString().slice(0, 10),
    }),
  };
  return [eventLink, { ...details, notes: `${details.notes}&v=${computeChecksum(details)}` }];
}

/** Returns, by event link, the details of one event per course session of the uncancelled `enrolments`. */
export function buildCalendarEvents(enrolments) {
  return Object.fromEntries(
    enrolments
      .filter((enrolment) => enrolment.status !== 'cancelled')
      .flatMap((enrolment) =>
        listCourseSessions(enrolment.run).map((courseSession) => buildEventEntry(enrolment, courseSession)),
      ),
  );
}
