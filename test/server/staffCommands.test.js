import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { publishRunDocuments, requireRunSummary } from '../../server/services/runDocuments.js';
import { buildParticipantRow } from '../support/fixtures.js';
import { listDocumentTexts, listMessageTexts } from '../support/participantViews.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

async function insertRunParticipant(run, fullName, status) {
  const participant = await server.insertParticipant({ fullName });
  await server.enrolParticipant(participant, run, status, { notify: false });
  return participant;
}

const importCertificates = (run, contentsByPath, ...options) =>
  server.runAdmin(
    'import-certificates',
    createTemporaryDirectory(contentsByPath),
    '--run',
    run.id,
    ...options,
  );
const getStatus = async ({ api }) => (await api.get('/me/enrolments')).body.items[0].status;

test('message --run sends its text unchanged and counts each channel', async () => {
  const { participant, run } = await server.insertEnrolment();
  const withoutApp = buildParticipantRow();
  const withoutAddress = buildParticipantRow({ email: '', fullName: 'Nia Cole' });
  await server.importRows({ participants: [withoutApp, withoutAddress] });
  for (const other of [withoutApp, withoutAddress]) await server.enrolParticipant(other, run);
  const [title, body] = ['<b>Q&amp;A</b>', 'Use <table> & <script>x</script>\n\nThanks'];

  const { stdout, exitCode } = await server.runAdmin(
    'message',
    '--run',
    run.id,
    '--title',
    title,
    '--body',
    body,
  );
  assert.equal(exitCode, 0);
  assert.match(
    stdout,
    /1 in the app, 1 by e-mail, 1 not at all\.\nNot reached: Nia Cole .*no e-mail address/,
  );
  assert.deepEqual(await listMessageTexts(participant), [[title, body]]);
  assert.ok((await server.listEmails(withoutApp.email)).at(-1).text.includes(body));
});

test('message --to reaches one participant, and invalid arguments send nothing', async () => {
  const participant = await server.insertParticipant();
  const sendMessage = (...options) =>
    server.runAdmin('message', '--title', 'Hello', '--body', 'Text', ...options);
  for (const [options, expectedError] of [
    [[], /either --run/],
    [['--to', participant.email, '--run', 'a'], /either --run/],
    [['--to', 'nobody@example.com'], /No participant has/],
    [['--run', 'missing'], /No run has the id missing/],
    [['--to', participant.email, '--title', ' '], /^title: is required/],
  ]) {
    const { exitCode, stderr } = await sendMessage(...options);
    assert.equal(exitCode, 1);
    assert.match(stderr, expectedError);
  }
  await sendMessage('--to', participant.email.toUpperCase());
  assert.deepEqual(await listMessageTexts(participant), [['Hello', 'Text']]);
});

test('import-certificates publishes unambiguous files, completes their enrolments and lists the others', async () => {
  const run = await server.insertRun();
  const matched = await insertRunParticipant(run, 'Zoë Ångström');
  const shorterName = await insertRunParticipant(run, 'Ann Lee');
  const cancelled = await insertRunParticipant(run, 'Tom Reed', 'cancelled');
  await server.insertParticipant({ fullName: 'Máry-Ann Lee' });

  const { stdout, exitCode } = await importCertificates(
    run,
    {
      ['ÅNGSTRÖM Zoë.pdf'.normalize('NFD')]: 'for Zoë',
      '._Zoe Angstrom.pdf': 'metadata',
      '.DS_Store': 'metadata',
      'Mary Ann Lee.pdf': 'for Mary',
      'Tom Reed.pdf': 'for Tom',
      'old/Ann Lee.pdf': 'outdated',
    },
    ...['--expires-at', '2091-01-31'],
  );
  assert.equal(exitCode, 2);
  assert.match(stdout, /Skipped Mary Ann Lee\.pdf: Matches more than one person/);
  assert.match(stdout, /Skipped Tom Reed\.pdf: .*cancelled/);
  assert.match(stdout, /No file for Ann Lee[^]*Files skipped: 3\./);
  assert.deepEqual(await Promise.all([matched, shorterName, cancelled].map(listDocumentTexts)), [
    ['for Zoë'],
    [],
    [],
  ]);
  assert.deepEqual(await Promise.all([matched, shorterName, cancelled].map(getStatus)), [
    'completed',
    'confirmed',
    'cancelled',
  ]);
  const [{ name, expiresAt }] = (await matched.api.get('/documents')).body.items;
  assert.deepEqual([name, expiresAt], ['First Aid certificate', '2091-01-31T23:59:59.999Z']);
});

test('a dry run stores nothing, a repetition changes nothing and a corrected file replaces the first', async () => {
  const run = await server.insertRun();
  const participant = await insertRunParticipant(run, 'Omar Aziz');
  assert.match(
    (await importCertificates(run, { 'Omar Aziz.pdf': 'a' }, '--dry-run')).stdout,
    /1 created[^]*Dry run/,
  );
  assert.deepEqual([await listDocumentTexts(participant), await getStatus(participant)], [[], 'confirmed']);

  assert.equal((await importCertificates(run, { 'Omar Aziz.pdf': 'a' })).exitCode, 0);
  assert.match(
    (await importCertificates(run, { 'Omar Aziz.pdf': 'a' })).stdout,
    /0 created, 0 replaced, 1 unchanged/,
  );
  assert.equal((await listMessageTexts(participant)).length, 1);

  await importCertificates(run, { 'aziz_omar_v2.pdf': 'b' });
  assert.deepEqual(await listDocumentTexts(participant), ['b']);
  await importCertificates(run, { 'Omar Aziz.pdf': 'c' }, '--name', 'Defibrillator');
  assert.deepEqual(await listDocumentTexts(participant), ['b', 'c']);
});

test('a certificate that an import has stored under another name is not stored twice', async () => {
  const enrolment = await server.insertEnrolment({ status: 'completed' });
  await server.insertCertificate(enrolment, { content: 'a' });
  await importCertificates(enrolment.run, { [`${enrolment.participant.id}.pdf`]: 'a' });
  assert.deepEqual(await listDocumentTexts(enrolment.participant), ['a']);
});

test('the same file under a new name is renamed, and its former name is free again', async () => {
  const run = await server.insertRun();
  const participant = await insertRunParticipant(run, 'Lia Moss');
  await importCertificates(run, { 'Lia Moss.pdf': 'a' });
  await importCertificates(run, { 'Lia Moss.pdf': 'a' }, '--name', 'Defibrillator');
  await importCertificates(run, { 'Lia Moss.pdf': 'b' });
  assert.deepEqual(await listDocumentTexts(participant), ['a', 'b']);
});

test('a file named after the id of a namesake in another run is not published', async () => {
  const run = await server.insertRun();
  await insertRunParticipant(run, 'Kai Wood');
  await server.insertParticipant({ id: 'kai-wood-2', fullName: 'Kai Woodward' });
  assert.match((await importCertificates(run, { 'kai-wood-2.pdf': 'a' })).stdout, /who is not in this run/);
});

test('an empty file, an invalid date or a directory without a match publishes nothing', async () => {
  const run = await server.insertRun();
  const participant = await insertRunParticipant(run, 'Ola Berg');
  await insertRunParticipant(run, 'Per Dahl');
  for (const [contentsByPath, options, expectedError] of [
    [{ 'Ola Berg.pdf': 'a', 'Per Dahl.pdf': '' }, [], /Per Dahl\.pdf is an empty file/],
    [{ 'Ola Berg.pdf': 'a' }, ['--expires-at', 'soon'], /Nothing was published\. “soon”/],
    [{ 'scan.pdf': 'a' }, [], /No file in .* matches/],
  ]) {
    const { exitCode, stderr } = await importCertificates(run, contentsByPath, ...options);
    assert.equal(exitCode, 1);
    assert.match(stderr, expectedError);
  }
  assert.equal(await getStatus(participant), 'confirmed');
});

test('a booking that is cancelled after the matching is not completed', async () => {
  const { participant, run } = await server.insertEnrolment({ status: 'cancelled' });
  const publication = publishRunDocuments(server.dependencies, {
    run: await requireRunSummary(server.database, run.id),
    kind: 'certificate',
    documents: [{ fileName: 'a.pdf', name: 'Certificate', participantExternalId: participant.id }],
    openFile: () => ({ sizeBytes: 1, readChunks: () => ['a'] }),
  });
  await assert.rejects(publication, /has just been cancelled/);
  assert.equal(await getStatus(participant), 'cancelled');
});

test('a message or certificate releases no invitation that --no-notify has deferred', async () => {
  const { participant, run } = await server.insertEnrolment();
  const otherRun = await server.insertRun();
  const uninvited = buildParticipantRow();
  await server.importRows({ participants: [uninvited] });
  await server.enrolParticipant(uninvited, otherRun, 'confirmed', { notify: false });

  await server.runAdmin('message', '--run', run.id, '--title', 'Hello', '--body', 'Text');
  await importCertificates(run, { [`${participant.id}.pdf`]: 'a' });
  assert.equal((await listMessageTexts(participant)).length, 2);
  assert.deepEqual(await server.listEmails(uninvited.email), []);
});

test('a longer name in another run prevents a match when the file spells its umlaut as two letters', async () => {
  const run = await server.insertRun();
  await insertRunParticipant(run, 'Hans Müller');
  await server.insertParticipant({ fullName: 'Hans Peter Müller' });
  assert.match(
    (await importCertificates(run, { 'Hans Peter Mueller.pdf': 'a' })).stdout,
    /more than one person/,
  );
});

test('add-staff and remove-staff accept any case and refuse an invalid or unknown address', async () => {
  assert.match(
    (await server.runAdmin('add-staff', 'Kim@Example.com')).stdout,
    /kim@example\.com can now sign in/,
  );
  assert.match((await server.runAdmin('add-staff', 'kim@example.com')).stdout, /can already sign in/);
  assert.match((await server.runAdmin('add-staff', 'kim')).stderr, /must be one e-mail address/);
  assert.equal((await server.runAdmin('remove-staff', 'KIM@example.com')).exitCode, 0);
  assert.match((await server.runAdmin('remove-staff', 'kim@example.com')).stderr, /is not a staff member/);
});
