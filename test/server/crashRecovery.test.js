import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { listItems } from '../support/assertions.js';
import { createImage } from '../support/images.js';
import { runWhileWriteIsBlocked } from '../support/locks.js';
import { startScript, startServerProcess } from '../support/processes.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

/** Calls `interruptWork` once the work has stored a file and waits, uncommitted, to write to `table`. */
function interruptWriteTo(table, startWork, interruptWork) {
  return runWhileWriteIsBlocked(server, table, startWork, async (work) => {
    await waitUntil(async () =>
      (await server.listStoredPaths()).some((storedPath) => storedPath.startsWith('files/')),
    );
    await interruptWork(work);
  });
}

function waitForEmptyStorage() {
  return waitUntil(async () => {
    await server.runPeriodicTask('reconcileOrphanedJournals');
    return (await server.listStoredPaths()).length === 0;
  });
}

test('every acknowledged write survives SIGKILL, and none is half applied', async () => {
  const participant = await server.insertParticipant();
  await server.importRows({
    courses: Array.from({ length: 200 }, (_, id) => ({ id, title: 'T', category: 'C', city: 'C' })),
  });
  const courseIds = await listItems(participant, '/courses?limit=200', 'id');
  const serverProcess = await startServerProcess(server.environment);
  const api = supertest.agent(serverProcess.url).auth(participant.accessToken, { type: 'bearer' });

  const acknowledgedIds = [];
  async function sendWrites() {
    for (let courseId; (courseId = courseIds.pop());) {
      await api.put(`/wishlist/${courseId}`).expect(204);
      if (acknowledgedIds.push(courseId) === 60) serverProcess.stopProcess('SIGKILL');
      await api.patch('/me').send({ marketingOptIn: courseIds.length % 2 === 0 });
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, sendWrites));
  await serverProcess.stopProcess('SIGKILL');

  const storedIds = await listItems(participant, '/wishlist', 'courseId');
  assert.ok(acknowledgedIds.length >= 60 && storedIds.length < 200);
  assert.deepEqual(
    acknowledgedIds.filter((courseId) => !storedIds.includes(courseId)),
    [],
  );
  const { marketingOptIn, consents } = JSON.parse(
    (await server.runAdmin('inspect', participant.email)).stdout,
  );
  assert.equal(consents.at(-1).marketingOptIn, marketingOptIn);
});

test('a server killed between storing a photo and committing leaves no orphan file', async () => {
  const participant = await server.insertParticipant();
  const serverProcess = await startServerProcess(server.environment);
  const upload = supertest(serverProcess.url)
    .put('/me/avatar')
    .auth(participant.accessToken, { type: 'bearer' });
  const photo = await createImage(8, 8).png().toBuffer();
  await interruptWriteTo(
    'account',
    () => assert.rejects(upload.attach('avatar', photo, 'a.png')),
    (failedUpload) => Promise.all([serverProcess.stopProcess('SIGKILL'), failedUpload]),
  );
  await waitForEmptyStorage();
  assert.equal((await participant.api.get('/me')).body.avatarUrl, null);
});

test('a killed import applies nothing and leaves no orphan file, while a running one keeps its files', async () => {
  const run = await server.insertRun();
  const directory = createTemporaryDirectory({
    'participants.csv': 'id,email,fullName\nkilled,killed@example.com,Name',
    'documents.csv': `id,runId,participantId,kind,name,file\nD,${run.id},,material,Name,a.pdf`,
    'a.pdf': 'content',
  });
  await interruptWriteTo(
    'document',
    () => startScript('server/cli/index.js', ['import', directory], server.environment),
    async (importProcess) => {
      const storedPaths = await server.listStoredPaths();
      await server.runPeriodicTask('reconcileOrphanedJournals');
      assert.deepEqual(await server.listStoredPaths(), storedPaths);
      await importProcess.stopProcess('SIGKILL');
    },
  );
  await waitForEmptyStorage();
  assert.equal(await server.findRow('participant', 'killed'), undefined);
});

test('a job that a killed worker had locked runs after five minutes', async () => {
  const jobId = await server.database.runTransaction(async (transaction) => {
    const { id } = await transaction.queryRow("SELECT id FROM graphile_worker.add_job('pruneTables')");
    await transaction.query(
      "UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '6 minutes' WHERE id = $1",
      [id],
    );
    return id;
  });
  await server.runPeriodicTask('unlockAbandonedJobs');
  await server.waitForJobs();
  assert.equal(
    await server.database.queryRow('SELECT FROM graphile_worker.jobs WHERE id = $1', [jobId]),
    undefined,
  );
});
