import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listDocumentTexts, listMessageTexts } from '../support/participantViews.js';
import { getRedirectPath, readPageText, signInStaff } from '../support/staffSession.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);
const staff = await signInStaff(server);

async function insertRunWithParticipants(...fullNames) {
  const run = await server.insertRun();
  const participants = [];
  for (const fullName of fullNames) {
    participants.push(await server.insertParticipant({ fullName }));
    await server.enrolParticipant(participants.at(-1), run, 'confirmed', { notify: false });
  }
  return [run, ...participants];
}

const uploadFiles = (run, kind, contentsByName) =>
  staff.uploadFiles(`/staff/runs/${run.id}/${kind}s`, contentsByName);
const stageFiles = (...upload) => getRedirectPath(uploadFiles(...upload));
const encodeParticipant = ({ id }) => `participant:${id}`;
const listProposedAudiences = async (uploadPath) =>
  [...(await staff.getPage(uploadPath)).text.matchAll(/value="([^"]*)" selected/g)].map(([, value]) => value);

test('an upload past a limit or with an unusable file is refused and leaves nothing', async () => {
  const run = await server.insertRun();
  const manyFiles = Object.fromEntries(Array.from({ length: 201 }, (_, index) => [`${index}.pdf`, 'a']));
  for (const [contentsByName, status, expectedText] of [
    [manyFiles, 413, /Up to 200 files and 200 MB/],
    [{ 'a.pdf': 'a', 'b.pdf': '' }, 400, /b\.pdf is empty/],
    [{ 'é.pdf': 'a', 'e\u0301.pdf': 'b' }, 400, /was chosen twice/],
    [{ '.DS_Store': 'a' }, 400, /Choose at least one file/],
  ]) {
    assert.match(
      readPageText(await uploadFiles(run, 'material', contentsByName).expect(status)),
      expectedText,
    );
  }
  await staff.api
    .post('/staff/import')
    .set('Content-Length', String(202 * 2 ** 20))
    .expect(413);
  assert.deepEqual(await server.listStoredPaths(), []);
});

test('a file has the size that the app shows', async () => {
  const uploadPath = await stageFiles(await server.insertRun(), 'material', {
    'a.pdf': 'a'.repeat(2_500_000),
  });
  assert.match(readPageText(await staff.getPage(uploadPath)), /2\.5 MB/);
});

test('a staff member keeps 10 uploads, which can be discarded and expire after 24 hours', async () => {
  const run = await server.insertRun();
  const uploadPaths = [];
  for (let count = 0; count < 11; count += 1) {
    uploadPaths.push(await stageFiles(run, 'material', { 'a.pdf': 'a' }));
  }
  await staff.api.get(uploadPaths[0]).expect(404);
  await (await signInStaff(server)).submitForm(`${uploadPaths[2]}/discard`).expect(303);
  await staff.submitForm(`${uploadPaths[1]}/discard`).expect(303);
  await server.runPeriodicTask('pruneStaffRecords');
  assert.equal((await server.listStoredPaths()).length, 9);

  await server.database.query("UPDATE staged_upload SET created_at = created_at - interval '24 hours'");
  await staff.submitForm(`${uploadPaths[2]}/publish`, { audience0: 'run', name0: 'A' }).expect(404);
  await server.runPeriodicTask('pruneStaffRecords');
  await server.waitForJobs();
  assert.deepEqual(await server.listStoredPaths(), []);
});

test('certificates are published once, as corrected, and not before', async () => {
  const [run, ann, mary, zoe] = await insertRunWithParticipants('Ann Lee', 'Mary Ann Lee', 'Zoë Ruiz');
  const uploadPath = await stageFiles(run, 'certificate', {
    'Ann Lee.pdf': 'ann',
    'Mary Ann Lee.pdf': 'mary',
    'Zoe\u0308 Ruiz.pdf': 'zoe',
  });
  assert.deepEqual(await listProposedAudiences(uploadPath), [
    '',
    encodeParticipant(ann),
    encodeParticipant(zoe),
  ]);
  const fields = { name: 'Diploma', expiresAt: '', audience0: encodeParticipant(ann), audience2: '' };
  const publishWith = (participant) =>
    staff.submitForm(`${uploadPath}/publish`, {
      ...fields,
      audience1: encodeParticipant(participant),
      pageId: 'a',
    });

  assert.match(
    readPageText(await publishWith(ann).expect(400)),
    /Ann Lee\.pdf and Mary Ann Lee\.pdf are for the same person/,
  );
  assert.deepEqual(await listDocumentTexts(ann), []);

  const paths = await Promise.all([publishWith(mary), publishWith(mary)].map(getRedirectPath));
  for (const path of paths) assert.match(await staff.getText(path), /Published 2 certificates\./);
  await publishWith(zoe).expect(303);
  assert.deepEqual(await Promise.all([ann, mary, zoe].map(listDocumentTexts)), [['ann'], ['mary'], []]);
  assert.equal((await listMessageTexts(mary)).length, 1);
});

test('a certificate is refused for someone who has cancelled or is in another run', async () => {
  const [run, participant] = await insertRunWithParticipants('Ivo Kern');
  const uploadPath = await stageFiles(run, 'certificate', { 'Ivo Kern.pdf': 'a' });
  await server.enrolParticipant(participant, run, 'cancelled');
  for (const recipient of [participant, (await server.insertEnrolment()).participant]) {
    await staff
      .submitForm(`${uploadPath}/publish`, { name: 'A', audience0: encodeParticipant(recipient) })
      .expect(400);
    assert.deepEqual(await listDocumentTexts(recipient), []);
  }
});

test('a material named after a person is proposed as personal, and a shared one is replaced and withdrawn', async () => {
  const [run, owner, other] = await insertRunWithParticipants('Uwe Falk', 'Pia Holm');
  const uploadPath = await stageFiles(run, 'material', {
    'Feedback Uwe Falk.pdf': 'feedback',
    'Slides.html': 'v1',
  });
  const [audience0, audience1] = await listProposedAudiences(uploadPath);
  await staff
    .submitForm(`${uploadPath}/publish`, { audience0, name0: 'Feedback', audience1, name1: 'Slides' })
    .expect(303);
  assert.deepEqual(await Promise.all([owner, other].map(listDocumentTexts)), [['feedback', 'v1'], ['v1']]);

  const nextUploadPath = await stageFiles(run, 'material', { 'Manual.pdf': 'manual', 'Slides.html': 'v2' });
  await staff
    .submitForm(`${nextUploadPath}/publish`, {
      audience0: 'course',
      name0: 'Manual',
      audience1,
      name1: 'Slides',
    })
    .expect(303);
  assert.deepEqual(await listDocumentTexts(other), ['v2', 'manual']);

  const { id } = await server.database.queryRow(
    "SELECT external_id AS id FROM document WHERE name = 'Slides'",
  );
  await staff.getPage(`/staff/documents/${id}/file`).expect('Content-Disposition', /^attachment/);
  await staff.submitForm('/staff/documents/withdraw', { id }).expect(303);
  assert.deepEqual(await listDocumentTexts(other), ['manual']);
});

test('an import restores a withdrawn document or message only once its content has changed', async () => {
  const [run, participant] = await insertRunWithParticipants('Una Voss');
  const importContent = async (content) => {
    const report = await server.importFiles({
      'documents.csv': `id,runId,participantId,kind,name,file\nD1,${run.id},,material,Notes,a.pdf\n`,
      'messages.csv': `id,audience,runId,title,body\nM1,run,${run.id},News,${content}\n`,
      'a.pdf': content,
    });
    return [
      report.withdrawnRecordCount,
      await listDocumentTexts(participant),
      await listMessageTexts(participant),
    ];
  };
  await importContent('wrong');
  await staff.submitForm('/staff/documents/withdraw', { id: 'D1' }).expect(303);
  await staff.submitForm('/staff/messages/withdraw', { id: 'M1' }).expect(303);
  assert.deepEqual(await importContent('wrong'), [2, [], []]);
  assert.deepEqual(await importContent('right'), [0, ['right'], [['News', 'right']]]);
});

test('a withdrawn document can be uploaded and published again', async () => {
  const [run, participant] = await insertRunWithParticipants('Ari Blom');
  const publishFile = async () =>
    staff
      .submitForm(`${await stageFiles(run, 'material', { 'Map.pdf': 'map' })}/publish`, {
        audience0: 'run',
        name0: 'Map',
      })
      .expect(303);
  await publishFile();
  const { id } = await server.database.queryRow("SELECT external_id AS id FROM document WHERE name = 'Map'");
  await staff.submitForm('/staff/documents/withdraw', { id }).expect(303);
  await publishFile();
  assert.deepEqual(await listDocumentTexts(participant), ['map']);
});

test('an import does not undo the correction of its certificate, until its own file has changed', async () => {
  const [run, participant] = await insertRunWithParticipants('Eli Wren');
  const importContent = (content) =>
    server.importFiles({
      'enrolments.csv': `participantId,runId,status\n${participant.id},${run.id},confirmed\n`,
      'documents.csv': `id,runId,participantId,kind,name,file\nC1,${run.id},${participant.id},certificate,Diploma,a.pdf\n`,
      'a.pdf': content,
    });
  await importContent('misspelt');
  const uploadPath = await stageFiles(run, 'certificate', { 'Eli Wren.pdf': 'corrected' });
  await staff
    .submitForm(`${uploadPath}/publish`, { name: 'Diploma', audience0: encodeParticipant(participant) })
    .expect(303);

  const { withdrawnRecordCount, certificateNoticeCount } = await importContent('misspelt');
  assert.deepEqual([withdrawnRecordCount, certificateNoticeCount], [1, 0]);
  assert.deepEqual(await listDocumentTexts(participant), ['corrected']);
  await importContent('reissued');
  assert.deepEqual(await listDocumentTexts(participant), ['reissued']);
});

test('a new version of a material is proposed for its course, and one of a personal material for nobody', async () => {
  const [run, participant] = await insertRunWithParticipants('Gus Hale');
  const stageVersion = (version) =>
    stageFiles(run, 'material', { 'Feedback.pdf': `feedback ${version}`, 'Guide.pdf': `guide ${version}` });
  await staff
    .submitForm(`${await stageVersion(1)}/publish`, {
      audience0: encodeParticipant(participant),
      name0: 'Feedback',
      audience1: 'course',
      name1: 'Guide',
    })
    .expect(303);
  assert.deepEqual(await listProposedAudiences(await stageVersion(2)), ['', 'course']);
});
