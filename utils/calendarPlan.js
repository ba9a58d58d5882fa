import { buildCalendarEvents, buildEventUpdate, findWrittenDetails } from './calendarEvents.js';
import { identifyEvent, listTrackedEvents } from './calendarRecords.js';
import { isEnrolmentUpcoming } from './domain/enrolments.js';
import { hasEnded, pairCourseSessions } from './domain/schedule.js';

/**
 * One change, after which `record` replaces `previousRecord`. Either may be absent.
 *
 * @typedef {object} CalendarStep
 * @property {EventRecord} [previousRecord]
 * @property {EventRecord} [record]
 * @property {'create' | 'update' | 'delete'} [action]
 * @property {object} [event] The event to update or delete.
 * @property {object} [fields] The details to create or update.
 */

/** Returns the enrolment that `tracked` follows: its own or, once that is cancelled, another in the same course. */
function findFollowedEnrolment(tracked, { enrolments, recordedRunIds, nowMs }) {
  const ownEnrolment = enrolments.find(({ run }) => run.id === tracked.runId);
  if (ownEnrolment && ownEnrolment.status !== 'cancelled') return ownEnrolment;
  const courseId = ownEnrolment?.run.courseId ?? tracked.record?.courseId;
  return enrolments.find(
    (enrolment) =>
      enrolment.run.courseId === courseId &&
      isEnrolmentUpcoming(enrolment, nowMs) &&
      !recordedRunIds.has(enrolment.run.id),
  );
}

function planCancellation({ event, record }) {
  if (!event) {
    return { previousRecord: record, record: { ...record, removedEvent: record.removedEvent ?? null } };
  }
  const { title, location, notes, startsAt, endsAt } = event;
  const removedEvent = { title, location, notes };
  return {
    previousRecord: record,
    record: { notes, startsAt, endsAt, ...record, removedEvent },
    action: 'delete',
    event,
  };
}

function planEvent(
  { event, record: previousRecord },
  details,
  { isRequested, isMissingEventDue, listTranslations },
) {
  if (!details) return { previousRecord, action: event && 'delete', event };
  const editedEvent = event ?? previousRecord?.removedEvent;
  if (!editedEvent) {
    return { previousRecord, action: isMissingEventDue ? 'create' : undefined, fields: details };
  }

  const writtenDetails = findWrittenDetails(editedEvent, {
    record: previousRecord,
    details,
    listTranslations,
  });
  // "Add to calendar" resets all but the user's notes.
  const fields = buildEventUpdate(
    editedEvent,
    isRequested ? { notes: writtenDetails.notes } : writtenDetails,
    details,
  );
  if (!event) return { previousRecord, action: 'create', fields: { ...details, ...editedEvent, ...fields } };
  return { previousRecord, action: Object.keys(fields).length > 0 ? 'update' : undefined, event, fields };
}

function planEnrolment(enrolment, trackedEvents, { language, requestedRunId, nowMs }) {
  const listDetails = (i18n) => Object.values(buildCalendarEvents(i18n, [enrolment]));
  let translations;
  const listTranslations = () => (translations ??= language.createI18nPerLanguage().flatMap(listDetails));
  const expectedEvents = listDetails(language.getI18n()).map((details) => ({
    ...identifyEvent(details),
    details,
  }));
  const pairs = pairCourseSessions(trackedEvents, expectedEvents, nowMs);
  const isRequested = enrolment.run.id === requestedRunId;
  const hasAnyEvent = trackedEvents.some(({ event, record }) => event ?? record.removedEvent);
  // Sign-out deletes the records. The count in the remaining events then tells how many the user has deleted.
  const deletedCount = trackedEvents.some(({ record }) => record)
    ? 0
    : trackedEvents[0]?.eventCount - trackedEvents.length;
  const hasNewCourseSessions = pairs.filter(([tracked]) => !tracked).length > deletedCount;

  return pairs.map(([tracked, { details } = {}]) => {
    const calendarId = (tracked?.event ?? tracked?.record)?.calendarId;
    const isNew = tracked ? hasEnded(tracked, nowMs) : hasNewCourseSessions;
    const isMissingEventDue = isRequested || (hasAnyEvent && isNew && details && !hasEnded(details, nowMs));
    return {
      ...planEvent(tracked ?? {}, details, { isRequested, isMissingEventDue, listTranslations }),
      record: details && { ...details, courseId: enrolment.run.courseId, calendarId },
    };
  });
}

/**
 * Returns the steps that make the app's `events` in the calendar follow `enrolments`. `records` are the stored
 * EventRecords by event link. An event that the user has deleted returns only for `requestedRunId`. `language` has
 * the `getI18n` and `createI18nPerLanguage` of LanguageService.
 *
 * @returns {CalendarStep[]}
 */
export function planCalendarSteps({ enrolments, records, events, language, requestedRunId, nowMs }) {
  const trackedEvents = listTrackedEvents(records, events);
  const recordedRunIds = new Set(trackedEvents.filter(({ record }) => record).map(({ runId }) => runId));
  const followedEnrolments = trackedEvents.map((tracked) =>
    findFollowedEnrolment(tracked, { enrolments, recordedRunIds, nowMs }),
  );
  const listFollowers = (enrolment) =>
    trackedEvents.filter((tracked, index) => followedEnrolments[index] === enrolment);

  return [
    ...listFollowers(undefined).map(planCancellation),
    ...enrolments
      .filter((enrolment) => enrolment.run.id === requestedRunId || followedEnrolments.includes(enrolment))
      .flatMap((enrolment) =>
        planEnrolment(enrolment, listFollowers(enrolment), { language, requestedRunId, nowMs }),
      ),
  ];
}
