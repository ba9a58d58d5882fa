import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { listItems } from '../support/assertions.js';
import { acceptInvitation } from '../support/invitations.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

const PROPERTY_SEED = 20270108;
const PERSON_HEADERS = ['Delegate', 'Mail'];
const MAPPING = {
  participants: { file: 'Bookings', columns: { id: PERSON_HEADERS, fullName: 'Delegate', email: 'Mail' } },
  venues: { file: 'Bookings', columns: { id: 'Site', name: 'Site' } },
  courses: {
    file: 'Bookings',
    columns: { id: 'Product', title: 'Product' },
    constants: { category: 'Trades', city: 'York' },
  },
  runs: {
    file: 'Bookings',
    columns: { id: 'Event', courseId: 'Product', venueId: 'Site', startsAt: 'From', endsAt: 'To' },
    constants: { sessionDays: 'daily' },
  },
  enrolments: {
    file: 'Bookings',
    columns: { participantId: PERSON_HEADERS, runId: 'Event' },
    values: { status: { Booked: 'confirmed' } },
    skipRows: { Status: ['Enquiry'] },
  },
};

const EVENTS = {
  W1: {
    Product: 'Welding',
    Site: 'Forge',
    Address: '1 Weir Lane',
    From: '2091-05-14 09:00',
    To: '2091-05-15 16:00',
    Room: 'Bay 1',
  },
  W2: {
    Product: 'Welding',
    Site: 'Yard',
    Address: '3 Dock Road',
    From: '2091-06-11 09:00',
    To: '2091-06-12 16:00',
    Room: 'Shed',
  },
  R1: {
    Product: 'Rigging',
    Site: 'Yard',
    Address: '3 Dock Road',
    From: '2091-07-02 08:00',
    To: '2091-07-02 12:00',
    Room: 'Quay',
  },
};

const buildBooking = (Delegate, Mail, Event, Status = 'Booked', fields = {}) => ({
  Delegate,
  Mail,
  Event,
  ...EVENTS[Event],
  Status,
  ...fields,
});
const formatCsv = (rows, columns) => stringify(rows, { header: true, columns });

function runNightlyImport(bookings) {
  const directory = createTemporaryDirectory({
    'Bookings.csv': formatCsv(bookings),
    'mapping.json': JSON.stringify(MAPPING),
  });
  return server.runAdmin(
    'import',
    directory,
    '--mapping',
    path.join(directory, 'mapping.json'),
    '--snapshot',
  );
}

const listSubjects = async (address) => (await server.listEmails(address)).map(({ subject }) => subject);

test('two nights of a flat export reach each participant once, and nobody else', async () => {
  const unchangedBookings = [
    buildBooking('Nora Vale', 'nora@example.com', 'W1', 'Cancelled'),
    buildBooking('Nora Vale', 'Nora@example.com', 'W1'),
    buildBooking('Nora Vale', 'nora@example.com', 'R1', 'Enquiry'),
    buildBooking('Raj Sen', 'office@example.com', 'W1'),
    buildBooking('Tia Webb', 'office@example.com', 'W1'),
    buildBooking('Uma York', '', 'W1'),
  ];
  const firstBookings = [
    ...unchangedBookings,
    buildBooking('Omar Pike', 'omar@example.com', 'W1'),
    buildBooking('Pia Ross', 'pia@exmple.example', 'W1'),
  ];
  const firstResult = await runNightlyImport(firstBookings);
  assert.deepEqual([firstResult.exitCode, firstResult.stderr], [0, '']);
  assert.match(firstResult.stdout, /Invitation e-mails: 3\n[^]*who cannot sign in: 3\n/);
  const [nora, omar] = [
    await acceptInvitation(server, 'nora@example.com'),
    await acceptInvitation(server, 'omar@example.com'),
  ];
  assert.deepEqual(await listItems(nora, '/me/enrolments', 'status'), ['confirmed']);

  const { stdout } = await runNightlyImport(firstBookings.toReversed());
  assert.equal(stdout.match(/: 0 created, 0 updated/g).length, 5);

  // Omar moves, Pia's address is corrected, which changes her id, and W1 gets another room.
  const secondBookings = [
    ...unchangedBookings,
    buildBooking('Omar Pike', 'omar@example.com', 'W2'),
    buildBooking('Pia Ross', 'pia@example.com', 'W1'),
  ];
  const secondResult = await runNightlyImport(
    secondBookings.map((booking) => (booking.Event === 'W1' ? { ...booking, Room: 'Bay 4' } : booking)),
  );
  assert.deepEqual([secondResult.exitCode, secondResult.stderr], [0, '']);

  assert.match((await listItems(nora, '/messages', 'body')).join('|'), /^[^|]*Bay 4[^|]*$/);
  assert.match((await listItems(omar, '/messages', 'title')).join('|'), /^[^|]*moved[^|]*$/);
  assert.deepEqual(await listItems(omar, '/me/enrolments', 'status'), ['cancelled', 'confirmed']);
  const [invitationSubject] = await listSubjects('nora@example.com');
  assert.deepEqual(await listSubjects('pia@exmple.example'), [invitationSubject]);
  assert.deepEqual(await listSubjects('pia@example.com'), [invitationSubject]);
  assert.deepEqual(await listSubjects('office@example.com'), []);
});

const PEOPLE = [
  ['Ann Bell', 'ann@example.com'],
  ['Bo Carr', 'bo@example.com'],
  ['Cal Dean', 'team@example.com'],
  ['Di East', 'team@example.com'],
  ['Ed Finn', ''],
];

/** Returns the files with one row per record that `bookings` describe. */
function normaliseBookings(bookings) {
  const buildFile = (columns, rows) =>
    formatCsv([...new Map(rows.map((row) => [row.join(), row])).values()], columns);
  const getPersonId = ({ Delegate, Mail }) => `${Delegate} ${Mail.toLowerCase()}`.trim();
  const findRoom = (eventId) => bookings.find(({ Event, Room }) => Event === eventId && Room)?.Room;
  const getStatus = ({ Delegate, Event }) =>
    bookings.some(
      (other) => other.Delegate === Delegate && other.Event === Event && other.Status === 'Booked',
    )
      ? 'confirmed'
      : 'cancelled';
  return {
    'participants.csv': buildFile(
      ['id', 'fullName', 'email'],
      bookings.map((row) => [getPersonId(row), row.Delegate, row.Mail.toLowerCase()]),
    ),
    'venues.csv': buildFile(
      ['id', 'name', 'address'],
      bookings.map((row) => [row.Site, row.Site, row.Address]),
    ),
    'courses.csv': buildFile(
      ['id', 'title', 'category', 'city'],
      bookings.map((row) => [row.Product, row.Product, 'Trades', 'York']),
    ),
    'runs.csv': buildFile(
      ['id', 'courseId', 'venueId', 'startsAt', 'endsAt', 'room', 'sessionDays'],
      bookings.map((row) => [
        row.Event,
        row.Product,
        row.Site,
        EVENTS[row.Event].From,
        row.To,
        findRoom(row.Event),
        'daily',
      ]),
    ),
    'enrolments.csv': buildFile(
      ['participantId', 'runId', 'status'],
      bookings
        .filter(({ Status }) => Status !== 'Enquiry')
        .map((row) => [getPersonId(row), row.Event, getStatus(row)]),
    ),
  };
}

// Which spelling of a participant's id is stored depends on the spellings that the export has.
const STORED_RECORDS = `
  SELECT ROW(lower(external_id), full_name, email, shared_email)::text AS record FROM participant
  UNION ALL SELECT ROW(external_id, name, address)::text FROM venue
  UNION ALL SELECT ROW(external_id, title, category, city)::text FROM course
  UNION ALL SELECT ROW(course_run.external_id, course.external_id, venue.external_id, starts_at, ends_at, room)::text
    FROM course_run JOIN course ON course.id = course_id JOIN venue ON venue.id = venue_id
  UNION ALL SELECT ROW(course_run.external_id, course_session.starts_at, course_session.ends_at)::text
    FROM course_session JOIN course_run ON course_run.id = run_id
  UNION ALL SELECT ROW(lower(participant.external_id), course_run.external_id, status)::text
    FROM enrolment JOIN participant ON participant.id = participant_id JOIN course_run ON course_run.id = run_id
  ORDER BY record`;

async function importIntoEmptyTables(files, options) {
  for (const table of ['participant', 'course_session', 'course_run', 'course', 'venue']) {
    await server.database.query(`DELETE FROM ${table}`);
  }
  await server.importFiles(files, { ...options, notify: false });
  return server.database.queryRows(STORED_RECORDS);
}

test('a flat export stores the same records as its normalised files, in any row order', async () => {
  const bookingArbitrary = fc
    .record({
      person: fc.constantFrom(...PEOPLE),
      eventId: fc.constantFrom(...Object.keys(EVENTS)),
      status: fc.constantFrom('Booked', 'Cancelled', 'Enquiry'),
      hasCapitalisedAddress: fc.boolean(),
      hasRoom: fc.boolean(),
      seconds: fc.constantFrom('', ':00'),
    })
    .map(({ person: [fullName, email], eventId, status, hasCapitalisedAddress, hasRoom, seconds }) =>
      buildBooking(fullName, hasCapitalisedAddress ? email.toUpperCase() : email, eventId, status, {
        From: EVENTS[eventId].From + seconds,
        Room: hasRoom ? EVENTS[eventId].Room : '',
      }),
    );
  const ordersArbitrary = fc
    .array(bookingArbitrary, { minLength: 1, maxLength: 25, size: 'max' })
    .chain((bookings) =>
      fc.tuple(fc.constant(bookings), fc.shuffledSubarray(bookings, { minLength: bookings.length })),
    );

  const property = fc.asyncProperty(ordersArbitrary, async (orders) => {
    const expectedRecords = await importIntoEmptyTables(normaliseBookings(orders[0]));
    for (const bookings of orders) {
      assert.deepEqual(
        await importIntoEmptyTables({ 'Bookings.csv': formatCsv(bookings) }, { mapping: MAPPING }),
        expectedRecords,
      );
    }
  });
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 60 });
});
