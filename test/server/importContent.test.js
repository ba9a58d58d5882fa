import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { importRecords } from '../../server/import/importRecords.js';
import { createJsonSources } from '../../server/import/sources/jsonSources.js';
import { getImportErrors, listItems } from '../support/assertions.js';
import { formatHoursFromNow } from '../support/instants.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

async function insertCertifiedEnrolment() {
  const enrolment = await server.insertEnrolment({ status: 'completed' });
  await server.insertCertificate(enrolment);
  return enrolment;
}

const listDocumentNames = (participant) => listItems(participant, '/documents', 'name');

test('a certificate stays when a snapshot lacks its completed enrolment, or its run is cancelled', async () => {
  const { participant, run } = await insertCertifiedEnrolment();
  await server.importRows({ enrolments: [] }, { snapshot: true, force: true });
  await server.importRows({ runs: [{ id: run.id, cancelled: true }] });
  await server.enrolParticipant(participant, run, 'completed');
  await server.enrolParticipant(participant, run, 'cancelled');
  assert.deepEqual(await listDocumentNames(participant), ['Certificate']);
});

test('confirmed and attending undo a completion only while it has no certificate', async () => {
  const { participant, run } = await insertCertifiedEnrolment();
  for (const status of ['confirmed', 'attending']) {
    assert.equal((await server.enrolParticipant(participant, run, status)).enrolments.unchangedCount, 1);
  }
  assert.deepEqual(await listDocumentNames(participant), ['Certificate']);
  assert.equal((await server.enrolParticipant(participant, run, 'no_show')).hiddenCertificateCount, 1);

  const uncertified = await server.insertEnrolment({ status: 'completed' });
  await server.enrolParticipant(uncertified.participant, uncertified.run, 'attending');
  assert.deepEqual(await listItems(uncertified.participant, '/me/enrolments', 'status'), ['attending']);
});

test('an update never makes a personal document shared', async () => {
  const { participant, run } = await server.insertEnrolment();
  const { id } = await server.insertDocument(run, { participantId: participant.id });
  for (const fields of [
    { participantId: '' },
    { courseId: run.courseId },
    { participantId: null, runId: null, courseId: run.courseId },
  ]) {
    const [error] = await getImportErrors(server.importRows({ documents: [{ id, ...fields }] }));
    assert.match(error.message, /personal/);
  }
});

test('a material with a courseId reaches every run of the course, also a later one, and no other course', async () => {
  const { participant, run } = await server.insertEnrolment();
  await server.importFiles({
    'documents.csv': `id,courseId,kind,name,file\nSyllabus,${run.courseId},material,Syllabus,a.pdf\n`,
    'a.pdf': 'syllabus',
  });
  const { participant: laterParticipant } = await server.insertEnrolment({ courseId: run.courseId });
  const { participant: otherParticipant } = await server.insertEnrolment();
  const listAllNames = () =>
    Promise.all([participant, laterParticipant, otherParticipant].map(listDocumentNames));
  assert.deepEqual(await listAllNames(), [['Syllabus'], ['Syllabus'], []]);

  await server.importRows({ documents: [{ id: 'Syllabus', courseId: run.courseId, runId: run.id }] });
  assert.deepEqual(await listAllNames(), [['Syllabus'], [], []]);
});

test('importing a document again restores its missing file, without a second notice', async () => {
  const enrolment = await server.insertEnrolment({ status: 'completed' });
  const { id, uuid } = await server.insertCertificate(enrolment, { content: 'passed' });
  await rm(
    path.join(server.dependencies.storage.fileDirectory, (await server.findRow('document', id)).storage_key),
  );

  await server.insertCertificate(enrolment, { id, content: 'passed' });
  const download = await enrolment.participant.api
    .get(`/documents/${uuid}/file`)
    .responseType('blob')
    .expect(200);
  assert.equal(download.body.toString(), 'passed');
  assert.equal((await listItems(enrolment.participant, '/messages')).length, 1);
});

async function insertReadMessage(fields) {
  const participant = await server.insertParticipant();
  const { id, uuid } = await server.insertMessage({ participantId: participant.id, ...fields });
  await participant.api.put(`/messages/${uuid}/read`);
  async function getState() {
    const [{ body, readAt, editedAt }] = await listItems(participant, '/messages');
    return { body, isRead: Boolean(readAt), isEdited: Boolean(editedAt) };
  }
  return { id, getState };
}

test('a delivered message with a new body is unread again and marked as edited', async () => {
  const { id, getState } = await insertReadMessage({ body: 'Room 1' });
  await server.importRows({ messages: [{ id, body: '<p>Room 1</p>' }] });
  assert.deepEqual(await getState(), { body: 'Room 1', isRead: true, isEdited: false });
  await server.importRows({ messages: [{ id, body: 'Room 2' }] });
  assert.deepEqual(await getState(), { body: 'Room 2', isRead: false, isEdited: true });
});

test('converting a body that version 1.0.0 stored as HTML is no edit', async () => {
  const { id, getState } = await insertReadMessage();
  const body = '<p>Tea &amp; cake</p>';
  await server.database.query('UPDATE message SET body = $2 WHERE external_id = $1', [id, body]);
  await server.importRows({ messages: [{ id, body }] });
  assert.deepEqual(await getState(), { body: 'Tea & cake', isRead: true, isEdited: false });
});

test('a scheduled message is not marked as edited', async () => {
  const { id } = await server.insertMessage({ audience: 'all', sentAt: formatHoursFromNow(48) });
  await server.importRows({ messages: [{ id, body: 'Corrected' }] });
  assert.equal((await server.findRow('message', id)).edited_at, null);
});

async function countRowReads(transaction) {
  const statement = `
    SELECT sum(seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables
    WHERE relname IN ('document', 'enrolment')`;
  return (await transaction.queryRow(statement)).count;
}

test('importing one certificate does not read the stored ones, or their enrolments', async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'completed' });
  await server.database.query(
    `WITH holder AS (
       INSERT INTO participant (external_id, full_name) SELECT generate_series(1, 3000), 'Holder' RETURNING id
     ),
     completion AS (INSERT INTO enrolment (participant_id, run_id, status) SELECT id, $1, 'completed' FROM holder)
     INSERT INTO document (external_id, storage_key, participant_id, run_id, kind, name, mime_type, file_extension,
                           size_bytes, content_hash, announced_hash, published_at, expires_at)
     SELECT id, id, id, $1, 'certificate', 'Certificate', 'application/pdf', '.pdf', 1, 'hash', 'hash', now(),
            now() + interval '30 days'
     FROM holder`,
    [(await server.insertRun()).uuid],
  );
  await server.database.query('ANALYZE participant, enrolment, document');

  const { storage } = server.dependencies;
  let readCount;
  const runTransaction = (callback) =>
    storage.runTransaction(async (transaction, files) => {
      const initialCount = await countRowReads(transaction);
      const result = await callback(transaction, files);
      readCount = (await countRowReads(transaction)) - initialCount;
      return result;
    });
  const sources = createJsonSources(
    {
      documents: [
        {
          id: 'Single',
          runId: run.id,
          participantId: participant.id,
          kind: 'certificate',
          name: 'C',
          file: 'c.pdf',
        },
      ],
    },
    { openFile: () => ({ sizeBytes: 6, readChunks: () => [Buffer.from('passed')] }) },
  );
  const report = await importRecords(
    { ...server.dependencies, storage: { ...storage, runTransaction } },
    sources,
  );
  assert.equal(report.certificateNoticeCount, 1);
  assert.ok(readCount < 100, `readCount is ${readCount}`);
});
