import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import writeXlsxFile from 'write-excel-file/node';
import { getProviderStatus } from '../../server/services/providerStatus.js';
import { removeStaffMember } from '../../server/services/staffMembers.js';
import { runWhileWriteIsBlocked } from '../support/locks.js';
import { PROJECT_DIRECTORY, startServerProcess } from '../support/processes.js';
import {
  createStaffClient,
  getRedirectPath,
  readFieldValue,
  readPageText,
  signInStaff,
} from '../support/staffSession.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const EXAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/examples/flat');
const server = await startTestServer({
  settings: { IMPORT_MAPPING_FILE: path.join(EXAMPLE_DIRECTORY, 'mapping.json') },
});
after(server.stop);
const staff = await signInStaff(server);

/** Follows `request` to an upload's result, and returns its text and the submission of its forms. */
async function followUpload(request, client = staff) {
  const uploadPath = await getRedirectPath(request);
  const page = await client.waitForResult(uploadPath);
  return {
    uploadPath,
    text: readPageText(page),
    submitApply: (sender = client) =>
      sender.submitForm(`${uploadPath}/apply`, { outcomeHash: readFieldValue(page, 'outcomeHash') }),
    submitCheck: (options) => client.submitForm(`${uploadPath}/check`, { format: 'standard', ...options }),
  };
}

const checkFiles = (contentsByName, options, client = staff) =>
  followUpload(
    client.uploadFiles('/staff/import', contentsByName, { format: 'standard', ...options }),
    client,
  );
const buildVenueFile = (id) => ({ 'venues.csv': `id,name,address\n${id},Hall,1 Road\n` });

test('a flat export under any name is checked without a trace, and applied once', async () => {
  const dryRun = await checkFiles(
    { 'report (3).csv': readFileSync(path.join(EXAMPLE_DIRECTORY, 'Bookings.csv')) },
    { format: '' },
  );
  assert.match(dryRun.text, /Participants 4 0 0.*Invitation ?2.*ines\.duarte@example\.com/);
  assert.equal(await server.findRow('participant', '2001'), undefined);

  const results = await Promise.all([followUpload(dryRun.submitApply()), followUpload(dryRun.submitApply())]);
  for (const { text } of [...results, await followUpload(dryRun.submitCheck())]) {
    assert.match(text, /Import applied.*Participants 4 0 0/);
  }
  assert.equal((await server.listEmails('ines.duarte@example.com')).length, 1);
  assert.equal((await staff.getText('/staff/activity')).match(/Applied an import/g).length, 1);
  await waitUntil(async () => (await getProviderStatus(server.database)).lastImport?.origin === 'staff');
  assert.deepEqual(await server.listStoredPaths(), []);
});

test('a workbook whose message is dated by the import is applied as checked', async () => {
  const rows = [
    ['id', 'audience', 'title', 'body'],
    ['M1', 'all', 'Closed on Monday', 'See you on Tuesday'],
  ];
  const workbook = await writeXlsxFile(rows, { sheet: 'Messages' }).toBuffer();
  const dryRun = await checkFiles({ 'news.xlsx': workbook });
  assert.match((await followUpload(dryRun.submitApply())).text, /Import applied/);
  assert.equal((await server.findRow('message', 'M1')).title, 'Closed on Monday');
});

test('a snapshot that would now cancel one more booking is shown again instead of applied', async () => {
  const { participant, run } = await server.insertEnrolment();
  const file = `participantId,runId,status\n${participant.id},${run.id},confirmed\n`;
  const dryRun = await checkFiles({ 'enrolments.csv': file }, { snapshot: true, force: true });
  const laterParticipant = await server.insertParticipant({ fullName: 'Lena Sato' });
  await server.enrolParticipant(laterParticipant, run);
  const getStatus = async () => (await laterParticipant.api.get('/me/enrolments')).body.items[0].status;

  await followUpload(dryRun.submitApply());
  const secondDryRun = await followUpload(dryRun.submitApply());
  assert.match(
    secondDryRun.text,
    new RegExp(`the data has changed since your dry run.*${laterParticipant.id}`),
  );
  assert.equal(await getStatus(), 'confirmed');
  const { isHealthy, lastSnapshot } = await getProviderStatus(server.database);
  assert.deepEqual([isHealthy, lastSnapshot], [true, null]);

  await followUpload(secondDryRun.submitApply());
  assert.equal(await getStatus(), 'cancelled');
});

test('a snapshot that would now mark a booking as a duplicate is not applied', async () => {
  const { participant, run } = await server.insertEnrolment();
  const file = `participantId,runId,status\n${participant.id},${run.id},confirmed\n`;
  const dryRun = await checkFiles({ 'enrolments.csv': file }, { snapshot: true, force: true });
  await server.enrolParticipant(await server.insertParticipant({ fullName: participant.fullName }), run);
  assert.match((await followUpload(dryRun.submitApply())).text, /Not applied.*same name under another id/);
});

test('an import with the same counts is not applied when it would overwrite a newer value', async () => {
  const { venue } = await server.insertRun();
  const dryRun = await checkFiles(buildVenueFile(venue.id));
  await server.importRows({ venues: [{ id: venue.id, name: 'Newer name' }] });
  assert.match((await followUpload(dryRun.submitApply())).text, /Not applied/);
  assert.equal((await server.findRow('venue', venue.id)).name, 'Newer name');
});

test('an error names the option on the page, after which the address change is listed', async () => {
  const { id, email } = await server.insertParticipant();
  const rejection = await checkFiles({
    'participants.csv': `id,email,fullName\n${id},new@example.com,Someone Else\n`,
  });
  assert.match(rejection.text, /Import rejected.*row 2, column email.*set “Accept unusual address changes”/);
  const dryRun = await followUpload(rejection.submitCheck({ forceAddresses: true }));
  assert.ok(dryRun.text.includes(`${email} → new@example.com`));
});

test('an upload cannot publish a file of the server, and other formats are refused', async () => {
  const run = await server.insertRun();
  const file = `id,runId,participantId,kind,name,file\nD1,${run.id},,material,A,${path.join(EXAMPLE_DIRECTORY, 'mapping.json')}\n`;
  assert.match(
    (await checkFiles({ 'documents.csv': file })).text,
    /Import rejected.*Upload documents on their run's page/,
  );
  await staff.uploadFiles('/staff/import', { 'runs.xls': 'a' }).expect(400);
});

test('an import is rolled back when its staff member is removed while it runs', async () => {
  const removed = await signInStaff(server);
  const dryRun = await checkFiles(buildVenueFile('V-removed'), {}, removed);
  await runWhileWriteIsBlocked(
    server,
    'venue',
    () => getRedirectPath(dryRun.submitApply()),
    () => removeStaffMember(server.dependencies.storage, removed.email),
  );
  await waitUntil(async () => (await getProviderStatus(server.database)).imports[0].outcome === 'rejected');
  assert.equal(await server.findRow('venue', 'V-removed'), undefined);
});

test('another process shows the progress of an import, and can repeat it after the first was killed', async () => {
  const otherProcess = await startServerProcess(server.environment);
  const dryRun = await checkFiles({
    ...buildVenueFile('V-killed'),
    'courses.csv': 'id,title,category,city\nC1,A,B,C\n',
  });
  await runWhileWriteIsBlocked(
    server,
    'venue',
    () => getRedirectPath(dryRun.submitApply(createStaffClient(otherProcess.url, staff))),
    async (submission) => {
      await submission;
      await waitUntil(async () =>
        /Applying the import.*50% of the rows/.test(await staff.getText(dryRun.uploadPath)),
      );
      await otherProcess.stopProcess('SIGKILL');
    },
  );
  await server.database.query("UPDATE staged_upload SET heartbeat_at = now() - interval '2 minutes'");
  assert.match(await staff.getText(dryRun.uploadPath), /Import interrupted/);
  assert.equal(await server.findRow('venue', 'V-killed'), undefined);

  await followUpload((await followUpload(dryRun.submitCheck())).submitApply());
  assert.equal((await server.findRow('venue', 'V-killed')).name, 'Hall');
});
