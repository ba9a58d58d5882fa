import fc from 'fast-check';
import { buildCalendarEvents } from '@/utils/calendarEvents';
import { planCalendarSteps } from '@/utils/calendarPlan';
import { collectRecords } from '@/utils/calendarRecords';
import { i18n, language } from '../support/english';
import { buildInterval } from '../support/instants';
import { buildEnrolment } from '../support/records';

const USER_NOTE = 'My note\n';

// Few distinct ids and hours, so that successive schedules share some, as after renumbering or a shift.
const sessionsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    startHour: fc.constantFrom(24, 30, 48, 72, 96),
    room: fc.constantFrom(null, '1', '12'),
    title: fc.constantFrom(null, 'Theory'),
  }),
  { selector: ({ id }) => id },
);
const versionArbitrary = fc.record({
  runId: fc.constantFrom('spring', 'autumn'),
  sessions: sessionsArbitrary,
  isCancelled: fc.constantFrom(false, false, true),
  signsOutFirst: fc.boolean(),
});

function buildEnrolments({ runId, sessions, isCancelled }) {
  return ['spring', 'autumn'].map((id) =>
    buildEnrolment({
      id,
      courseId: 'first-aid',
      status: id === runId && !isCancelled ? 'confirmed' : 'cancelled',
      sessions: sessions.map(({ startHour, ...fields }) => ({ ...fields, ...buildInterval(startHour) })),
    }),
  );
}

function applySteps(events, steps) {
  const changedEvents = steps.filter(({ action }) => action).map(({ event }) => event);
  return [
    ...events.filter((event) => !changedEvents.includes(event)),
    ...steps
      .filter(({ action }) => ['create', 'update'].includes(action))
      .map(({ event, fields }) => ({ ...event, ...fields })),
  ];
}

const sortEvents = (events) => [...events].sort((left, right) => left.notes.localeCompare(right.notes));

test("after any changes and sign-outs the calendar equals the booking, and keeps the user's notes", () => {
  jest.useFakeTimers();
  const property = fc.property(
    versionArbitrary,
    fc.array(versionArbitrary),
    (firstVersion, laterVersions) => {
      const nowMs = Date.now();
      let steps = planCalendarSteps({
        language,
        enrolments: buildEnrolments({ ...firstVersion, isCancelled: false }),
        records: {},
        events: [],
        requestedRunId: firstVersion.runId,
        nowMs,
      });
      let events = applySteps([], steps);
      let annotatedCount;

      for (const version of laterVersions) {
        const enrolments = buildEnrolments(version);
        const records = version.signsOutFirst && events.length > 0 ? {} : collectRecords(steps);
        const annotatedEvents = events.map((event) => ({ ...event, notes: USER_NOTE + event.notes }));
        annotatedCount = events.length || annotatedCount;
        steps = planCalendarSteps({ language, enrolments, records, events: annotatedEvents, nowMs });
        const updatedEvents = applySteps(annotatedEvents, steps);
        events = updatedEvents.map((event) => ({ ...event, notes: event.notes.replace(USER_NOTE, '') }));

        expect(sortEvents(events)).toEqual(sortEvents(Object.values(buildCalendarEvents(i18n, enrolments))));
        expect(updatedEvents.filter(({ notes }) => notes.startsWith(USER_NOTE))).toHaveLength(
          Math.min(annotatedCount, events.length),
        );
      }
    },
  );
  fc.assert(property, { seed: 20270108, numRuns: 300 });
});
