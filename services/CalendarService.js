import pLimit from 'p-limit';
import { parseEventNotes } from '@/utils/calendarNotes';
import { planCalendarSteps } from '@/utils/calendarPlan';
import { collectRecords, mayEventBeSkipped } from '@/utils/calendarRecords';
import { buildSchedule, hasEnded } from '@/utils/domain/schedule';
import { hasEqualJson } from '@/utils/hasEqualJson';

const STORAGE_NAME = 'calendarEvents';

/** Adds course sessions to the device's calendar and keeps the added events in step with the enrolments. */
export function createCalendarService({ cache, device, language, reportError, signal, storage, toasts }) {
  const { calendar } = device;
  const runSerially = pLimit(1);
  const stepHandlers = {
    async create({ fields, record }) {
      record.calendarId = await calendar.createEvent(fields);
    },
    update: ({ event, fields }) => event.updateEvent(fields),
    delete: ({ event }) => event.deleteEvent(),
  };

  const listEnrolments = () => cache.getResource('enrolments').items;
  const planSteps = (records, events, requestedRunId) =>
    planCalendarSteps({
      enrolments: listEnrolments(),
      records,
      events,
      language,
      requestedRunId,
      nowMs: Date.now(),
    });

  async function findOwnEvents(records, requestedRunId) {
    const courseSessions = listEnrolments()
      .filter(({ run }) => run.id === requestedRunId || !hasEnded(run, Date.now()))
      .flatMap(({ run }) => buildSchedule(run));
    const { events, skippedCalendarIds } = await calendar.findEvents([
      ...courseSessions,
      ...Object.values(records),
    ]);
    const participantId = cache.getResource('participant').id;
    return {
      events: events.filter(({ notes }) => parseEventNotes(notes)?.participantId === participantId),
      skippedCalendarIds,
    };
  }

  async function updateCalendar(records = {}, requestedRunId) {
    const { events, skippedCalendarIds } = await findOwnEvents(records, requestedRunId);
    const steps = planSteps(records, events, requestedRunId);
    const appliedSteps = [];
    try {
      for (const step of steps) {
        if (mayEventBeSkipped(step, skippedCalendarIds)) continue;
        await stepHandlers[step.action]?.(step);
        appliedSteps.push(step);
      }
    } finally {
      await storage.writeValue(STORAGE_NAME, collectRecords(steps, appliedSteps));
    }
  }

  async function followEnrolments() {
    if (!cache.getResource('enrolments') || !cache.getResource('participant')) return;
    const records = await storage.readValue(STORAGE_NAME);
    // Searching the calendar is slow, so it happens once after sign-in and then only after a change.
    const isCurrent =
      records && planSteps(records, []).every((step) => hasEqualJson(step.previousRecord, step.record));
    if (!isCurrent && (await calendar.hasPermission())) await updateCalendar(records);
  }

  async function requestAndAddRun(runId) {
    if (!(await calendar.requestPermission())) {
      return toasts.showPermissionDenial('permissions.calendarDenied');
    }
    await cache.ensureResource('participant');
    await updateCalendar(await storage.readValue(STORAGE_NAME), runId);
    toasts.showToast({ messageKey: 'calendar.added', tone: 'success' });
  }

  function runCalendarTask(task) {
    return runSerially(task).catch((error) => {
      if (signal.aborted) return;
      reportError(error);
      toasts.showToast({ messageKey: 'calendar.updateFailed', tone: 'error' });
    });
  }

  return {
    addRun: (runId) => runCalendarTask(() => requestAndAddRun(runId)),
    reconcileEvents: () => runCalendarTask(followEnrolments),
  };
}
