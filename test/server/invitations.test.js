import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INVITATION_SUBJECT, RESET_SUBJECT, startOutboxTestServer } from '../support/outbox.js';

const MANUAL_MODE = { settings: { INVITATIONS: 'manual' } };

test("an invitation names each booked course and its dates, in the venue's zone", async (context) => {
  const server = await startOutboxTestServer(context);
  const laterRun = await server.insertRun({
    course: { title: 'Fire Safety' },
    venue: { timeZone: 'Pacific/Auckland' },
    startsAt: '2091-04-02 09:00',
    endsAt: '2091-04-02 11:00',
  });
  const [invitee] = await server.importInvitees(laterRun, 1, { notify: false });
  const run = {
    id: 'R',
    courseId: 'C',
    venueId: laterRun.venueId,
    startsAt: '2091-03-05',
    endsAt: '2091-03-06',
  };
  await server.importRows({
    courses: [{ id: 'C', title: 'First Aid', category: 'Safety', city: 'Auckland' }],
    runs: [run],
    enrolments: [{ participantId: invitee.id, runId: run.id, status: 'confirmed' }],
  });
  const [{ text }] = await server.listEmails(invitee.email);
  assert.deepEqual(text.split('\n\n').slice(1, 4), [
    'You are booked on these courses:',
    'First Aid\nMonday 5 March – Tuesday 6 March 2091',
    'Fire Safety\nMonday 2 April 2091',
  ]);
});

test('with INVITATIONS=manual, unrequested e-mail goes only to the invited and to those who have signed in', async (context) => {
  const server = await startOutboxTestServer(context, MANUAL_MODE);
  const { participant: signedIn, run } = await server.insertEnrolment();
  const [invited, uninvited] = await server.importInvitees(run, 2);
  await server.runAdmin('invite', invited.email);
  await server.requestReset(uninvited);
  await server.waitForJobs();
  await server.insertMessage({ audience: 'run', runId: run.id });
  assert.equal((await server.importRows({ runs: [{ ...run, cancelled: true }] })).invitationCount, 0);

  const cancellation = 'Booking cancelled: First Aid';
  assert.deepEqual(await server.listSubjects(invited), [
    INVITATION_SUBJECT,
    'Welcome: First Aid',
    cancellation,
  ]);
  assert.deepEqual(await server.listSubjects(uninvited), [RESET_SUBJECT]);
  assert.equal((await server.listSubjects(signedIn)).at(-1), cancellation);
});

test('invite --run invites those who have no password, and names those it cannot invite', async (context) => {
  const server = await startOutboxTestServer(context, MANUAL_MODE);
  const { run } = await server.insertEnrolment();
  const [invitee, cancelled, revoked] = await server.importInvitees(run, 3);
  await server.importInvitees(await server.insertRun(), 1);
  await server.enrolParticipant(cancelled, run, 'cancelled');
  await server.importRows({ participants: [{ ...revoked, accessStatus: 'revoked' }] });

  assert.deepEqual((await server.runAdmin('invite', '--run', run.id)).stdout.trim().split('\n'), [
    'Invitations queued: 1. The running server sends them.',
    `Not invited: ${revoked.fullName} (${revoked.id}), access is revoked.`,
  ]);
  await server.waitForJobs();
  assert.deepEqual(
    server.mailbox.emails.filter(({ subject }) => subject === INVITATION_SUBJECT).map(({ to }) => to),
    [invitee.email],
  );
});

test('invite needs either addresses or a known run', async (context) => {
  const server = await startOutboxTestServer(context);
  for (const [commandArguments, expectedError] of [
    [[], /either e-mail addresses or --run/],
    [['kim@example.com', '--run', 'R'], /either e-mail addresses or --run/],
    [['--run', 'R'], /No run has the id R/],
  ]) {
    const { exitCode, stderr } = await server.runAdmin('invite', ...commandArguments);
    assert.equal(exitCode, 1);
    assert.match(stderr, expectedError);
  }
});

test('POST /admin/runs/:id/invitations replaces invitations that are still pending', async (context) => {
  const server = await startOutboxTestServer(context);
  const run = await server.insertRun();
  server.mailbox.isAvailable = false;
  await server.importInvitees(run, 1);
  const adminApi = await server.createAdminApi();
  await adminApi.post('/admin/runs/unknown/invitations').expect(404);
  await server.api.post(`/admin/runs/${run.id}/invitations`).expect(401);
  await adminApi.post(`/admin/runs/${run.id}/invitations`).expect(202, { invitationCount: 1, skipped: [] });
  await server.runPeriodicTask('pruneOutbox');
  await server.insertCourse();
  assert.deepEqual(
    (await server.listOutboxRows()).map(({ kind, state }) => [kind, state]),
    [
      ['automaticInvitation', 'cancelled'],
      ['manualInvitation', 'pending'],
    ],
  );
});
