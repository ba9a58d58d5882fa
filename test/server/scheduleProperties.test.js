import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { planCalendarSteps } from '../../utils/calendarPlan.js';
import { collectRecords } from '../../utils/calendarRecords.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/domain/durations.js';
import { isEnrolmentUpcoming } from '../../utils/domain/enrolments.js';
import { listLocalNotifications } from '../../utils/localNotifications.js';
import { listItems } from '../support/assertions.js';
import { i18n, language } from '../support/english.js';
import { generateId } from '../support/fixtures.js';
import { applyEdit, editArbitrary } from '../support/scheduleEdits.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const PROPERTY_SEED = 20270108;
const nowMs = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const RUN_HOURS = { startHour: 30, endHour: 84 };
const RUN_VENUE = { name: 'Harbour Centre', address: '12 Quay Street' };
const VENUES = {
  yard: { id: 'yard', name: 'Yard', address: '4 Ferry Road', timeZone: 'Europe/Helsinki' },
  call: { id: 'call', name: 'Video call', address: '', online: true, timeZone: 'Europe/London' },
};

const formatHour = (hour) => new Date(nowMs + hour * HOUR_MS).toISOString();
const buildCells = ({ startHour, endHour, ...fields }) => ({
  ...fields,
  startsAt: formatHour(startHour),
  endsAt: formatHour(endHour),
});

function importModel(run, model, previousModel, options) {
  const removedSessions = previousModel.sessions.filter(
    ({ id }) => !model.sessions.some((other) => other.id === id),
  );
  const rows = {
    venues: [{ ...run.venue, timeZone: model.timeZone }],
    runs: [{ ...run, room: model.room, joinUrl: model.joinUrl }],
    sessions: [...model.sessions, ...removedSessions.map((fields) => ({ ...fields, deleted: true }))].map(
      (fields) => ({ ...buildCells(fields), runId: run.id }),
    ),
  };
  return server.importRows(rows, options);
}

/** Derives each session's time and location from `model`, without any code of the product. */
function listExpectedSessions(model) {
  return (model.sessions.length > 0 ? model.sessions : [RUN_HOURS]).map(
    ({ startHour, endHour, venueId, room, joinUrl }) => {
      const usesRunVenue = !venueId && !joinUrl;
      const venue = usesRunVenue ? RUN_VENUE : (VENUES[venueId] ?? { name: 'Online', address: '' });
      const [start, end] = [startHour, endHour].map((hour) =>
        DateTime.fromISO(formatHour(hour), { zone: venue.timeZone ?? model.timeZone }),
      );
      return {
        start,
        end,
        venue,
        room: room || (usesRunVenue ? model.room : ''),
        joinUrl: joinUrl || model.joinUrl,
      };
    },
  );
}

function listFutureFacts(model) {
  return listExpectedSessions(model)
    .filter(({ end }) => end > nowMs)
    .map(({ start, end, venue, room, joinUrl }) =>
      [start > nowMs && start.toISO(), end.toISO(), venue.address, room, joinUrl].join(),
    )
    .sort();
}

/** Returns the `events` and `records` of a calendar after the app has reconciled it with `enrolments`. */
function reconcileCalendar({ events, records }, enrolments, requestedRunId) {
  const steps = planCalendarSteps({ language, enrolments, records, events, requestedRunId, nowMs });
  return {
    records: collectRecords(steps),
    events: steps
      .filter(({ action, event }) => (action ? action !== 'delete' : event))
      .map(({ event, fields }) => ({ ...event, ...fields })),
  };
}

function assertCalendar({ events }, expectedSessions) {
  assert.deepEqual(
    events
      .filter(({ endsAt }) => Date.parse(endsAt) > nowMs)
      .map(({ startsAt, endsAt, location, notes }) =>
        [
          Date.parse(startsAt),
          Date.parse(endsAt),
          location,
          notes.match(/Hall|Studio/),
          notes.match(/https:\S+/),
        ].join(),
      )
      .sort(),
    expectedSessions
      .filter(({ end }) => end > nowMs)
      .map(({ start, end, venue, room, joinUrl }) =>
        [start.toMillis(), end.toMillis(), venue.address || joinUrl || venue.name, room, joinUrl].join(),
      )
      .sort(),
  );
}

function assertReminder(enrolment, expectedSessions) {
  const reminders = listLocalNotifications({
    i18n,
    enrolments: [enrolment],
    evaluations: [],
    prefs: { pushReminders: true },
    nowMs,
  });
  const startMs = expectedSessions[0].start.toMillis();
  assert.deepEqual(
    reminders.map((reminder) => reminder.triggerAtMs),
    startMs > nowMs ? [startMs - 24 * HOUR_MS] : [],
  );
  const expectedLocations = expectedSessions
    .filter(({ start }) => start.toMillis() === startMs)
    .map(({ venue, room }) => (room ? `${venue.name}, ${room}` : venue.name));
  for (const { body } of reminders) assert.ok(expectedLocations.includes(body.split(' · ')[1]), body);
}

test('after any edits to a schedule, Upcoming, notices, the calendar and the reminder agree with it', async () => {
  await server.importRows({ venues: Object.values(VENUES) });
  const editCounts = { announced: 0, unannounced: 0 };

  async function checkEdits(edits) {
    const { participant, run } = await server.insertEnrolment({ ...buildCells(RUN_HOURS), venue: RUN_VENUE });
    const sessions = [30, 54, 78].map((startHour) => ({
      id: generateId(),
      startHour,
      endHour: startHour + 6,
      venueId: '',
      room: '',
      joinUrl: '',
    }));
    let model = { timeZone: 'Europe/London', room: '', joinUrl: '', sessions };
    let expectedNoticeCount = 0;
    await importModel(run, model, model, { notify: false });
    let calendar = reconcileCalendar(
      { events: [], records: {} },
      await listItems(participant, '/me/enrolments'),
      run.uuid,
    );

    for (const edit of edits) {
      const previousModel = model;
      model = applyEdit(model, edit);
      await importModel(run, model, previousModel);
      const [enrolment] = await listItems(participant, '/me/enrolments');
      const noticeBodies = await listItems(participant, '/messages', 'body');
      const [previousFacts, facts] = [previousModel, model].map(listFutureFacts);
      const hasChanged = !isDeepStrictEqual(previousFacts, facts);
      expectedNoticeCount += Number(hasChanged);
      editCounts[hasChanged ? 'announced' : 'unannounced'] += 1;

      assert.equal(isEnrolmentUpcoming(enrolment, nowMs), facts.length > 0);
      assert.equal(noticeBodies.length, expectedNoticeCount);
      const hasFewerSessions =
        facts.length < previousFacts.length || model.sessions.length < previousModel.sessions.length;
      if (hasChanged && !hasFewerSessions) {
        assert.doesNotMatch(noticeBodies[0], /cancelled/);
      }
      calendar = reconcileCalendar(calendar, [enrolment]);
      assertCalendar(calendar, listExpectedSessions(model));
      assertReminder(enrolment, listExpectedSessions(model));
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(editArbitrary, { minLength: 4, maxLength: 8 }), checkEdits), {
    seed: PROPERTY_SEED,
    numRuns: 30,
  });
  assert.ok(editCounts.announced > 50 && editCounts.unannounced > 10, JSON.stringify(editCounts));
});
