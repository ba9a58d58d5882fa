import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { buildParticipantRow, generateId } from '../support/fixtures.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

const importParticipants = (participants, options) => server.importRows({ participants }, options);
const generateEmail = () => `${generateId('address')}@example.com`;
const listStoredEmails = (participants) =>
  Promise.all(participants.map(async ({ id }) => (await server.findRow('participant', id)).email));

test('participants with no address or a shared one are stored with their bookings, listed and not invited', async () => {
  const run = await server.insertRun();
  const email = generateEmail();
  const participants = [
    { id: 'N1', fullName: 'Ada Cole', email },
    { id: 'N2', fullName: 'Ben Dunn', email: email.toUpperCase() },
    { id: 'N3', fullName: 'Cy Egan', email: '' },
  ];
  const enrolments = participants.map(({ id }) => ({
    participantId: id,
    runId: run.id,
    status: 'confirmed',
  }));

  for (const expectedCreatedCount of [3, 0]) {
    const report = await server.importRows({ participants, enrolments });
    assert.deepEqual(
      [report.enrolments.createdCount, report.participants.updatedCount],
      [expectedCreatedCount, 0],
    );
    assert.deepEqual(report.records.addresslessParticipant.sort(), [
      `N1 (Ada Cole): shares ${email}`,
      `N2 (Ben Dunn): shares ${email}`,
      'N3 (Cy Egan): no address',
    ]);
  }
  await server.api.post('/auth/forgot').send({ email });
  assert.deepEqual(await server.listEmails(email), []);
});

test('an address stays shared when a later import lists only one of its participants, or a new one', async () => {
  const email = generateEmail();
  const participants = [1, 2, 3].map(() => buildParticipantRow({ email }));
  await importParticipants(participants.slice(0, 2));
  await importParticipants([participants[0], { ...participants[1], email: '' }]);
  await importParticipants([participants[2]]);
  assert.deepEqual(await listStoredEmails(participants), [null, null, null]);
});

test('an address is shared with a row that is skipped as invalid', async () => {
  const valid = buildParticipantRow();
  await importParticipants([valid, buildParticipantRow({ email: valid.email, fullName: '' })], {
    skipInvalid: true,
  });
  assert.deepEqual(await listStoredEmails([valid]), [null]);
});

test('forceAddresses lets an empty cell withdraw one participant from a shared address', async () => {
  const owner = buildParticipantRow();
  const partner = buildParticipantRow({ email: owner.email });
  await importParticipants([owner, partner]);
  await importParticipants([owner, { ...partner, email: '' }], { forceAddresses: true });
  assert.deepEqual(await listStoredEmails([owner, partner]), [owner.email, null]);
});

test("a stored owner keeps an address that a colleague is booked under, and sees none of the colleague's records", async () => {
  const { participant: owner, run } = await server.insertEnrolment();
  const colleague = buildParticipantRow({ email: owner.email, fullName: 'Dee Ford' });
  const otherRun = await server.insertRun();
  await importParticipants([colleague, { id: owner.id, email: owner.email }]);
  await server.enrolParticipant(colleague, otherRun, 'completed');
  await server.insertCertificate({ participant: colleague, run: otherRun });
  await importParticipants([colleague, { id: owner.id, email: '' }]);

  assert.deepEqual(await listStoredEmails([owner, colleague]), [owner.email, null]);
  assert.deepEqual(await listItems(owner, '/me/enrolments', 'runId'), [run.uuid]);
  assert.deepEqual(await listItems(owner, '/documents'), []);
  assert.deepEqual(await server.listEmails(owner.email), []);
});

test('a participant who gets a first address is invited', async () => {
  const participant = buildParticipantRow();
  await importParticipants([{ ...participant, email: null }]);
  await server.enrolParticipant(participant, await server.insertRun());
  const report = await importParticipants([participant]);
  assert.deepEqual(report.records.invitation, [participant.email]);
  assert.equal((await server.listEmails(participant.email)).length, 1);
});

test('a file without an email column creates no participant', async () => {
  const [error] = await getImportErrors(
    server.importFiles({ 'participants.csv': 'id,Mail,fullName\nM1,m@example.com,M\n' }),
  );
  assert.match(error.message, /no column named email/);
});

test("a stored id with another person's name and address is refused, and its bookings are not applied", async () => {
  const participant = await server.insertParticipant({ fullName: 'Åse Berg' });
  const run = await server.insertRun();
  const rows = {
    participants: [{ id: participant.id, fullName: 'Tom Hart', email: generateEmail() }],
    enrolments: [{ participantId: participant.id, runId: run.id, status: 'confirmed' }],
  };
  const [error] = await getImportErrors(server.importRows(rows));
  assert.match(error.message, /another name \(Tom Hart\).*\(Åse Berg\).*--force-addresses/);

  assert.equal((await server.importRows(rows, { skipInvalid: true })).skippedRowCount, 2);
  assert.deepEqual(await listItems(participant, '/me/enrolments'), []);
});

test('a separately sorted email column is refused, and forceAddresses applies an intended exchange', async () => {
  const [first, second] = [await server.insertParticipant(), await server.insertParticipant()];
  const rows = [
    { id: first.id, email: second.email },
    { id: second.id, email: first.email },
  ];
  const errors = await getImportErrors(importParticipants(rows, { force: true }));
  assert.deepEqual(
    errors.map(({ message }) => message.split('.')[0]),
    [second, first].map(({ id }) => `is also the address of participant ${id}`),
  );
  await first.api.get('/me').expect(200);

  await importParticipants(rows, { forceAddresses: true });
  assert.deepEqual(await listStoredEmails([first, second]), [second.email, first.email]);
  await first.api.get('/me').expect(401);
});

test('an address that moves from its owner to a stored participant without one is refused', async () => {
  const [owner, other] = [buildParticipantRow(), buildParticipantRow({ email: '' })];
  await importParticipants([owner, other]);
  const rows = [
    { ...owner, email: generateEmail() },
    { ...other, email: owner.email },
  ];
  assert.deepEqual(
    (await getImportErrors(importParticipants(rows))).map(({ row }) => row),
    [1, 2],
  );
});

test('forceAddresses never takes an address from an owner who keeps it', async () => {
  const [owner, other] = [buildParticipantRow(), buildParticipantRow()];
  await importParticipants([owner, other]);
  await importParticipants([{ ...other, email: owner.email }], { forceAddresses: true });
  assert.deepEqual(await listStoredEmails([owner, other]), [owner.email, null]);
});

test('a corrected address is applied and listed, after which the outdated file is refused', async () => {
  const createExport = (email) =>
    createTemporaryDirectory({ 'participants.csv': `id,email,fullName\nC1,${email},Eli Gold\n` });
  const [outdatedExport, correctedExport] = ['eli@exmple.example', 'eli@example.com'].map(createExport);
  await server.runAdmin('import', outdatedExport);

  for (const flags of [['--dry-run'], []]) {
    const { stdout } = await server.runAdmin('import', correctedExport, ...flags);
    assert.match(stdout, /Changed addresses: 1\n {2}C1 \(Eli Gold\): eli@exmple.example → eli@example.com/);
  }
  const { exitCode, stderr } = await server.runAdmin('import', outdatedExport);
  assert.equal(exitCode, 1);
  assert.match(stderr, /is a previous address of this participant/);
  assert.equal((await server.runAdmin('import', outdatedExport, '--force-addresses')).exitCode, 0);
});

test('an import is rejected, also with skipInvalid, when more than 10 addresses and 2% change', async () => {
  const participants = Array.from({ length: 1000 }, () => buildParticipantRow());
  const changeAddresses = (count, options) =>
    importParticipants(
      participants.slice(0, count).map(({ id }) => ({ id, email: generateEmail() })),
      { skipInvalid: true, ...options },
    );

  await importParticipants(participants.slice(0, 100));
  assert.equal((await changeAddresses(10)).addressChanges.length, 10);
  assert.match((await getImportErrors(changeAddresses(11)))[0].message, /changes the addresses of 11 of/);

  await importParticipants(participants.slice(100));
  assert.equal((await changeAddresses(20)).addressChanges.length, 20);
  assert.match((await getImportErrors(changeAddresses(25)))[0].message, /changes the addresses of 25 of/);
  assert.equal((await changeAddresses(25, { forceAddresses: true })).addressChanges.length, 25);
});

test('6,000 addresses shifted by a row are rejected with 1,000 errors, their count and the cause', async () => {
  const participants = Array.from({ length: 6001 }, (_, index) =>
    buildParticipantRow({ id: `shifted${index}` }),
  );
  await importParticipants(participants);
  const shiftedRows = participants
    .slice(1)
    .map((row, index) => ({ ...row, email: participants[index].email }));

  const rejection = await importParticipants(shiftedRows, { skipInvalid: true }).catch((error) =>
    error.toJSON(),
  );
  assert.deepEqual([rejection.errorCount, rejection.details.length], [6001, 1000]);
  assert.match(rejection.details.at(-1).message, /a column may have shifted/);
});

test('an imported locale applies until the app has chosen one', async () => {
  const { id, uuid } = await server.insertParticipant({ locale: 'de_at' });
  assert.equal((await server.findRow('participant_account', id)).locale, 'de-AT');
  await server.database.query("UPDATE account SET chosen_locale = 'fr' WHERE participant_id = $1", [uuid]);
  await importParticipants([{ id, locale: 'pl' }]);
  assert.equal((await server.findRow('participant_account', id)).locale, 'fr');
});
