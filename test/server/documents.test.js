import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { getImportErrors, listItems } from '../support/assertions.js';
import { formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

const getFile = (participant, document) =>
  participant.api.get(`/documents/${document.uuid}/file`).responseType('blob');
const DOCUMENT_HEADER = 'id,runId,participantId,kind,name,file';

async function assertVisibility(participant, document, isExpectedVisible) {
  assert.equal((await listItems(participant, '/documents', 'id')).includes(document.uuid), isExpectedVisible);
  await getFile(participant, document).expect(isExpectedVisible ? 200 : 404);
}

const VISIBILITY_CASES = [
  { status: 'confirmed', documentsEnabled: true, material: true, certificate: false },
  { status: 'completed', documentsEnabled: true, material: true, certificate: true },
  { status: 'completed', documentsEnabled: false, material: false, certificate: true },
  { status: 'no_show', documentsEnabled: true, material: true, certificate: false },
  { status: 'cancelled', documentsEnabled: true, material: false, certificate: false },
];

for (const { status, documentsEnabled, ...expected } of VISIBILITY_CASES) {
  test(`status ${status} with documentsEnabled ${documentsEnabled} gives ${JSON.stringify(expected)}`, async () => {
    const { participant, run } = await server.insertEnrolment({ status, documentsEnabled });
    const certificate = await server.insertCertificate({ participant, run });
    await assertVisibility(participant, await server.insertDocument(run), expected.material);
    await assertVisibility(participant, certificate, expected.certificate);
    assert.deepEqual(await listItems(participant, '/me/enrolments', 'certificateId'), [
      expected.certificate ? certificate.uuid : null,
    ]);
  });
}

test("a classmate's documents and unpublished documents are hidden", async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'completed' });
  const classmate = await server.insertParticipant();
  await server.enrolParticipant(classmate, run, 'completed');
  await assertVisibility(classmate, await server.insertCertificate({ participant, run }), false);
  await assertVisibility(
    classmate,
    await server.insertDocument(run, { participantId: participant.id }),
    false,
  );
  await assertVisibility(
    classmate,
    await server.insertDocument(run, { publishedAt: formatHoursFromNow(1) }),
    false,
  );
});

test('GET /documents filters by runId', async () => {
  const { participant, run } = await server.insertEnrolment();
  await server.insertDocument((await server.insertEnrolment({ participant })).run, { name: 'Other' });
  await server.insertDocument(run, { content: '12345' });
  const items = await listItems(participant, `/documents?runId=${run.uuid}`);
  assert.deepEqual(
    items.map(({ name, mimeType, sizeBytes }) => [name, mimeType, sizeBytes]),
    [['Handbook', 'application/pdf', 5]],
  );
  assert.deepEqual(await listItems(participant, '/documents?runId=', 'name'), ['Other', 'Handbook']);
});

test('a download keeps a non-ASCII name and supports Range', async () => {
  const { participant, run } = await server.insertEnrolment();
  const document = await server.insertDocument(run, { name: 'Kursbevis – Åse.pdf', content: '0123456789' });
  const { headers, body } = await getFile(participant, document).set('Range', 'bytes=2-4').expect(206);
  assert.equal(body.toString(), '234');
  assert.equal(decodeURIComponent(headers['content-disposition'].split("UTF-8''")[1]), 'Kursbevis – Åse.pdf');
  await getFile(participant, document).set('Range', 'bytes=50-').expect(416);
});

test('replacing or deleting a document removes its previous file, and an unchanged one is kept', async () => {
  const { participant, run } = await server.insertEnrolment();
  const initialPaths = await server.listStoredPaths();
  const { id } = await server.insertDocument(run, { content: 'first' });
  const firstKeys = await listItems(participant, '/documents', 'storageKey');
  await server.insertDocument(run, { id, content: 'first' });
  assert.deepEqual(await listItems(participant, '/documents', 'storageKey'), firstKeys);

  const document = await server.insertDocument(run, { id, content: 'other' });
  assert.equal((await getFile(participant, document)).body.toString(), 'other');
  assert.notDeepEqual(await listItems(participant, '/documents', 'storageKey'), firstKeys);
  await server.importRows({ documents: [{ id, deleted: true }] });
  assert.deepEqual(await server.listStoredPaths(), initialPaths);
});

test('300 certificates are imported in one go', async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'completed' });
  const numbers = Array.from({ length: 300 }, (_, index) => index);
  await server.importFiles({
    'documents.csv': [
      DOCUMENT_HEADER,
      ...numbers.map(
        (number) => `bulk${number},${run.id},${participant.id},certificate,C,pdf\\${number}.pdf`,
      ),
    ].join('\n'),
    ...Object.fromEntries(numbers.map((number) => [`pdf/${number}.pdf`, `certificate ${number}`])),
  });
  assert.equal((await listItems(participant, '/documents')).length, 300);
});

test('a rejected import names each file error and leaves no file behind', async () => {
  const run = await server.insertRun();
  const initialPaths = await server.listStoredPaths();
  const outsidePath = path.join(createTemporaryDirectory({ 'private.txt': 'private' }), 'private.txt');
  const rows = [
    'material,Valid,a.pdf',
    'material,Missing,b.pdf',
    `material,Outside,${outsidePath}`,
    'material,Empty,empty.pdf',
    'certificate,Shared,a.pdf',
  ];
  const csv = [DOCUMENT_HEADER, ...rows.map((row, index) => `D${index},${run.id},,${row}`)].join('\n');
  const errors = await getImportErrors(
    server.importFiles({ 'documents.csv': csv, 'a.pdf': 'a', 'empty.pdf': '' }),
  );
  assert.deepEqual(
    errors.map(({ row, message }) => `${row} ${message}`),
    [
      '3 does not exist',
      '4 must be in the directory of the imported file, or below it',
      '5 is an empty file',
      '6 is required for a certificate',
    ],
  );
  assert.deepEqual(await server.listStoredPaths(), initialPaths);
});
