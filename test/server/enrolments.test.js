import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

async function importPracticalInfo(practicalInfo) {
  const { participant } = await server.insertEnrolment({ practicalInfo });
  return (await listItems(participant, '/me/enrolments'))[0].run.practicalInfo;
}

test('GET /me/enrolments nests the run and sorts its sessions, which are local to the venue', async () => {
  await server.insertEnrolment();
  const { participant, run } = await server.insertEnrolment({
    course: { title: 'Café Hygiene' },
    venue: { timeZone: 'Europe/Oslo', lat: 51.4779, lng: 0 },
    startsAt: '2027-03-27',
    endsAt: '2027-03-29',
    sessions: [
      { startsAt: '2027-03-29T09:00', endsAt: '2027-03-29T15:00' },
      { startsAt: '2027-03-27T09:00', endsAt: '2027-03-27T15:00', room: '2.10' },
    ],
  });
  const items = await listItems(participant, '/me/enrolments');
  assert.deepEqual(
    items.map((item) => [item.run.id, item.status, item.certificateId]),
    [[run.uuid, 'confirmed', null]],
  );
  const { course, venue, sessions, startsAt, endsAt } = items[0].run;
  assert.deepEqual([course.title, venue.lng, venue.timeZone], ['Café Hygiene', 0, 'Europe/Oslo']);
  assert.deepEqual([startsAt, endsAt], ['2027-03-26T23:00:00.000Z', '2027-03-29T21:59:59.999Z']);
  assert.deepEqual(
    sessions.map((courseSession) => [courseSession.startsAt, courseSession.room]),
    [
      ['2027-03-27T08:00:00.000Z', '2.10'],
      ['2027-03-29T07:00:00.000Z', null],
    ],
  );
});

test('practicalInfo loses scripts, handlers and colours but keeps tables and contact links', async () => {
  const keptMarkup =
    '<a href="tel:+4411">Call</a><a href="mailto:a@example.com">Write</a><table><tr><td>1</td></tr></table>';
  const unsafeMarkup =
    '<p style="color:black" onclick="run()">Hi</p><script>run()</script><a href="javascript:run()">x</a>';
  assert.equal(await importPracticalInfo(unsafeMarkup + keptMarkup), `<p>Hi</p>x${keptMarkup}`);
});

test('practicalInfo in plain text keeps its line breaks and angle brackets', async () => {
  assert.equal(
    await importPracticalInfo('Groups <12 & <name>\r\nLunch'),
    'Groups &lt;12 &amp; &lt;name&gt;<br />Lunch',
  );
  assert.equal(
    await importPracticalInfo('<b>Ask</b>\n<a@example.com>'),
    '<b>Ask</b><br />&lt;<a href="mailto:a@example.com">a@example.com</a>&gt;',
  );
});
