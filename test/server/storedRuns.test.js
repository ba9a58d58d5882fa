import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { buildInterval } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

test('a run whose JSON is stored follows every record that it is built from', async () => {
  await server.importRows({ venues: [{ id: 'annex', name: 'Annex', address: '2 Dock Road' }] });
  const { participant, run } = await server.insertEnrolment({
    joinUrl: 'https://meet.example.com/1',
    sessions: [{ ...buildInterval(72), venueId: 'annex' }],
  });
  const [{ id: courseSessionId }] = run.sessions;
  const cancellation = { participantId: participant.id, runId: run.id, status: 'cancelled' };

  for (const [rowsByType, selectValue, expectedValue] of [
    [{ runs: [{ id: run.id, instructor: 'Dana' }] }, ({ instructor }) => instructor, 'Dana'],
    [{ courses: [{ id: run.courseId, title: 'CPR' }] }, ({ course }) => course.title, 'CPR'],
    [{ venues: [{ id: run.venueId, name: 'Pier' }] }, ({ venue }) => venue.name, 'Pier'],
    [{ venues: [{ id: 'annex', name: 'Loft' }] }, ({ sessions }) => sessions[0].venue.name, 'Loft'],
    [{ sessions: [{ id: courseSessionId, room: '7' }] }, ({ sessions }) => sessions[0].room, '7'],
    [{ sessions: [{ id: courseSessionId, deleted: true }] }, ({ sessions }) => sessions.length, 0],
    [
      { sessions: [{ id: 'new', runId: run.id, ...buildInterval(72) }] },
      ({ sessions }) => sessions.length,
      1,
    ],
    [{ enrolments: [cancellation] }, ({ joinUrl }) => joinUrl, null],
  ]) {
    await waitUntil(async () => {
      await server.runPeriodicTask('refreshDerivedTables');
      return server.database.queryRow('SELECT FROM stored_run');
    });
    await server.importRows(rowsByType);
    const [servedRun] = await listItems(participant, '/me/enrolments', 'run');
    assert.equal(selectValue(servedRun), expectedValue);
  }
});
