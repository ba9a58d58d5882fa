import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { getServedRun } from '../support/schedules.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer({ settings: { PROVIDER_TIME_ZONE: 'Europe/Vienna' } });
after(server.stop);

const file = 'Buchungen';
const mapping = {
  venues: { file, columns: { id: 'Haus', name: 'Haus', address: ['Adresse', 'City'] } },
  courses: { file, columns: { id: 'Kurs', title: 'Kurs' }, constants: { category: 'Technik', city: 'Graz' } },
  runs: {
    file,
    columns: { id: 'Termin', courseId: 'Kurs', venueId: 'Haus', startsAt: 'Beginn', endsAt: 'Ende' },
    constants: { sessionDays: 'weekdays' },
  },
  enrolments: {
    file,
    columns: { participantId: 'Kunde', runId: 'Termin' },
    constants: { status: 'confirmed' },
  },
};

const importExport = (room) =>
  server.importFiles(
    {
      'Buchungen.csv': `Kunde;Kurs;Termin;Beginn;Ende;Haus;Adresse;City;Room
k1;Kranschein;T1;19.03.2091 08:00;20.03.2091 14:00;Murhof;Lendkai 3;Graz;${room}
k2;Kranschein;T2;13.04.2091 08:00;17.04.2091 14:00;Donausaal;Hafenweg 9;Linz;Aula
`,
    },
    { mapping },
  );

const grazParticipant = await server.insertParticipant({ id: 'k1' });
const linzParticipant = await server.insertParticipant({ id: 'k2' });
await importExport('Raum 1');

test('a weekday run from Friday to Tuesday has sessions on Friday, Monday and Tuesday', async () => {
  const { sessions } = await getServedRun(linzParticipant);
  assert.deepEqual(
    sessions.map(({ startsAt, endsAt, room }) => [startsAt, endsAt, room]),
    [13, 16, 17].map((day) => [`2091-04-${day}T06:00:00.000Z`, `2091-04-${day}T12:00:00.000Z`, 'Aula']),
  );
});

test('the course is listed under the city of each of its runs', async () => {
  assert.deepEqual(await listItems(grazParticipant, '/courses?city=Graz', 'nextStart'), [
    '2091-03-19T07:00:00.000Z',
  ]);
  assert.deepEqual(await listItems(grazParticipant, '/courses?city=Linz', 'nextStart'), [
    '2091-04-13T06:00:00.000Z',
  ]);
});

test("another room in the next day's export is announced to that class only", async () => {
  await importExport('Raum 4');
  const [notice] = await listItems(grazParticipant, '/messages');
  assert.equal(notice.body.split('\n\n')[1], 'The course is now in Raum 4 (was Raum 1).');
  assert.match((await server.listEmails(grazParticipant.email)).at(-1).text, /now in Raum 4/);
  assert.deepEqual(await listItems(linzParticipant, '/messages', 'title'), ['Booking confirmed']);
});
