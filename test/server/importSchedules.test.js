import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

// 23 March 2091 is a Friday, and Europe's clocks go forward on the 25th.
const FRIDAY_TO_TUESDAY = { startsAt: '2091-03-23 09:00', endsAt: '2091-03-27 16:30' };

async function insertSchedule(runFields) {
  const { participant, run } = await server.insertEnrolment({ ...FRIDAY_TO_TUESDAY, ...runFields });
  const listSessions = async () => (await listItems(participant, '/me/enrolments'))[0].run.sessions;
  return {
    run,
    listSessions,
    listIds: async () => (await listSessions()).map(({ id }) => id),
    listUtcTimes: async () =>
      (await listSessions()).map(({ startsAt, endsAt }) => `${startsAt.slice(5, 16)} ${endsAt.slice(5, 16)}`),
  };
}

const GENERATED_SCHEDULES = [
  [
    'weekdays keeps the clock times across a clock change',
    { sessionDays: 'weekdays' },
    ['03-23T09:00 03-23T16:30', '03-26T08:00 03-26T15:30', '03-27T08:00 03-27T15:30'],
  ],
  [
    'selects the named days',
    { sessionDays: 'Sat|Tue' },
    ['03-24T09:00 03-24T16:30', '03-27T08:00 03-27T15:30'],
  ],
  [
    'ends a night session on the next day',
    { sessionDays: 'daily', startsAt: '2091-03-01 21:00', endsAt: '2091-03-03 01:00' },
    ['03-01T21:00 03-02T01:00', '03-02T21:00 03-03T01:00'],
  ],
  [
    'gives whole days to a run without times',
    { sessionDays: 'daily', startsAt: '2091-03-01', endsAt: '2091-03-02' },
    ['03-01T00:00 03-01T23:59', '03-02T00:00 03-02T23:59'],
  ],
  ['gives none when no day matches', { sessionDays: 'Wed' }, []],
  ['gives none to a run from 09:00 to 08:00', { sessionDays: 'daily', endsAt: '2091-03-27 08:00' }, []],
  ['gives none when it is empty', { sessionDays: '' }, []],
];

for (const [behaviour, runFields, expectedTimes] of GENERATED_SCHEDULES) {
  test(`sessionDays ${behaviour}`, async () => {
    assert.deepEqual(await (await insertSchedule(runFields)).listUtcTimes(), expectedTimes);
  });
}

test("generated sessions keep their ids while they follow the run's dates", async () => {
  const { run, listIds, listUtcTimes } = await insertSchedule({ sessionDays: 'weekdays' });
  const ids = await listIds();
  assert.equal(
    (await server.importRows({ runs: [{ ...run, instructor: 'Sam' }] })).generatedScheduleCount,
    0,
  );

  await server.importRows({ runs: [{ id: run.id, startsAt: '2091-03-26 10:00' }] });
  assert.deepEqual(await listIds(), ids.slice(1));
  await server.importRows({
    runs: [{ id: run.id, startsAt: '2091-04-09 10:00', endsAt: '2091-04-10 12:00' }],
  });
  assert.deepEqual(await listIds(), ids.slice(1));
  assert.deepEqual(await listUtcTimes(), ['04-09T09:00 04-09T11:00', '04-10T09:00 04-10T11:00']);
});

test("generated sessions follow the venue's zone", async () => {
  const { run, listUtcTimes } = await insertSchedule({ sessionDays: 'Mon' });
  await server.importRows({ venues: [{ id: run.venueId, timeZone: 'Africa/Accra' }] });
  assert.deepEqual(await listUtcTimes(), ['03-26T09:00 03-26T15:30']);
});

test('generated sessions give way to listed ones, return without them, and are not absent from a snapshot', async () => {
  const { run, listIds, listUtcTimes } = await insertSchedule({ sessionDays: 'Fri|Mon' });
  const courseSession = {
    id: generateId(),
    runId: run.id,
    startsAt: '2091-03-24 10:00',
    endsAt: '2091-03-24 11:00',
  };
  await server.importRows({ sessions: [courseSession] });
  assert.deepEqual(await listUtcTimes(), ['03-24T10:00 03-24T11:00']);

  await server.importRows({ sessions: [{ id: courseSession.id, deleted: true }] });
  const ids = await listIds();
  await server.importRows({ sessions: [] }, { snapshot: true });
  assert.deepEqual([ids.length, await listIds()], [2, ids]);

  await server.importRows({ runs: [{ id: run.id, sessionDays: '' }] });
  assert.deepEqual(await listIds(), []);
});

test('sessionDays is refused for a run of more than 1,500 days', async () => {
  const [error] = await getImportErrors(insertSchedule({ sessionDays: 'daily', endsAt: '2191-03-27' }));
  assert.equal(error.message, 'needs a run of at most 1500 days');
});

test('a run cannot move away from all its stored sessions, unless the import lists or removes them', async () => {
  const { run } = await insertSchedule({
    sessions: [{ startsAt: '2091-03-23 09:00', endsAt: '2091-03-23 12:00' }],
  });
  const newDates = { startsAt: '2091-04-06 09:00', endsAt: '2091-04-06 12:00' };
  const runs = [{ id: run.id, ...newDates }];
  const newSessions = [{ id: generateId(), runId: run.id, ...newDates }];
  for (const rows of [{ runs }, { runs, sessions: newSessions }]) {
    assert.match(
      (await getImportErrors(server.importRows(rows)))[0].message,
      /moves the run away from all its sessions/,
    );
  }

  for (const [rows, options] of [
    [{ runs, sessions: [{ id: run.sessions[0].id, ...newDates }] }],
    [{ runs, sessions: newSessions }, { snapshot: true }],
    [{ runs: [{ id: run.id, endsAt: newDates.endsAt }] }],
  ]) {
    assert.equal((await server.importRows(rows, { ...options, dryRun: true })).runs.updatedCount, 1);
  }
});

test('a session has its own title, link and venue, and its times are local to that venue', async () => {
  await server.importRows({
    venues: [{ id: 'Web', name: 'Webinar', online: true, timeZone: 'America/New_York' }],
  });
  const fields = { title: 'Q&amp;A', venueId: 'Web', joinUrl: 'https://meet.example.com/1' };
  const { run, listSessions } = await insertSchedule({
    sessions: [{ ...fields, startsAt: '2091-03-23 09:00', endsAt: '2091-03-23 11:00' }],
  });
  await server.importRows({ sessions: [{ id: run.sessions[0].id, startsAt: '2091-03-23 10:00' }] });
  const [{ title, joinUrl, venue, startsAt }] = await listSessions();
  assert.deepEqual(
    [title, joinUrl, venue.name, startsAt],
    ['Q&A', fields.joinUrl, 'Webinar', '2091-03-23T14:00:00.000Z'],
  );
});

test('only an online venue can lack an address', async () => {
  const [error] = await getImportErrors(
    server.importRows({ venues: [{ id: 'Hall', name: 'Hall', address: '' }] }),
  );
  assert.deepEqual([error.column, error.message], ['address', 'is required, unless the venue is online']);
});

const COORDINATE_CHANGES = [
  ['another address clears the coordinates', { address: '3 Dock Road, Hull' }, [null, null]],
  [
    'another address keeps the coordinates that its row gives',
    { address: 'Hull', lat: 53.7, lng: -0.3 },
    [53.7, -0.3],
  ],
  ['a change of case and punctuation keeps the coordinates', { address: '1 WEIR LANE York.' }, [53.9, -1.1]],
  ['0, 0 is no coordinate', { lat: 0, lng: 0 }, [null, null]],
  ['a longitude of 0 is a coordinate', { lng: 0 }, [53.9, 0]],
];

for (const [behaviour, fields, expectedCoordinates] of COORDINATE_CHANGES) {
  test(`at a venue, ${behaviour}`, async () => {
    const id = generateId();
    await server.importRows({
      venues: [{ id, name: 'Mill', address: '1 Weir Lane, York', lat: 53.9, lng: -1.1 }],
    });
    await server.importRows({ venues: [{ id, ...fields }] });
    const { lat, lng } = await server.findRow('venue', id);
    assert.deepEqual([lat, lng], expectedCoordinates);
  });
}
