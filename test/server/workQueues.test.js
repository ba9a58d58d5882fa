import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { createWorkQueue } from '../../server/workQueue.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { createImage } from '../support/images.js';
import { countConnections } from '../support/locks.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

test('a work queue refuses tasks beyond maxPendingCount and drops those that are aborted', async () => {
  const runQueued = createWorkQueue({ name: 'test', concurrency: 1, maxPendingCount: 2 });
  const [firstController, secondController] = [new AbortController(), new AbortController()];
  const firstRelease = once(firstController.signal, 'abort');
  const startedNames = [];
  const results = Promise.allSettled([
    runQueued(() => firstRelease),
    runQueued(() => startedNames.push('second'), secondController.signal),
    runQueued(() => startedNames.push('third')),
  ]);
  await assert.rejects(
    runQueued(() => startedNames.push('fourth')),
    {
      status: 503,
      message: 'the test queue is full (2 waiting)',
      retryAfterSeconds: 5,
    },
  );

  secondController.abort();
  firstController.abort();
  assert.deepEqual(
    (await results).map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(startedNames, ['third']);
});

test('large interlaced 16-bit photos are decoded one at a time, and a small one does not wait', async (context) => {
  const participant = await server.insertParticipant();
  const putAvatar = (photo) => participant.api.put('/me/avatar').attach('avatar', photo, 'a.png').expect(200);
  const largePhoto = await createImage(1500, 1500)
    .toColourspace('rgb16')
    .png({ progressive: true })
    .toBuffer();
  const smallPhoto = await createImage(512, 512).png().toBuffer();

  const { toBuffer } = sharp.prototype;
  const concurrencyLevels = [];
  let activeCount = 0;
  let isSmallPhotoStored = false;
  context.mock.method(sharp.prototype, 'toBuffer', async function delayLargeConversion() {
    if ((await this.metadata()).width === 512) return toBuffer.call(this);
    concurrencyLevels.push(++activeCount);
    await waitUntil(() => isSmallPhotoStored);
    return toBuffer.call(this).finally(() => (activeCount -= 1));
  });

  const largeUploads = Promise.all(Array.from({ length: 8 }, () => putAvatar(largePhoto)));
  await waitUntil(() => activeCount > 0);
  await putAvatar(smallPhoto);
  isSmallPhotoStored = true;
  await largeUploads;
  assert.deepEqual(concurrencyLevels, [1, 1, 1, 1, 1, 1, 1, 1]);
});

test('sign-ins whose clients have disconnected leave no authSession and are no server error', async () => {
  const participant = await server.insertParticipant();
  const body = JSON.stringify({ email: participant.email, password: TEST_PASSWORD });
  const headers = { 'Content-Type': 'application/json' };
  const countLogLines = (text) => server.logLines.filter((line) => line.includes(text)).length;

  // The lock holds the requests before the password queue.
  await server.database.runTransaction(async (transaction) => {
    await transaction.query('LOCK rate_limit');
    const signIns = Array.from({ length: 20 }, () =>
      request(`${server.url}/auth/login`, { method: 'POST', headers }).end(body),
    );
    await Promise.all(signIns.map((signIn) => once(signIn, 'finish')));
    await waitUntil(() => countConnections(server, "wait_event = 'relation'"));
    await Promise.all(signIns.map((signIn) => once(signIn.destroy(), 'error')));
    await waitUntil(() => countLogLines('"status":499') === 20);
  });

  await server.signIn(participant);
  const { rowCount } = await server.database.query('SELECT FROM auth_session WHERE participant_id = $1', [
    participant.uuid,
  ]);
  assert.deepEqual([rowCount, countLogLines('AbortError')], [2, 0]);
});
