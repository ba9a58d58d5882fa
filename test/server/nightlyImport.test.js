import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { buildInterval } from '../support/instants.js';
import { acceptInvitation } from '../support/invitations.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

const MAPPING = {
  participants: {
    file: 'Customers',
    columns: { id: 'Customer no', email: 'Mail', fullName: ['First name', 'Last name'] },
  },
  runs: {
    file: 'Events',
    columns: {
      id: 'Event',
      courseId: 'Product',
      venueId: 'Site',
      startsAt: ['Day', 'From'],
      endsAt: ['Day', 'To'],
      cancelled: 'State',
    },
    values: { cancelled: { Open: false, 'Called off': true } },
  },
  enrolments: {
    file: 'Bookings',
    columns: { participantId: 'Customer no', runId: 'Event' },
    values: { status: { Booked: 'confirmed' } },
  },
};

const customerNumbers = Array.from({ length: 20 }, (_, index) => index + 1);
const getEmail = (customerNumber) => `customer${customerNumber}@example.com`;

function runNightlyImport({ eventsByCustomer, juneState = 'Open', extraCustomers = [] }) {
  const directory = createTemporaryDirectory({
    'mapping.json': JSON.stringify(MAPPING),
    'Customers.csv': [
      'Customer no;First name;Last name;Mail',
      ...extraCustomers,
      ...customerNumbers.map((number) => `${number};Kim;Lee ${number};${getEmail(number)}`),
    ].join('\r\n'),
    'Events.csv': [
      'Event;Product;Site;Day;From;To;State',
      'April;C;V;20.04.2091;9:00;15:00;Open',
      'May;C;V;18.05.2091;9:00;15:00;Open',
      `June;C;V;15.06.2091;9:00;15:00;${juneState}`,
    ].join('\r\n'),
    'Bookings 2091-01-01.csv': [
      'Customer no;Event;Status',
      ...Object.entries(eventsByCustomer).map((cells) => `${cells.join(';')};Booked`),
    ].join('\r\n'),
  });
  return server.runAdmin(
    'import',
    directory,
    '--mapping',
    path.join(directory, 'mapping.json'),
    '--snapshot',
    '--skip-invalid',
  );
}

async function describeView(participant) {
  const enrolments = await listItems(participant, '/me/enrolments');
  return [
    ...enrolments.map(({ run, status }) => `${run.startsAt.slice(0, 10)} ${status}`),
    ...(await listItems(participant, '/messages', 'title')),
  ];
}

test("participants follow a provider's nightly exports with one notice each", async () => {
  await server.importRows({
    courses: [{ id: 'C', title: 'Welding', category: 'Trades', city: 'York' }],
    venues: [{ id: 'V', name: 'Mill', address: 'York' }],
  });
  const eventsByCustomer = {
    ...Object.fromEntries(customerNumbers.map((number) => [number, 'April'])),
    3: 'June',
  };
  assert.equal((await runNightlyImport({ eventsByCustomer })).exitCode, 0);
  const participants = [];
  for (const customerNumber of [1, 2, 3, 4, 20]) {
    participants.push(await acceptInvitation(server, getEmail(customerNumber)));
  }

  // Customer 1 moves, 2 is deleted, 3's run is cancelled, and 21 has an invalid address.
  const secondNight = {
    eventsByCustomer: { ...eventsByCustomer, 1: 'May', 21: 'April' },
    juneState: 'Called off',
    extraCustomers: ['21;Ann;Ward;ann.example.com'],
  };
  delete secondNight.eventsByCustomer[2];
  const { exitCode, stderr } = await runNightlyImport(secondNight);
  assert.equal(exitCode, 2);
  assert.match(stderr, /Customers.csv, row 2, column Mail: .* must be one e-mail address/);
  assert.match(stderr, /row 21, column Customer no: "21" refers to a row of participants that was skipped/);

  const truncatedNight = await runNightlyImport({ ...secondNight, eventsByCustomer: { 1: 'May' } });
  assert.equal(truncatedNight.exitCode, 1);
  assert.match(truncatedNight.stderr, /lacks 17 of the 18 stored enrolments .* --force/);
  await runNightlyImport(secondNight);

  assert.deepEqual(await Promise.all(participants.map(describeView)), [
    ['2091-04-20 cancelled', '2091-05-18 confirmed', 'Booking moved'],
    ['2091-04-20 cancelled', 'Booking cancelled'],
    ['2091-06-15 cancelled', 'Booking cancelled'],
    ['2091-04-20 confirmed'],
    ['2091-04-20 confirmed'],
  ]);
  await server.waitForJobs();
  assert.equal(server.mailbox.emails.filter((email) => email.subject.startsWith('Booking')).length, 3);
});

test('a snapshot deletes absent sessions, and keeps the records of skipped rows and of runs that have ended', async () => {
  const { participant, run } = await server.insertEnrolment({
    sessions: [buildInterval(72, 73), buildInterval(74, 75)],
  });
  await server.insertEnrolment({ participant, status: 'completed', ...buildInterval(-100) });
  const rows = {
    sessions: [run.sessions[0]],
    enrolments: [{ participantId: participant.id, runId: run.id, status: 'unknown' }],
  };
  const report = await server.importRows(rows, { snapshot: true, skipInvalid: true, force: true });
  assert.equal(report.sessions.deletedCount, 1);
  assert.deepEqual(await listItems(participant, '/me/enrolments', 'status'), ['completed', 'confirmed']);
});

test('a snapshot does not cancel a booking whose row has an unreadable key', async () => {
  const { participant, run } = await server.insertEnrolment();
  for (const keyCells of [
    { participantId: participant.id, runId: '#N/A' },
    { participantId: '', runId: run.id },
  ]) {
    const report = await server.importRows(
      { enrolments: [{ ...keyCells, status: 'confirmed' }] },
      { snapshot: true, skipInvalid: true, force: true },
    );
    assert.equal(report.retainedRecordCount, 1);
  }
  assert.deepEqual(await listItems(participant, '/me/enrolments', 'status'), ['confirmed']);
});
