import { parseEventNotes } from './calendarNotes.js';

/**
 * The details that the app last wrote for a course session, whether or not the user has kept the event.
 *
 * @typedef {object} EventRecord
 * @property {string} [courseId] Version 1.0.0 did not store it.
 * @property {string} [calendarId] Where the event was last seen.
 * @property {object | null} [removedEvent] While the enrolment is cancelled, the `title`, `location` and `notes` of
 *   the event that the app deleted, or null when the user had deleted it.
 */

/** Joins `events` and `records` by event link. Those with an event come first, so that they are paired first. */
export function listTrackedEvents(records, events) {
  const getEventLink = ({ notes }) => parseEventNotes(notes).eventLink;
  const foundLinks = new Set(events.map(getEventLink));
  return [
    ...events.map((event) => ({ event, record: records[getEventLink(event)] })),
    ...Object.values(records).flatMap((record) => (foundLinks.has(getEventLink(record)) ? [] : { record })),
  ]
    .map(({ event, record }) => ({ ...identifyEvent(record ?? event), event, record }))
    .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt));
}

/** Returns the ids and times by which the details of an event are paired with a course session. */
export function identifyEvent({ notes, startsAt, endsAt }) {
  const { courseSessionId, runId, eventCount } = parseEventNotes(notes);
  return { id: courseSessionId, runId, eventCount, startsAt, endsAt };
}

/** Returns whether the missing event of `step` may be in one of `skippedCalendarIds`, rather than deleted. */
export function mayEventBeSkipped({ event, previousRecord }, skippedCalendarIds) {
  if (event || !previousRecord || previousRecord.removedEvent !== undefined) return false;
  return skippedCalendarIds.some((calendarId) => calendarId === (previousRecord.calendarId ?? calendarId));
}

/** Returns the EventRecords, by event link, once `appliedSteps` of all `steps` have been applied. */
export function collectRecords(steps, appliedSteps = steps) {
  const pendingSteps = steps.filter((step) => !appliedSteps.includes(step));
  return Object.fromEntries(
    [...pendingSteps.map((step) => step.previousRecord), ...appliedSteps.map((step) => step.record)]
      .filter(Boolean)
      .map((record) => [parseEventNotes(record.notes).eventLink, record]),
  );
}
