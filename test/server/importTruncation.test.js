import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getImportErrors } from '../support/assertions.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

const NIGHTLY_OPTIONS = { snapshot: true, skipInvalid: true };

await server.insertRun({ id: 'R1' });
const run = await server.insertRun({
  id: 'R12',
  course: { id: 'C', title: 'Health & Safety', description: '<p>Bring <b>boots</b> and gloves</p>' },
  venue: { id: 'V', lat: 53.959, lng: -1.08 },
  startsAt: '2091-07-24 09:00',
  endsAt: '2091-07-26 16:30',
  room: 'Room 12',
  practicalInfo: '<p>Park <b>behind</b> the hall</p>',
});
const participants = Array.from({ length: 6000 }, (_, index) =>
  buildParticipantRow({ id: `p${index}`, fullName: `Person ${index}` }),
);
const enrolments = participants.map(({ id }) => ({ participantId: id, runId: run.id, status: 'confirmed' }));
await server.importRows({ participants, enrolments }, { notify: false });
await server.importFiles(
  {
    'documents.csv': 'id,runId,kind,name,file,participantId\nD,R12,material,Marks,a.pdf,p71\n',
    'a.pdf': 'marks',
  },
  { notify: false },
);

const checkFile = (fileName, text, options) =>
  server.importFiles(
    { [fileName]: text, 'a.pdf': 'marks' },
    { ...NIGHTLY_OPTIONS, dryRun: true, notify: false, ...options },
  );

test('a file that ends inside an invalid cell is rejected by the command, also with --skip-invalid', async () => {
  const lines = enrolments.slice(0, 5990).map((enrolment) => Object.values(enrolment).join());
  const directory = createTemporaryDirectory({
    'enrolments.csv': `participantId,runId,status\n${lines.join('\n').slice(0, -1)}`,
  });
  const { exitCode, stderr } = await server.runAdmin(
    'import',
    directory,
    '--snapshot',
    '--skip-invalid',
    '--no-notify',
  );
  assert.equal(exitCode, 1);
  assert.match(stderr, /row 5991: is invalid and has no line end, so the file may be truncated/);
  assert.equal(await server.database.queryRow("SELECT FROM enrolment WHERE status = 'cancelled'"), undefined);
});

const SHORTENED_FILES = [
  ['an address', 'participants.csv', 'id,fullName,email\np7,Person 7,P7@example.co'],
  ['an address, before its first character', 'participants.csv', 'id,fullName,email\np7,Person 7,'],
  ['a key', 'participants.csv', 'email,fullName,id\np7@example.com,Person 7,p'],
  ['a key that is also stored', 'enrolments.csv', 'status,participantId,runId\nconfirmed,p7,R1'],
  ['a reference', 'documents.csv', 'id,participantId\nD,p7'],
  ['a room', 'runs.csv', 'id,room\nR12,Room 1'],
  ['a date, before its time', 'runs.csv', 'id,endsAt\nR12,26.07.2091'],
  ['a time, before PM', 'runs.csv', 'id,endsAt\nR12,7/26/2091 4:30'],
  ['a year', 'runs.csv', 'id,startsAt\nR12,24.07.20'],
  ['a day', 'runs.csv', 'id,startsAt\nR12,2091-07-2'],
  ['an instant, before its offset', 'runs.csv', 'id,endsAt\nR1,2091-07-01T12:00Z\nR12,2091-07-26T15:30'],
  ['a coordinate', 'venues.csv', 'id,lat\nV,53.9'],
  ['an entity', 'courses.csv', 'id,title\nC,Health &am'],
  ['a description', 'courses.csv', 'id,description\nC,<p>Bring <b>boots</'],
  ['practical information', 'runs.csv', 'id,practicalInfo\nR12,<p>Park <b>beh'],
];

for (const [subject, fileName, text] of SHORTENED_FILES) {
  test(`a file that is cut inside ${subject} is rejected under every option, and accepted with a line end`, async () => {
    const options = { force: true, forceAddresses: true };
    const [error] = await getImportErrors(checkFile(fileName, text, options));
    assert.match(error.message, /is shorter than the stored one and has no line end/);
    assert.deepEqual((await checkFile(fileName, `${text}\n`, options)).errors, []);
  });
}

test('a file that is cut before the participantId of a document is rejected', async () => {
  for (const ending of ['', ',']) {
    const text = `id,runId,kind,name,file,participantId\nD,R12,material,Marks,a.pdf${ending}`;
    assert.match((await getImportErrors(checkFile('documents.csv', text)))[0].message, /no line end/);
  }
});

test("a new document is rejected when its file ends in the start of another participant's id", async () => {
  const text = 'id,runId,kind,name,file,participantId\nNew,R12,material,Marks,a.pdf,p12';
  assert.match(
    (await getImportErrors(checkFile('documents.csv', text)))[0].message,
    /start of another participant's id/,
  );
  assert.equal((await checkFile('documents.csv', `${text}34`)).documents.createdCount, 1);
});

const COMPLETE_FILES = [
  ['is unchanged', 'id,room\nR12,Room 12'],
  ['changes its last cell', 'id,room\nR12,Room 2'],
  ['shortens an earlier cell', 'id,room,cancelled\nR12,Room 1,no'],
  ['leaves a flag empty', 'id,room,bookable\nR12,Room 12,'],
  ['moves a time by the offset of its zone', 'id,endsAt\nR12,2091-07-26T15:30'],
];

for (const [behaviour, text] of COMPLETE_FILES) {
  test(`a last line without a line end is accepted when it ${behaviour}`, async () => {
    assert.deepEqual((await checkFile('runs.csv', text)).errors, []);
  });
}

test('a snapshot is refused when more than 100 rows and 2% are absent, unless it is forced', async () => {
  const checkSnapshot = (absentCount, options) =>
    server.importRows(
      { enrolments: enrolments.slice(absentCount) },
      { ...NIGHTLY_OPTIONS, dryRun: true, notify: false, ...options },
    );
  assert.equal((await checkSnapshot(120)).enrolments.updatedCount, 120);
  assert.match(
    (await getImportErrors(checkSnapshot(121)))[0].message,
    /lacks 121 of the 6000 stored enrolments/,
  );
  assert.equal((await checkSnapshot(121, { force: true })).enrolments.updatedCount, 121);
});
