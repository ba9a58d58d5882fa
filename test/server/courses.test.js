import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

const participant = await server.insertParticipant();
const listTitles = (query) => listItems(participant, `/courses?${new URLSearchParams(query)}`, 'title');

const SEARCHABLE_TITLES = [
  'Café Hygiene',
  '100% Safe',
  '1000 Tips',
  'snake_case',
  'Førstehjelp',
  'Straße',
  'Ασφάλειας',
  'Ёлка',
  'Driver’s Hours',
];
await server.importRows({
  courses: SEARCHABLE_TITLES.map((title, index) => ({
    id: title,
    title,
    category: 'Search',
    city: 'Oslo',
    description: index === 0 ? 'For kitchens' : '',
  })),
});

const SEARCH_CASES = [
  ['cafe', ['Café Hygiene']],
  ['KITCHEN  afé', ['Café Hygiene']],
  ['cafe safe', []],
  ['100%', ['100% Safe']],
  ['％', ['100% Safe']],
  ['_', ['snake_case']],
  ['\\', []],
  ['forste', ['Førstehjelp']],
  ['STRASSE', ['Straße']],
  ['ΑΣΦΑΛΕΙΑΣ', ['Ασφάλειας']],
  ['елка', ['Ёлка']],
  ["driver's", ['Driver’s Hours']],
];

for (const [query, expectedTitles] of SEARCH_CASES) {
  test(`searching for ${query} finds ${JSON.stringify(expectedTitles)}`, async () => {
    assert.deepEqual(await listTitles({ query }), expectedTitles);
  });
}

test('GET /courses pages through bookable courses, soonest first and undated last', async () => {
  const rows = [
    { title: 'D' },
    { title: 'B', nextStart: '2091-02-01' },
    { title: 'C' },
    { title: 'Z', nextStart: '2091-01-01' },
    { title: 'X', bookable: false },
  ];
  for (const row of rows) await server.insertCourse({ ...row, category: 'Paging' });
  const titles = [];
  for (let cursor = ''; cursor !== null && titles.length < 10;) {
    const { body } = await participant.api.get('/courses').query({ category: 'Paging', limit: 1, cursor });
    titles.push(body.items[0].title);
    cursor = body.nextCursor;
  }
  assert.deepEqual(titles, [...'ZBCD']);
});

test('filters list and select the categories and cities of bookable courses', async () => {
  await server.insertCourse({ title: 'Welding', category: 'Trades', city: 'York' });
  await server.insertCourse({ category: 'Trades', city: 'Bath' });
  await server.insertCourse({ category: 'Internal', city: 'Hidden', bookable: false });
  const { categories, cities } = (await participant.api.get('/courses/filters')).body;
  assert.deepEqual(
    categories.filter((name) => ['Trades', 'Internal'].includes(name)),
    ['Trades'],
  );
  assert.deepEqual(
    cities.filter((name) => ['York', 'Bath', 'Hidden'].includes(name)),
    ['Bath', 'York'],
  );
  assert.deepEqual(await listTitles({ category: 'Trades', city: 'York' }), ['Welding']);
});

test('nextStart is the earliest future start of a bookable, uncancelled run, and a job advances it', async () => {
  const run = await server.insertRun({
    course: { nextStart: '2091-12-01' },
    startsAt: '2091-03-01',
    endsAt: '2091-03-02',
  });
  const earlierRun = { ...run, startsAt: '2091-01-01' };
  await server.importRows({
    runs: [
      { ...earlierRun, id: 'closed', bookable: false },
      { ...earlierRun, id: 'cancelled', cancelled: true },
    ],
  });
  const getNextStart = async () => (await participant.api.get(`/courses/${run.course.uuid}`)).body.nextStart;
  assert.equal(await getNextStart(), '2091-03-01T00:00:00.000Z');

  await server.database.query("UPDATE course_run SET starts_at = '2020-01-01 09:00Z' WHERE id = $1", [
    run.uuid,
  ]);
  await waitUntil(async () => {
    await server.runPeriodicTask('refreshDerivedTables');
    return (await getNextStart()) === '2091-12-01T00:00:00.000Z';
  });
});

test('wishlist changes are idempotent, and a saved course stays when it stops being bookable', async () => {
  const course = await server.insertCourse();
  const itemPath = `/wishlist/${course.uuid}`;
  await participant.api.put(itemPath).expect(204);
  await server.importRows({ courses: [{ ...course, bookable: false }] });
  await participant.api.put(itemPath).expect(204);
  const { body } = await participant.api.get(`/courses/${course.uuid}`).expect(200);
  const { descriptionHtml, runs, ...savedCourse } = body;
  assert.deepEqual([descriptionHtml, runs], [null, []]);
  assert.deepEqual(await listItems(participant, '/wishlist', 'course'), [
    { ...savedCourse, bookable: false },
  ]);

  await participant.api.delete(itemPath).expect(204);
  await participant.api.delete(itemPath).expect(204);
  await participant.api.put(itemPath).expect(404);
  assert.deepEqual(await listItems(participant, '/wishlist'), []);
});
