import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { buildInterval, formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

const FUTURE_RUN = {
  startsAt: '2091-03-05 09:00',
  endsAt: '2091-03-06 15:00',
  sessions: [
    { startsAt: '2091-03-05 09:00', endsAt: '2091-03-05 15:00', room: '2.14' },
    { startsAt: '2091-03-06 09:00', endsAt: '2091-03-06 15:00', room: '2.14' },
  ],
};

const listTitles = (participant) => listItems(participant, '/messages', 'title');

test('changes to time, room and venue make one notice and one e-mail with old and new values', async () => {
  const { participant, run } = await server.insertEnrolment(FUTURE_RUN);
  const newParticipant = await server.insertParticipant();
  const rows = {
    venues: [{ ...run.venue, address: '1 New Road' }],
    sessions: [
      { ...run.sessions[0], startsAt: '2091-03-05 10:00' },
      { ...run.sessions[1], room: 'Hall B' },
    ],
    enrolments: [{ participantId: newParticipant.id, runId: run.id, status: 'confirmed' }],
  };
  await server.importRows(rows);
  await server.importRows(rows);

  const expectedLines = [
    'The schedule of First Aid has changed.',
    'The venue is now Harbour Centre, 1 New Road (was Harbour Centre, 12 Quay Street).',
    'Your session is now on Monday 5 March 2091, 10:00–15:00 (was Monday 5 March 2091, 09:00–15:00).',
    'The session on Tuesday 6 March 2091, 09:00–15:00 is now in Hall B (was Room 2.14).',
    'Your schedule from now on:',
    '• Monday 5 March 2091, 10:00–15:00 · Harbour Centre, Room 2.14',
    '• Tuesday 6 March 2091, 09:00–15:00 · Harbour Centre, Hall B',
  ];
  const bodies = await listItems(participant, '/messages', 'body');
  assert.deepEqual(
    bodies.map((body) => body.split(/\n+/)),
    [expectedLines],
  );
  const emails = await server.listEmails(participant.email);
  assert.deepEqual(
    emails.map((email) => email.subject),
    ['Schedule changed: First Aid'],
  );
  assert.ok(emails[0].text.replace(/\n+/g, '\n').includes(expectedLines.join('\n')));
  assert.deepEqual(await listTitles(newParticipant), ['Booking confirmed']);
});

test('an added and a removed session each make a notice', async () => {
  const { participant, run } = await server.insertEnrolment(FUTURE_RUN);
  await server.importRows({ sessions: [{ ...run.sessions[1], deleted: true }] });
  await server.importRows({ sessions: [run.sessions[1]] });
  assert.deepEqual(await listTitles(participant), ['Session added', 'Session cancelled']);
});

test('renumbered sessions, a renamed venue and a changed past session make no notice', async () => {
  const { participant, run } = await server.insertEnrolment({
    ...buildInterval(-30, 60),
    sessions: [buildInterval(-30), buildInterval(50)],
  });
  const [pastSession, futureSession] = run.sessions;
  await server.importRows({
    venues: [{ ...run.venue, name: 'Renamed' }],
    sessions: [
      { ...pastSession, room: 'Other' },
      { ...futureSession, deleted: true },
      { ...futureSession, id: generateId() },
    ],
  });
  assert.deepEqual(await listTitles(participant), []);
});

test('a run that is moved and cancelled in one import makes only the cancellation notice', async () => {
  const { participant, run } = await server.insertEnrolment();
  await server.importRows({ runs: [{ ...run, ...buildInterval(100), cancelled: true }] });
  assert.deepEqual(await listTitles(participant), ['Booking cancelled']);
  assert.equal((await server.listEmails(participant.email)).length, 1);
});

test('a certificate makes a notice when it becomes visible and when it is replaced', async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'attending' });
  const { id } = await server.insertCertificate({ participant, run });
  assert.deepEqual(await listTitles(participant), []);
  await server.enrolParticipant(participant, run, 'completed');
  await server.insertCertificate({ participant, run }, { id });
  await server.insertCertificate({ participant, run }, { id, content: 'corrected' });
  assert.deepEqual(await listTitles(participant), [
    'Your certificate has been updated',
    'Your certificate is ready',
  ]);
});

test('a certificate makes a notice when its publishedAt passes', async () => {
  const enrolment = await server.insertEnrolment({ status: 'completed' });
  const { uuid } = await server.insertCertificate(enrolment, { publishedAt: formatHoursFromNow(1) });
  await server.database.query('UPDATE document SET published_at = now() WHERE id = $1', [uuid]);
  await server.runPeriodicTask('deliverScheduledMessages');
  await waitUntil(async () => (await listTitles(enrolment.participant)).length > 0);
  assert.deepEqual(await listTitles(enrolment.participant), ['Your certificate is ready']);
});

test('an import without notify sends no notice, and its invitations wait for the next import', async () => {
  const { participant, run } = await server.insertEnrolment();
  const newParticipant = { id: 'newParticipant', email: 'new@example.com', fullName: 'New' };
  const enrolments = [{ participantId: newParticipant.id, runId: run.id, status: 'confirmed' }];
  await server.importRows(
    { participants: [newParticipant], runs: [{ ...run, ...buildInterval(100) }], enrolments },
    { notify: false },
  );
  assert.deepEqual(await server.listEmails(newParticipant.email), []);
  await server.importRows({ enrolments });
  assert.equal((await server.listEmails(newParticipant.email)).length, 1);
  assert.deepEqual(await listTitles(participant), []);
});

test('a restored booking and a deleted one each make a notice', async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'cancelled' });
  await server.enrolParticipant(participant, run);
  await server.importRows({ enrolments: [{ participantId: participant.id, runId: run.id, deleted: true }] });
  assert.deepEqual(await listTitles(participant), ['Booking cancelled', 'Booking restored']);
});

test('postponing a run that has just ended makes a notice', async () => {
  const { participant, run } = await server.insertEnrolment(buildInterval(-9));
  await server.importRows({ runs: [{ ...run, ...buildInterval(96) }] });
  assert.deepEqual(await listTitles(participant), ['Time changed']);
});

test("a message imported with its run's cancellation reaches those who were enrolled", async () => {
  const { participant, run } = await server.insertEnrolment();
  await server.importRows({
    runs: [{ ...run, cancelled: true }],
    messages: [{ id: 'refund', audience: 'run', runId: run.id, title: 'Refund', body: 'B' }],
  });
  assert.deepEqual(await listTitles(participant), ['Booking cancelled', 'Refund']);
});
