import { readFileSync } from 'node:fs';
import path from 'node:path';
import { acquireTransactionLock, IMPORT_LOCK_NAME } from '../../../server/queries/locks.js';
import { CLASS_PARTICIPANTS, enrolClass, insertClassResponses } from '../classFixture.js';
import { buildInterval } from '../instants.js';
import { FLAT_EXAMPLE_DIRECTORY } from './staffPages.js';

const BOOKINGS = readFileSync(path.join(FLAT_EXAMPLE_DIRECTORY, 'Bookings.csv'), 'utf8');
const IMPORT_TIMEOUT_MS = 90_000;

async function insertTourRecords(server) {
  const [participant, otherParticipant] = CLASS_PARTICIPANTS;
  await server.insertParticipant(participant);
  const sessions = [buildInterval(72), buildInterval(96)];
  const run = await server.insertRun({ id: 'FA-31', instructor: 'Sam Okafor', room: 'Room 2', sessions });
  await enrolClass(server, run, 6);
  await server.insertDocument(run);
  await server.insertCertificate({ participant, run }, { expiresAt: '2090-01-31' });
  await server.insertMessage({ audience: 'run', runId: run.id, body: 'Please bring photo ID.' });
  await server.database.query(
    "INSERT INTO undeliverable_address SELECT email, id, '550 5.1.1 No such user' FROM participant WHERE email = $1",
    [otherParticipant.email],
  );

  const titles = [
    'Fire Safety',
    'Manual Handling',
    'Arbeitssicherheitsunterweisungsbescheinigung for supervisors',
  ];
  for (const [index, title] of titles.entries()) {
    const endedRun = await server.insertRun({
      id: `E-${index}`,
      course: { title },
      instructor: index > 0 ? 'Sam Okafor' : 'Jo Brandt',
      ...buildInterval(-48 - index * 800),
    });
    await enrolClass(server, endedRun, 6, 'completed');
    await insertClassResponses(server, await server.insertEvaluation(endedRun), [
      { useful: 5, pace: 'Fast', comment: 'The practical part was the best bit.' },
      { useful: 5 - index, pace: 'Fast' },
      { useful: 4, pace: 'Slow', comment: 'The room was cold.' },
    ]);
  }
}

/** Calls `visitPage(name)` on every staff page, in each of its states. */
export async function visitEveryStaffPage({ staff, server }, visitPage) {
  const { page, pressControl, chooseFiles } = staff;
  async function visitPaths(pathsByName) {
    for (const [name, pagePath] of Object.entries(pathsByName)) {
      await page.goto(`${server.url}/staff${pagePath}`);
      await visitPage(name);
    }
  }
  async function visitResult(name, expectedText) {
    await page.getByText(expectedText).first().waitFor({ timeout: IMPORT_TIMEOUT_MS });
    await visitPage(name);
  }
  const submitAndVisit = (controlName, ...result) =>
    pressControl(controlName).then(() => visitResult(...result));

  await visitPaths({ 'link-expired': '/link?token=expired' });
  await staff.signIn(visitPage);
  await visitPaths({ 'overview-empty': '', 'evaluations-empty': '/evaluations', 'not-found': '/runs/none' });
  await insertTourRecords(server);
  await visitPaths({
    runs: '/runs',
    participants: '/participants',
    participant: '/participants/P-1001',
    evaluations: '/evaluations',
    'run-ended': '/runs/E-0',
    run: '/runs/FA-31',
  });

  await submitAndVisit('Withdraw “Welcome”', 'confirmation', 'It disappears from the app');
  await pressControl('Cancel');
  await staff.getField('Title').fill(' ');
  await staff.getField('Message').fill('The car park is closed.');
  await submitAndVisit('Send message', 'message-error', 'Title is required');
  await chooseFiles('Material files', { 'Slides.pdf': 'a', 'Feedback for Dev Sharma.pdf': 'b' });
  await submitAndVisit('Upload materials', 'material-review', 'Check 2 materials');

  await page.goto(`${server.url}/staff/runs/E-0`);
  await chooseFiles('Certificate files', {
    'Amara Okafor.pdf': 'a',
    'whitlock_ben.pdf': 'b',
    'scan 7.pdf': 'c',
  });
  await submitAndVisit('Upload certificates', 'certificate-review', 'Check 3 certificates');
  await submitAndVisit('Publish certificates', 'certificates-published', 'Published 2 certificates.');

  await visitPaths({ import: '/import' });
  const changedBookings = BOOKINGS.replace(
    '2003,Hana,Novak,training@',
    'P-1004,Dev,Sharma,d.sharma@',
  ).replace('Withdrawn', 'Unsure');
  await chooseFiles('Files', { 'Bookings.csv': changedBookings });
  await server.database.runTransaction(async (transaction) => {
    await acquireTransactionLock(transaction, IMPORT_LOCK_NAME);
    await submitAndVisit('Upload and check', 'import-progress', 'Checking the files');
  });
  await visitResult('import-rejected', 'Nothing was imported');
  await page.getByLabel('Skip invalid rows').check();
  await submitAndVisit('Check again', 'import-checked', 'Nothing has been stored or sent yet');
  await submitAndVisit('Apply import', 'import-applied', 'The import has been applied');

  await (
    await server.createAdminApi()
  )
    .post('/admin/import')
    .send({ runs: [{ id: 'X-1' }] })
    .expect(400);
  await visitPaths({ activity: '/activity', overview: '' });
}
