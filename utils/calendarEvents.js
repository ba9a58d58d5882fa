import { buildEventDetails, buildEventLink, parseEventNotes, replaceEventText } from './calendarNotes.js';
import { getLocalInterval } from './domain/localTime.js';
import { buildSchedule } from './domain/schedule.js';
import { formatVenueAndRoom } from './domain/venues.js';
import { formatLinkStatus, formatVenueAddress } from './locationText.js';

const FIELD_GROUPS = [['title'], ['location'], ['startsAt', 'endsAt', 'firstDay', 'lastDay']];

function formatDescription(i18n, courseSession) {
  const { joinUrl, hasDirections } = courseSession;
  return [
    formatVenueAndRoom(i18n, courseSession),
    joinUrl ? i18n.t('calendar.joinOnline', { link: joinUrl }) : formatLinkStatus(i18n, courseSession),
    !hasDirections && formatVenueAddress(courseSession).replace(/\s*\n\s*/g, ', '),
  ]
    .filter(Boolean)
    .join(' · ');
}

function getEventTimes({ startsAt, endsAt, timeZone }) {
  const { start, lastMinute, isAllDay } = getLocalInterval({ startsAt, endsAt }, timeZone);
  const [firstDay, lastDay] = [start, lastMinute].map((wallClock) => wallClock.toISOString().slice(0, 10));
  return { startsAt, endsAt, ...(isAllDay && { firstDay, lastDay }) };
}

function listEventEntries(i18n, { participantId, run }) {
  return buildSchedule(run).map((courseSession, index, schedule) => {
    const { id, title, venue, joinUrl, hasDirections } = courseSession;
    const eventLink = buildEventLink({ runId: run.id, participantId, courseSessionId: id });
    const details = buildEventDetails({
      title: title ? `${run.course.title}: ${title}` : run.course.title,
      location: hasDirections ? venue.address : (joinUrl ?? venue.name),
      description: formatDescription(i18n, courseSession),
      eventLink,
      eventCount: schedule.length,
      times: getEventTimes(courseSession),
    });
    return [eventLink, details];
  });
}

/** Returns, by event link, the details of one event per course session of the uncancelled `enrolments`. */
export function buildCalendarEvents(i18n, enrolments) {
  return Object.fromEntries(
    enrolments
      .filter((enrolment) => enrolment.status !== 'cancelled')
      .flatMap((enrolment) => listEventEntries(i18n, enrolment)),
  );
}

/**
 * Returns the details that the app wrote to `event`: `record`, the current `details` or, from `listTranslations()`,
 * those in another language, if its checksum is theirs. Otherwise the course changed while no record was kept, and
 * the checksum tells at most that the title did not.
 */
export function findWrittenDetails(event, { record, details, listTranslations }) {
  const { checksum, textBefore, ...text } = parseEventNotes(event.notes);
  const currentDescription = parseEventNotes(details.notes).description;
  const inferredDetails = buildEventDetails({
    ...text,
    ...(textBefore.split('\n').includes(currentDescription) && { description: currentDescription }),
    title: details.title,
    location: event.location,
    times: { startsAt: event.startsAt, endsAt: event.endsAt },
  });
  const isWritten = (candidate) => candidate && parseEventNotes(candidate.notes).checksum === checksum;
  const writtenDetails =
    [record, details, inferredDetails].find(isWritten) ?? listTranslations().find(isWritten);
  return writtenDetails ?? { notes: inferredDetails.notes };
}

/** Returns the fields to change in `event`: those that differ from `writtenDetails` to `details`, and no other. */
export function buildEventUpdate(event, writtenDetails, details) {
  const notes = replaceEventText(event.notes, writtenDetails.notes, details.notes);
  const changedEntries = FIELD_GROUPS.filter((names) =>
    names.some((name) => writtenDetails[name] !== details[name]),
  )
    .flat()
    .map((name) => [name, details[name]]);
  return { ...Object.fromEntries(changedEntries), ...(notes !== event.notes && { notes }) };
}
