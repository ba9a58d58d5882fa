import { buildCalendarEvents, parseEventLink, parseEventNotes } from '@/utils/calendarEvents';
import { createSerialExecutor } from '@/utils/concurrency';
import { DAY_MS } from '@/utils/domain/durations';
import { hasEqualJson } from '@/utils/hasEqualJson';

// How far a course session may have moved while the app was not installed.
const SEARCH_MARGIN_MS = 365 * DAY_MS;

/** Adds course sessions to the device's calendar and keeps the added events in step with the enrolments. */
export function createCalendarService({ cache, device, signal, storage, toasts }) {
  const { calendar } = device;
  const runSerially = createSerialExecutor();

  function buildExpectedEvents(runIds) {
    return buildCalendarEvents(
      cache.getResource('enrolments').items.filter(({ run }) => runIds.includes(run.id)),
    );
  }

  async function listOwnEvents(intervals) {
    const instants = [Date.now(), ...intervals.map((interval) => Date.parse(interval.startsAt))];
    const events = await calendar.listEvents(
      Math.min(...instants) - SEARCH_MARGIN_MS,
      Math.max(...instants) + SEARCH_MARGIN_MS,
    );
    return events
      .map((event) => ({ ...event, ...parseEventLink(event.notes) }))
      .filter((event) => event.participantId === cache.getResource('participant').id);
  }

  /** `writtenEvents` are the details that the previous call wrote, by event link. */
  async function reconcileEvents(writtenEvents, addedRunId) {
    const runs = cache.getResource('enrolments').items.map((enrolment) => enrolment.run);
    const searchedRuns = runs.filter((run) => run.id === addedRunId || Date.parse(run.endsAt) >= Date.now());
    const ownEvents = await listOwnEvents([
      ...searchedRuns,
      ...searchedRuns.flatMap((run) => run.sessions),
      ...Object.values(writtenEvents),
    ]);
    const expectedEvents = buildExpectedEvents([addedRunId, ...ownEvents.map((event) => event.runId)]);
    const missingLinks = new Set(Object.keys(expectedEvents));

    for (const { eventLink, runId, notes, updateEvent, deleteEvent } of ownEvents) {
      const details = expectedEvents[eventLink];
      const { checksum, userNotes } = parseEventNotes(notes);
      if (!missingLinks.delete(eventLink)) {
        await deleteEvent();
      } else if (runId === addedRunId || checksum !== parseEventNotes(details.notes).checksum) {
        await updateEvent({ ...details, notes: details.notes + userNotes });
      }
    }
    for (const eventLink of missingLinks) {
      const details = expectedEvents[eventLink];
      // An event that the user has deleted comes back only when they add the course again.
      const isNewCourseSession = !writtenEvents[eventLink] && Date.parse(details.endsAt) >= Date.now();
      if (isNewCourseSession || parseEventLink(eventLink).runId === addedRunId) {
        await calendar.createEvent(details);
      }
    }
    await storage.writeValue('calendarEvents', expectedEvents);
  }

  async function syncEvents() {
    if (!cache.getResource('enrolments') || !cache.getResource('participant')) return;
    const writtenEvents = await storage.readValue('calendarEvents');
    const writtenRunIds = Object.keys(writtenEvents ?? {}).map(
      (eventLink) => parseEventLink(eventLink).runId,
    );
    // Searching the calendar is slow, so it happens once after sign-in and then only after a change.
    if (hasEqualJson(writtenEvents, buildExpectedEvents(writtenRunIds))) return;
    if (await calendar.hasPermission()) await reconcileEvents(writtenEvents ?? {});
  }

  async function requestAndAddRun(runId) {
    if (!(await calendar.requestPermission())) return toasts.showPermissionDenial('Calendar');
    await cache.ensureResource('participant');
    await reconcileEvents((await storage.readValue('calendarEvents')) ?? {}, runId);
    toasts.showToast({ message: 'Added to your calendar.', tone: 'success' });
  }

  function runCalendarTask(task) {
    return runSerially(task).catch(() => {
      if (!signal.aborted) {
        toasts.showToast({ message: 'Your calendar could not be updated.', tone: 'error' });
      }
    });
  }

  return {
    addRun: (runId) => runCalendarTask(() => requestAndAddRun(runId)),
    reconcileEvents: () => runCalendarTask(syncEvents),
  };
}
