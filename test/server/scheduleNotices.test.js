import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { generateId } from '../support/fixtures.js';
import { buildInterval } from '../support/instants.js';
import { buildMarchInterval, getServedRun, TWO_DAY_RUN } from '../support/schedules.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const [MONDAY, TUESDAY, WEDNESDAY] = ['Monday 5', 'Tuesday 6', 'Wednesday 7'].map(
  (day) => `${day} March 2091, 09:00–15:00`,
);
const MONDAY_TO_TUESDAY = 'Monday 5 March 2091, 09:00 – Tuesday 6 March 2091, 15:00';
const ONE_DAY_RUN = buildMarchInterval(5);

/** Imports `buildRows(run)` for a new run with `runFields`, and returns its participant with their `notices`. */
async function importChange(runFields, buildRows) {
  const { participant, run } = await server.insertEnrolment(runFields);
  await server.importRows(buildRows(run));
  return { participant, notices: await listItems(participant, '/messages') };
}

const addSessions =
  (...fieldList) =>
  (run) => ({ sessions: fieldList.map((fields) => ({ id: generateId(), runId: run.id, ...fields })) });
const updateRun = (fields) => (run) => ({ runs: [{ ...run, ...fields }] });
const updateVenue = (fields) => (run) => ({ venues: [{ ...run.venue, ...fields }] });
const updateSessions =
  (...fieldList) =>
  (run) => ({
    sessions: fieldList.map((fields, index) => ({ ...run.sessions[index], ...fields })),
  });

// The change, the run before it, its rows, and the notice's title followed by the lines that describe it.
const ANNOUNCED_CHANGES = [
  [
    'an earlier first session',
    ONE_DAY_RUN,
    addSessions(buildMarchInterval(5, '08:00')),
    ['Time changed', `The session times below replace the earlier time (${MONDAY}).`],
  ],
  [
    'a first session with a room',
    ONE_DAY_RUN,
    addSessions({ ...ONE_DAY_RUN, room: '9' }),
    ['Room changed', 'The course is in Room 9.'],
  ],
  [
    'the loss of all sessions',
    TWO_DAY_RUN,
    updateSessions({ deleted: true }, { deleted: true }),
    [
      'Schedule changed',
      `The earlier sessions no longer apply. The course is now listed for ${MONDAY_TO_TUESDAY}.`,
    ],
  ],
  [
    'a move together with the loss of all sessions',
    TWO_DAY_RUN,
    (run) => ({
      ...updateSessions({ deleted: true }, { deleted: true })(run),
      ...updateVenue({ address: '4 Ferry Road' })(run),
    }),
    [
      'Schedule changed',
      'The venue is now Harbour Centre, 4 Ferry Road (was Harbour Centre, 12 Quay Street).',
      `The earlier sessions no longer apply. The course is now listed for ${MONDAY_TO_TUESDAY}.`,
    ],
  ],
  [
    'a first list of sessions whose second day starts earlier',
    { ...TWO_DAY_RUN, sessions: [] },
    addSessions(buildMarchInterval(5), buildMarchInterval(6, '08:00')),
    ['Time changed', `The session times below replace the earlier time (${MONDAY_TO_TUESDAY}).`],
  ],
  [
    'a merge, which cancels no time,',
    { ...ONE_DAY_RUN, sessions: [buildMarchInterval(5, '09:00', '12:00'), buildMarchInterval(5, '13:00')] },
    updateSessions(ONE_DAY_RUN, { deleted: true }),
    [
      'Time changed',
      `Your session is now on ${MONDAY} (was Monday 5 March 2091, 09:00–12:00).`,
      'The session times below replace the earlier time (Monday 5 March 2091, 13:00–15:00).',
    ],
  ],
  [
    'the loss of one session',
    TWO_DAY_RUN,
    updateSessions({ deleted: true }),
    ['Session cancelled', `The session on ${MONDAY} is cancelled.`],
  ],
  [
    "another zone for the run's venue",
    ONE_DAY_RUN,
    updateVenue({ timeZone: 'Europe/Oslo' }),
    [
      'Time changed',
      `Your session is now on Monday 5 March 2091, 10:00–16:00 Oslo time (was ${MONDAY} London time).`,
    ],
  ],
  [
    'another time for an online session',
    { ...ONE_DAY_RUN, venue: { address: 'https://meet.example.com/a', timeZone: 'America/New_York' } },
    updateRun(buildMarchInterval(6)),
    ['Time changed', `Your session is now on ${TUESDAY} New York time (was ${MONDAY} New York time).`],
  ],
  [
    'another room for the run',
    { ...TWO_DAY_RUN, room: '1.12' },
    updateRun({ room: '11.2' }),
    ['Room changed', 'The course is now in Room 11.2 (was Room 1.12).'],
  ],
  [
    'a first link',
    { ...TWO_DAY_RUN, venue: { address: '', online: true } },
    updateRun({ joinUrl: 'https://meet.example.com/a' }),
    ['Link changed', 'Join the course online at https://meet.example.com/a'],
  ],
  [
    'a link that differs only in case',
    { ...ONE_DAY_RUN, joinUrl: 'https://meet.example.com/a' },
    updateRun({ joinUrl: 'https://meet.example.com/A' }),
    ['Link changed', 'The course has a new link, which replaces the old one: https://meet.example.com/A'],
  ],
  [
    'another passcode',
    { ...ONE_DAY_RUN, venue: { address: 'https://meet.example.com/a\nPasscode 1' } },
    updateVenue({ address: 'https://meet.example.com/a\nPasscode 2' }),
    [
      'Link changed',
      'The course has a new link, which replaces the old one: https://meet.example.com/a Passcode 2',
    ],
  ],
  [
    'a session that moves online',
    { ...TWO_DAY_RUN, room: '9' },
    updateSessions({ joinUrl: 'https://meet.example.com/a' }),
    [
      'Schedule changed',
      `The session on ${MONDAY} London time is now online (was Harbour Centre, 12 Quay Street).`,
      `Join the session on ${MONDAY} London time online at https://meet.example.com/a`,
    ],
  ],
  [
    'other practical information six days before a session',
    { ...buildInterval(6 * 24), practicalInfo: 'Park at the front.' },
    updateRun({ practicalInfo: '<p>Park <b>behind</b> the hall &amp; ring.</p>' }),
    ['Practical information changed', 'The practical information now reads:', 'Park behind the hall & ring.'],
  ],
];

for (const [changeName, runFields, buildRows, expectedLines] of ANNOUNCED_CHANGES) {
  test(`${changeName} makes a notice`, async () => {
    const { notices } = await importChange(runFields, buildRows);
    assert.deepEqual(
      notices.map(({ title, body }) => [title, ...body.split('\n\nYour schedule')[0].split(/\n+/).slice(1)]),
      [expectedLines],
    );
  });
}

const UNANNOUNCED_CHANGES = [
  [
    'a split in the elapsed part of a session',
    { ...buildInterval(-3), sessions: [buildInterval(-3)] },
    ({ sessions: [row] }) => {
      const { startsAt } = buildInterval(-1);
      return {
        sessions: [
          { ...row, endsAt: startsAt },
          { ...row, id: generateId(), startsAt },
        ],
      };
    },
  ],
  ['the prefix "Room"', { ...TWO_DAY_RUN, room: '1' }, updateRun({ room: 'Room 1' })],
  ["a room's case and spacing", { ...TWO_DAY_RUN, room: 'B 12' }, updateRun({ room: 'b12' })],
  [
    'a room that moves from the run to its sessions',
    { ...TWO_DAY_RUN, room: '1' },
    updateSessions({ room: '1' }),
  ],
  ["an address's case and punctuation", TWO_DAY_RUN, updateVenue({ address: '12,  QUAY Street.' })],
  [
    'a zone with the same clock',
    { ...TWO_DAY_RUN, venue: { timeZone: 'Europe/Oslo' } },
    updateVenue({ timeZone: 'Europe/Paris' }),
  ],
  ['a session that repeats its run', ONE_DAY_RUN, addSessions(ONE_DAY_RUN)],
  [
    "sessions that keep to their run's hours",
    { ...TWO_DAY_RUN, sessions: [] },
    updateRun({ sessionDays: 'daily' }),
  ],
  [
    'another zone for dates without a time',
    { startsAt: '2091-03-05', endsAt: '2091-03-06' },
    (run) => ({ ...updateVenue({ timeZone: 'Europe/Oslo' })(run), runs: [run] }),
  ],
  ["a session's title", TWO_DAY_RUN, updateSessions({ title: 'Day 1' })],
  [
    'the markup of practical information',
    { practicalInfo: 'Bring ID' },
    updateRun({ practicalInfo: '<p>Bring <b>ID</b>.</p>' }),
  ],
  [
    'practical information eight days before a session',
    buildInterval(8 * 24),
    updateRun({ practicalInfo: 'Bring ID' }),
  ],
];

for (const [changeName, runFields, buildRows] of UNANNOUNCED_CHANGES) {
  test(`${changeName} makes no notice`, async () => {
    assert.deepEqual((await importChange(runFields, buildRows)).notices, []);
  });
}

test('a course shifted by a day is announced as moved, with its room, its sessions and their ids', async () => {
  const { participant, notices } = await importChange(
    TWO_DAY_RUN,
    updateSessions(buildMarchInterval(6), { ...buildMarchInterval(7), room: '9' }),
  );
  assert.deepEqual(notices[0].body.split(/\n+/), [
    'The schedule of First Aid has changed.',
    `Your session is now on ${WEDNESDAY} (was ${MONDAY}).`,
    `The session on ${WEDNESDAY} is in Room 9.`,
    'Your schedule from now on:',
    `• ${TUESDAY} · Harbour Centre`,
    `• ${WEDNESDAY} · Harbour Centre, Room 9`,
  ]);
  assert.deepEqual(notices[0].sessionIds, [(await getServedRun(participant)).sessions[1].id]);
  await participant.api.get(`/messages/${notices[0].id}`).expect(200, notices[0]);
});

test("a moved session that takes over a past one's id is announced as moved, not cancelled", async () => {
  const pastSession = buildInterval(-30);
  const { notices } = await importChange(
    { ...TWO_DAY_RUN, startsAt: pastSession.startsAt, sessions: [pastSession, buildMarchInterval(5)] },
    updateSessions(buildMarchInterval(6), { deleted: true }),
  );
  assert.deepEqual(notices[0].body.split('\n\n').slice(1, -1), [
    `Your session is now on ${TUESDAY} (was ${MONDAY}).`,
  ]);
});

test('a notice about a long course lists twenty changes and sessions, and says that there are more', async () => {
  const { notices } = await importChange(
    { startsAt: '2091-04-01 09:00', endsAt: '2091-05-30 15:00', sessionDays: 'daily' },
    updateRun({ startsAt: '2091-04-01 10:00' }),
  );
  const lines = notices[0].body.split(/\n+/);
  assert.deepEqual(lines.slice(21, 23), [
    'Later sessions have changed too. The app shows them all.',
    'Your next 20 of 60 sessions:',
  ]);
  assert.deepEqual([lines.length, notices[0].sessionIds.length], [43, 60]);
});

test('a new booking is a notice for someone who has signed in, unless its run has ended', async () => {
  const participant = await server.insertParticipant();
  const runs = [await server.insertRun(ONE_DAY_RUN), await server.insertRun(buildInterval(-50))];
  await server.importRows({
    participants: [{ id: 'new', email: 'new@example.com', fullName: 'New Person' }],
    enrolments: [participant.id, 'new'].flatMap((participantId) =>
      runs.map((run) => ({ participantId, runId: run.id, status: 'confirmed' })),
    ),
  });
  assert.deepEqual(await listItems(participant, '/messages', 'body'), [
    `Your booking for First Aid on ${MONDAY} at Harbour Centre, 12 Quay Street is confirmed.\n\nYour schedule from now on:\n• ${MONDAY} · Harbour Centre`,
  ]);
  const countNoticeEmails = async (address) =>
    (await server.listEmails(address)).filter(({ subject }) => subject === 'Booking confirmed: First Aid')
      .length;
  assert.deepEqual(
    [await countNoticeEmails(participant.email), await countNoticeEmails('new@example.com')],
    [1, 0],
  );
});

test('a booking moved to a new run makes one notice with both dates', async () => {
  const { participant, run } = await server.insertEnrolment(ONE_DAY_RUN);
  await server.importRows({
    runs: [{ ...run, id: 'later', ...buildMarchInterval(7) }],
    enrolments: [
      { participantId: participant.id, runId: run.id, status: 'cancelled' },
      { participantId: participant.id, runId: 'later', status: 'confirmed' },
    ],
  });
  assert.deepEqual(
    (await listItems(participant, '/messages', 'body')).map((body) => body.split(/\n+/)[0]),
    [
      `Your booking for First Aid is now on ${WEDNESDAY} at Harbour Centre, 12 Quay Street (was ${MONDAY} at Harbour Centre).`,
    ],
  );
});

test("a blended course's booking notice gives its start, its end and its classroom", async () => {
  const webinar = { ...buildMarchInterval(5, '18:00', '19:00'), joinUrl: 'https://meet.example.com/a' };
  const { notices } = await importChange(
    { ...TWO_DAY_RUN, sessions: [webinar, buildMarchInterval(6)] },
    updateRun({ cancelled: true }),
  );
  assert.equal(
    notices[0].body,
    'Your booking for First Aid on Monday 5 March 2091, 18:00 – Tuesday 6 March 2091, 15:00 at Harbour Centre is cancelled.',
  );
});

test('a run that moves two weeks without its sessions is rejected and makes no notice', async () => {
  const { participant, run } = await server.insertEnrolment(TWO_DAY_RUN);
  const rows = updateRun({ startsAt: '2091-03-19 09:00', endsAt: '2091-03-20 15:00' })(run);
  assert.equal((await getImportErrors(server.importRows(rows))).length, 1);
  assert.deepEqual(await listItems(participant, '/messages'), []);
});

test('a notice stored by version 1.0.0 keeps its title and body', async () => {
  const { participant, run } = await server.insertEnrolment();
  await server.database.query(
    `INSERT INTO message (audience, participant_id, run_id, title, body, delivered_at)
     VALUES ('participant', $1, $2, 'Room changed', 'Now in Hall B.', now())`,
    [participant.uuid, run.uuid],
  );
  const [{ title, body, sessionIds }] = await listItems(participant, '/messages');
  assert.deepEqual([title, body, sessionIds], ['Room changed', 'Now in Hall B.', []]);
});

test('a cancellation notice stays whole when its course title resembles a link', async () => {
  const { participant, run } = await server.insertEnrolment({
    ...ONE_DAY_RUN,
    course: { title: 'Node.js/React' },
  });
  await server.enrolParticipant(participant, run, 'cancelled');
  assert.deepEqual(await listItems(participant, '/messages', 'body'), [
    `Your booking for Node.js/React on ${MONDAY} at Harbour Centre is cancelled.`,
  ]);
});
