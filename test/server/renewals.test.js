import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { buildInterval, formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const EXPIRY_TITLE = 'Your certificate expires soon';
const formatDaysFromNow = (dayCount) => formatHoursFromNow(dayCount * 24);

async function insertExpiringCertificate(dayCount, enrolmentFields) {
  const enrolment = await server.insertEnrolment({
    status: 'completed',
    ...buildInterval(-9000),
    ...enrolmentFields,
  });
  const certificate = await server.insertCertificate(enrolment, { expiresAt: formatDaysFromNow(dayCount) });
  return { ...enrolment, certificate };
}

/** Has the effect of `dayCount` days passing for `certificate`. */
async function advanceDays(certificate, dayCount) {
  await server.database.query(
    `WITH notice AS (UPDATE sent_expiry_notice SET expires_at = expires_at - $2 * interval '1 day' WHERE document_id = $1)
     UPDATE document SET expires_at = expires_at - $2 * interval '1 day' WHERE id = $1`,
    [certificate.uuid, dayCount],
  );
  await server.runPeriodicTask('deliverScheduledMessages');
}

const countNotices = async (participant) =>
  (await listItems(participant, '/messages', 'title')).filter((title) => title === EXPIRY_TITLE).length;

test('an expiring certificate gets one notice at 60 days and one at 14', async () => {
  const { participant, certificate } = await insertExpiringCertificate(62);
  const noticeCounts = [];
  for (const dayCount of [1, 2, 40, 6, 10, 10]) {
    await advanceDays(certificate, dayCount);
    noticeCounts.push(await countNotices(participant));
  }
  assert.deepEqual(noticeCounts, [0, 1, 1, 2, 2, 2]);
});

test('a certificate that is first seen 10 days before it expires gets one notice', async () => {
  const { participant, certificate } = await insertExpiringCertificate(10);
  await advanceDays(certificate, 1);
  assert.equal(await countNotices(participant), 1);
});

test('the notice goes by e-mail only to someone who has signed in', async () => {
  const signedOut = await server.insertParticipant();
  await server.api.post('/auth/logout').send({ refreshToken: signedOut.refreshToken }).expect(204);
  const neverSignedIn = { id: generateId(), email: `${generateId()}@example.com`, fullName: 'Mia Kern' };
  await server.importRows({ participants: [neverSignedIn] });

  const emailCounts = [];
  for (const participant of [signedOut, neverSignedIn]) {
    await insertExpiringCertificate(30, { participant });
    const emails = await server.listEmails(participant.email);
    emailCounts.push(emails.filter(({ subject }) => subject.startsWith(EXPIRY_TITLE)).length);
  }
  assert.deepEqual(emailCounts, [1, 0]);
});

test("an expiring certificate lists its course's next dates, then reads booked, then renewed", async () => {
  const { participant, run, certificate } = await insertExpiringCertificate(61);
  const nextRun = await server.insertRun({ courseId: run.courseId });
  const getCertificate = async () => (await listItems(participant, '/documents'))[0];
  await server.enrolParticipant(participant, nextRun);
  await advanceDays(certificate, 2);
  const { renewal, nextRuns } = await getCertificate();
  assert.deepEqual([renewal, nextRuns.map(({ startsAt }) => startsAt)], ['booked', [nextRun.startsAt]]);

  await server.enrolParticipant(participant, nextRun, 'completed');
  await server.insertCertificate({ participant, run: nextRun }, { expiresAt: formatDaysFromNow(1000) });
  await advanceDays(certificate, 50);
  assert.deepEqual(await listItems(participant, '/documents', 'renewal'), ['renewed', null]);
  assert.equal(await countNotices(participant), 0);
});

test('cancelling the renewal booking brings the notice', async () => {
  const { participant, run, certificate } = await insertExpiringCertificate(61);
  const nextRun = await server.insertRun({ courseId: run.courseId });
  await server.enrolParticipant(participant, nextRun);
  await advanceDays(certificate, 2);
  await server.enrolParticipant(participant, nextRun, 'cancelled');
  assert.equal(await countNotices(participant), 1);
});

test('a renewal that was attended in the last 14 days holds the notice back until its certificate arrives', async () => {
  const noticeCounts = [];
  for (const [elapsedDayCount, status] of [
    [2, 'completed'],
    [2, 'no_show'],
    [16, 'completed'],
  ]) {
    const enrolment = await server.insertEnrolment({ status: 'completed', ...buildInterval(-9000) });
    const { participant, run } = enrolment;
    await server.insertEnrolment({
      participant,
      status,
      courseId: run.courseId,
      ...buildInterval(-24 * elapsedDayCount),
    });
    await server.insertCertificate(enrolment, { publishedAt: run.endsAt, expiresAt: formatDaysFromNow(30) });
    noticeCounts.push(await countNotices(participant));
  }
  assert.deepEqual(noticeCounts, [0, 1, 1]);
});

test('a certificate for another qualification of the same run is no renewal', async () => {
  const enrolment = await insertExpiringCertificate(30);
  await server.insertCertificate(enrolment, { name: 'Theory exam', expiresAt: formatDaysFromNow(1000) });
  assert.deepEqual(await listItems(enrolment.participant, '/documents', 'renewal'), [null, null]);
});
