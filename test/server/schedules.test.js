import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPushSenderStandIn } from '../../dev/backend/outboxServer.js';
import { isEnrolmentUpcoming } from '../../utils/domain/enrolments.js';
import { buildSchedule } from '../../utils/domain/schedule.js';
import { listItems } from '../support/assertions.js';
import { buildInterval } from '../support/instants.js';
import { buildMarchInterval, getServedRun, TWO_DAY_RUN } from '../support/schedules.js';
import { startTestServer } from '../support/startTestServer.js';

const pushSender = createPushSenderStandIn();
const server = await startTestServer({ pushSender });
after(server.stop);

await server.importRows({
  venues: [
    { id: 'yard', name: 'Yard', address: '4 Ferry Road', timeZone: 'Europe/Oslo' },
    { id: 'call', name: 'Video call', address: '', online: true },
    { id: 'webinar', name: 'Webinar', address: 'https://secret.example.com/venue\nPasscode secret' },
  ],
});

const getServedDates = async (participant) => {
  const { startsAt, endsAt } = await getServedRun(participant);
  return [startsAt, endsAt].map((instant) => instant.slice(5, 16));
};
const listLocations = async (participant) =>
  buildSchedule(await getServedRun(participant)).map(({ venue, room, joinUrl, isOnline, hasDirections }) =>
    [venue?.name, room, joinUrl, isOnline && 'online', hasDirections && 'directions']
      .filter(Boolean)
      .join(', '),
  );

test("a run's dates widen to cover its sessions, and become their span when none overlaps", async () => {
  const { participant, run } = await server.insertEnrolment(TWO_DAY_RUN);
  const moveSession = (index, day) =>
    server.importRows({ sessions: [{ ...run.sessions[index], ...buildMarchInterval(day) }] });
  await moveSession(1, 13);
  assert.deepEqual(await getServedDates(participant), ['03-05T09:00', '03-13T15:00']);
  await moveSession(0, 12);
  assert.deepEqual(await getServedDates(participant), ['03-12T09:00', '03-13T15:00']);
  await server.importRows({ sessions: run.sessions.map((row) => ({ ...row, deleted: true })) });
  assert.deepEqual(await getServedDates(participant), ['03-05T09:00', '03-06T15:00']);
});

test('a session that moves to another run changes the dates of both, and notifies both classes', async () => {
  const source = await server.insertEnrolment({
    ...TWO_DAY_RUN,
    sessions: [buildMarchInterval(5), buildMarchInterval(20)],
  });
  const target = await server.insertEnrolment(TWO_DAY_RUN);
  await server.importRows({ sessions: [{ ...source.run.sessions[1], runId: target.run.id }] });
  assert.deepEqual(await getServedDates(source.participant), ['03-05T09:00', '03-06T15:00']);
  assert.deepEqual(await getServedDates(target.participant), ['03-05T09:00', '03-20T15:00']);
  assert.deepEqual(await listItems(source.participant, '/messages', 'title'), ['Session cancelled']);
  assert.deepEqual(await listItems(target.participant, '/messages', 'title'), ['Session added']);
});

test("a session postponed past its run's end keeps the course upcoming, with a reminder and notices", async () => {
  const { participant, run } = await server.insertEnrolment({
    ...buildInterval(-50),
    sessions: [buildInterval(-50)],
  });
  await participant.api.put('/me/prefs').send({ pushReminders: true }).expect(200);
  await participant.api.put('/me/device-token').send({ token: 'postponed' }).expect(204);
  const postponedSession = { ...run.sessions[0], ...buildInterval(20) };
  await server.importRows({ sessions: [postponedSession] });
  await server.importRows({ venues: [{ ...run.venue, address: '1 New Road' }] });
  await server.importRows({ sessions: [{ ...postponedSession, venueId: 'yard', room: '4' }] });
  await server.runPeriodicTask('sendDueReminders');
  await server.waitForJobs();

  const [enrolment] = await listItems(participant, '/me/enrolments');
  assert.equal(isEnrolmentUpcoming(enrolment, Date.now()), true);
  assert.deepEqual(await listItems(participant, '/messages', 'title'), [
    'Schedule changed',
    'Venue changed',
    'Time changed',
  ]);
  assert.match(pushSender.pushes.find(({ token }) => token === 'postponed').body, / · Yard, Room 4$/);
});

test("a blended course's sessions have their own venue, room and link, or the run's", async () => {
  const joinUrl = 'https://meet.example.com/own';
  const { participant, run } = await server.insertEnrolment({
    ...TWO_DAY_RUN,
    room: 'Hall',
    sessions: [{}, { joinUrl, title: 'Webinar' }, { venueId: 'yard' }, { venueId: 'call' }, { joinUrl }].map(
      (fields, index) => ({ ...buildMarchInterval(5 + index), ...fields }),
    ),
  });
  await server.importRows({ sessions: [{ ...run.sessions[4], venueId: run.venue.id }] });

  assert.deepEqual(await listLocations(participant), [
    'Harbour Centre, Hall, directions',
    'https://meet.example.com/own, online',
    'Yard, directions',
    'Video call, online',
    'Harbour Centre, Hall, https://meet.example.com/own, online, directions',
  ]);
  const { sessions } = await getServedRun(participant);
  assert.deepEqual(
    sessions.map(({ title, room, venue }) => [title, room, venue?.timeZone]),
    [
      [null, 'Hall', undefined],
      ['Webinar', null, undefined],
      [null, null, 'Europe/Oslo'],
      [null, null, 'Europe/London'],
      [null, 'Hall', undefined],
    ],
  );

  await server.enrolParticipant(participant, run, 'cancelled');
  assert.deepEqual((await listLocations(participant)).slice(0, 2), [
    'Harbour Centre, Hall, directions',
    'online',
  ]);
});

test("a run's link applies beside its physical venue, but not to the classroom day of an online run", async () => {
  const fields = { ...TWO_DAY_RUN, joinUrl: 'https://meet.example.com/run' };
  const hybrid = await server.insertEnrolment({ ...fields, sessions: [] });
  assert.deepEqual(await listLocations(hybrid.participant), [
    'Harbour Centre, https://meet.example.com/run, online, directions',
  ]);

  const online = await server.insertEnrolment({
    ...fields,
    venueId: 'call',
    sessions: [buildMarchInterval(5), { ...buildMarchInterval(6), venueId: 'yard' }],
  });
  assert.deepEqual(await listLocations(online.participant), [
    'Video call, https://meet.example.com/run, online',
    'Yard, directions',
  ]);
});

test("an online venue's address is text, and the run's link where it has one, as the 1.0.0 app expects", async () => {
  for (const joinUrl of ['', 'https://meet.example.com/run']) {
    const { participant } = await server.insertEnrolment({ venueId: 'call', joinUrl });
    assert.equal((await getServedRun(participant)).venue.address, joinUrl);
  }
});

for (const [address, expectedLocation] of [
  ['zoom.example.com/j/555', 'https://zoom.example.com/j/555, online'],
  ['https://meet.example.com/a?pwd=B\nPasscode 1234', 'https://meet.example.com/a?pwd=B, online'],
  ['meet.example.com, PIN 12', 'https://meet.example.com, online'],
  ['Booking.com Campus, Amsterdam', 'directions'],
  ['St.Gallen/Ost 4', 'directions'],
  ['12 Quay Street\nhttps://example.com/map', 'directions'],
]) {
  test(`the address ${JSON.stringify(address)} gives ${expectedLocation}`, async () => {
    const { participant, run } = await server.insertEnrolment({ venue: { name: 'V', address } });
    assert.deepEqual(await listLocations(participant), [`V, ${expectedLocation}`]);
    await server.enrolParticipant(participant, run, 'cancelled');
    assert.deepEqual(await listLocations(participant), [`V, ${expectedLocation.split(', ').at(-1)}`]);
  });
}

test('a moved venue, and one at 0, 0, is served without coordinates', async () => {
  const getCoordinates = async (participant) => {
    const { lat, lng } = (await getServedRun(participant)).venue;
    return [lat, lng];
  };
  const { participant, run } = await server.insertEnrolment({ venue: { lat: 51.45, lng: -2.58 } });
  await server.importRows({ venues: [{ id: run.venue.id, name: 'V', address: '1 New Road, Leeds' }] });
  assert.deepEqual(await getCoordinates(participant), [null, null]);
  await server.importRows({ venues: [{ ...run.venue, lat: 0, lng: 0 }] });
  assert.deepEqual(await getCoordinates(participant), [null, null]);
});

for (const [removalName, removal] of Object.entries({
  cancelled: { status: 'cancelled' },
  deleted: { deleted: true },
})) {
  test(`a ${removalName} enrolment gets no link or passcode from any field or notice`, async () => {
    const { participant, run } = await server.insertEnrolment({
      ...TWO_DAY_RUN,
      venue: { name: 'Zoom secret.example.com/name', address: 'secret.example.com/j/1\nPasscode secret' },
      practicalInfo: '<a href="https://secret.example.com/info">Join</a>',
    });
    const message = { audience: 'run', runId: run.id, title: 'Joining', body: 'The link follows.' };
    const { id: messageId } = await server.insertMessage(message);
    await server.importRows({
      runs: [{ ...run, joinUrl: 'https://secret.example.com/run', room: 'https://secret.example.com/room' }],
      sessions: [
        {
          ...run.sessions[0],
          joinUrl: 'https://secret.example.com/own',
          title: 'At secret.example.com/title',
        },
        { ...run.sessions[1], venueId: 'webinar' },
      ],
    });
    await server.database.query(
      `INSERT INTO message (audience, participant_id, run_id, title, body, delivered_at)
       VALUES ('participant', $1, $2, 'Venue changed', 'The venue is now Zoom, https://secret.example.com/old.', now())`,
      [participant.uuid, run.uuid],
    );
    const readText = async (path) => (await participant.api.get(path).expect(200)).text;
    assert.match(
      await readText('/messages'),
      /secret\.example\.com\/old.*secret\.example\.com\/venue Passcode secret/,
    );

    await server.importRows({ enrolments: [{ participantId: participant.id, runId: run.id, ...removal }] });
    await server.insertMessage({
      ...message,
      id: messageId,
      body: 'Join at https://secret.example.com/edit',
    });
    for (const path of ['/me/enrolments', '/messages', `/courses/${run.course.uuid}`]) {
      assert.doesNotMatch(await readText(path), /secret/);
    }
  });
}
