import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DateTime } from 'luxon';
import { listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { buildInterval } from '../support/instants.js';
import { restoreDatabase } from '../support/restoreDatabase.js';
import { buildMarchInterval } from '../support/schedules.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

// The day must not end during a test.
const PROVIDER_TIME_ZONE = ['Europe/London', 'Asia/Tokyo'].find(
  (zone) => DateTime.now().setZone(zone).hour < 22,
);
const server = await startTestServer({ settings: { PROVIDER_TIME_ZONE } });
after(server.stop);
beforeEach(() => server.database.query('UPDATE course SET bookable = false'));

const participant = await server.insertParticipant();
const getBody = async (path) => (await participant.api.get(path).expect(200)).body;
const listTitles = (query) => listItems(participant, `/courses?${new URLSearchParams({ query })}`, 'title');
const listCards = async (query) =>
  (await listItems(participant, `/courses?${new URLSearchParams(query)}`)).map(
    ({ city, nextStart, nextStartTimeZone: zone }) =>
      `${city} ${nextStart && DateTime.fromISO(nextStart, { zone }).toISODate()}`,
  );

function importCourses(rows) {
  const defaults = { category: 'General', city: 'Leeds' };
  return server.importRows({ courses: rows.map((row) => ({ id: generateId(), ...defaults, ...row })) });
}

/** Inserts a course of Leeds with one run per `[city, day]` in March 2091, each at a venue of its own. */
async function insertTouringCourse(stops, courseFields) {
  const course = await server.insertCourse({ city: 'Leeds', ...courseFields });
  const venues = stops.map(([city]) => ({
    id: generateId(),
    name: 'Hall',
    address: '1 High Street',
    city,
    timeZone: 'Europe/London',
  }));
  const runs = stops.map(([, day], index) => ({
    id: generateId(),
    courseId: course.id,
    venueId: venues[index].id,
    ...buildMarchInterval(day),
  }));
  await server.importRows({ venues, runs });
  return { course, venues, runs };
}

test('a touring course is listed once, and under each city of its runs with the date there', async () => {
  await insertTouringCourse([
    ['Truro', 10],
    ['Bath', 15],
    ['TRURO', 17],
    ['', 20],
  ]);
  assert.deepEqual(await listCards(), ['Truro 2091-03-10']);
  assert.deepEqual(await listCards({ city: 'Truro' }), ['Truro 2091-03-10']);
  assert.deepEqual(await listCards({ city: 'Leeds' }), ['Leeds 2091-03-20']);
  assert.deepEqual(await listCards({ query: 'safety' }), ['Truro 2091-03-10']);
  assert.deepEqual(await listCards({ query: 'first aid bath' }), ['Bath 2091-03-15']);
  assert.deepEqual(await listCards({ query: 'first aid', city: 'bath' }), ['Bath 2091-03-15']);
  assert.deepEqual((await getBody('/courses/filters')).cities, ['Bath', 'Leeds', 'Truro']);
});

test('listings follow a venue, a session and a cancellation, back to the city of the course', async () => {
  const { venues, runs } = await insertTouringCourse([['Truro', 10]]);
  assert.deepEqual(await listCards({ city: 'Leeds' }), []);
  await server.importRows({ venues: [{ ...venues[0], city: 'Bath' }] });
  assert.deepEqual(await listCards(), ['Bath 2091-03-10']);
  await server.importRows({ sessions: [{ id: generateId(), runId: runs[0].id, ...buildMarchInterval(12) }] });
  assert.deepEqual(await listCards(), ['Bath 2091-03-12']);
  await server.importRows({ runs: [{ ...runs[0], cancelled: true }] });
  assert.deepEqual(await listCards({ city: 'Leeds' }), ['Leeds null']);
});

test("an imported nextStart on the day of a run takes that run's city", async () => {
  await insertTouringCourse([['Truro', 10]], { nextStart: '2091-03-10' });
  assert.deepEqual(await listCards(), ['Truro 2091-03-10']);
});

test('a listing moves to the next city when a run starts, without an import', async () => {
  const { runs } = await insertTouringCourse([
    ['Truro', 10],
    ['Bath', 15],
  ]);
  await server.importRows({ runs: [{ ...runs[0], ...buildInterval(2 / 3600) }] });
  await waitUntil(async () => {
    await server.runPeriodicTask('refreshDerivedTables');
    return (await listCards({ city: 'Truro' })).length === 0;
  });
  assert.deepEqual(await listCards(), ['Bath 2091-03-15']);
});

test('the detail has the rendered description and the upcoming bookable runs', async () => {
  const { course, runs } = await insertTouringCourse(
    [
      ['Bath', 15],
      ['Truro', 10],
      ['York', 11],
      ['Hull', 12],
      ['Ely', 13],
    ],
    { description: '<p>Learn <b>CPR</b></p><script>run()</script>' },
  );
  await server.importRows({
    runs: [
      { ...runs[2], cancelled: true },
      { ...runs[3], bookable: false },
      { ...runs[4], ...buildInterval(-30, 5) },
    ],
  });
  const detail = await getBody(`/courses/${course.uuid}`);
  assert.deepEqual([detail.description, detail.descriptionHtml], ['Learn CPR', '<p>Learn <b>CPR</b></p>']);
  assert.deepEqual(
    detail.runs.map(({ city, venueName, startsAt, timeZone, online }) => [
      city,
      venueName,
      startsAt,
      timeZone,
      online,
    ]),
    [
      ['Truro', 'Hall', '2091-03-10T09:00:00.000Z', 'Europe/London', false],
      ['Bath', 'Hall', '2091-03-15T09:00:00.000Z', 'Europe/London', false],
    ],
  );
});

test("a date-only start of today is still the next one, and yesterday's is not", async () => {
  const [today, yesterday] = [0, 1].map((days) =>
    DateTime.now().setZone(PROVIDER_TIME_ZONE).minus({ days }).toISODate(),
  );
  await importCourses([
    { title: 'A', nextStart: today },
    { title: 'B', nextStart: yesterday },
  ]);
  const run = await server.insertRun({ startsAt: today, endsAt: today });
  assert.deepEqual(await listCards(), [`Leeds ${today}`, `Bristol ${today}`, 'Leeds null']);
  assert.equal((await getBody(`/courses/${run.course.uuid}`)).runs.length, 1);
});

test('spellings that differ in case are one filter option, and options sort by locale', async () => {
  await importCourses([
    { title: 'A', city: 'LEEDS', category: 'safety' },
    { title: 'B', city: 'Leeds', category: 'Safety' },
    { title: 'C', city: 'Zagreb', category: 'IT' },
    { title: 'D', city: 'Århus', category: 'IT' },
    { title: 'E', city: 'århus', category: 'IT' },
  ]);
  assert.deepEqual(await getBody('/courses/filters'), {
    categories: ['IT', 'Safety'],
    cities: ['Århus', 'Leeds', 'Zagreb'],
  });
  assert.deepEqual(await listItems(participant, '/courses?city=Leeds&category=Safety', 'title'), ['A', 'B']);
  assert.equal((await listCards({ city: 'Århus' })).length, 2);
});

for (const [query, expectedTitles] of [
  ['first aid bristol', ['First Aid', 'Driving']],
  ['first-aid', ['First Aid', 'Paediatric first-aid', 'Driving']],
  ['aid,bristol', ['First Aid', 'Driving']],
  ['health and safety', ['Health & Safety', 'Safety and Health']],
  ['health&safety', ['Health & Safety', 'Safety and Health']],
  ['IT', ['IT Security', 'Support (IT)', 'Italian', 'Auditing']],
  ['c++', ['C++']],
  ['languages', ['Italian']],
]) {
  test(`searching for ${query} ranks ${JSON.stringify(expectedTitles)}`, async () => {
    await importCourses([
      { title: 'Driving', description: 'Includes first aid.', city: 'Bristol', nextStart: '2091-01-01' },
      { title: 'First Aid', city: 'Bristol' },
      { title: 'Italian', category: 'Languages', nextStart: '2091-01-02' },
      { title: 'Auditing', nextStart: '2091-01-01' },
      ...[
        'Paediatric first-aid',
        'Health & Safety',
        'Safety and Health',
        'IT Security',
        'Support (IT)',
        'C++',
        'C',
      ].map((title) => ({ title })),
    ]);
    assert.deepEqual(await listTitles(query), expectedTitles);
  });
}

test('a ranked search pages through every match once, at any page size', async () => {
  const titles = [
    'Fire Drill 1',
    'Fire Drill 2',
    'Drill 3',
    'Fire 4',
    'Drilling 5',
    'Fireworks 6',
    'Alarm 7',
    'Alarm 8',
  ];
  await importCourses(
    titles.map((title, index) => ({
      title,
      description: 'fire drill',
      nextStart: index % 2 ? '' : '2091-01-01',
    })),
  );
  for (const limit of [1, 3, 4]) {
    const pagedTitles = [];
    for (let cursor = ''; cursor !== null && pagedTitles.length <= titles.length;) {
      const page = await getBody(`/courses?${new URLSearchParams({ query: 'fire drill', limit, cursor })}`);
      pagedTitles.push(...page.items.map((item) => item.title));
      cursor = page.nextCursor;
    }
    assert.deepEqual(pagedTitles, titles);
  }
});

test('the courses of a 1.0.0 database are found by city and category before any import', async (context) => {
  const upgradedServer = await startTestServer({
    prepareDatabase: (databaseUrl) => restoreDatabase('1.0.0', databaseUrl),
  });
  context.after(upgradedServer.stop);
  const storedParticipant = await upgradedServer.signIn({ email: 'stored@example.com' });
  for (const query of ['query=safety+bristol', 'city=BRISTOL']) {
    assert.deepEqual(await listItems(storedParticipant, `/courses?${query}`, 'nextStart'), [
      '2091-03-05T09:00:00.000Z',
      null,
    ]);
  }
});
