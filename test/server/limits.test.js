import assert from 'node:assert/strict';
import { once } from 'node:events';
import { truncate } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { json as readJson } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { createImage } from '../support/images.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

const { participant, run } = await server.insertEnrolment();
const adminApi = await server.createAdminApi();
const postImport = (rowsByType) => adminApi.post('/admin/import').send(rowsByType);
const putAvatar = (bytes) => participant.api.put('/me/avatar').attach('avatar', bytes, 'a.png');
const OVERLONG_TEXT = 'x'.repeat(50_001);

const LIMIT_CASES = [
  ['JSON body', 413, '256 kB', () => participant.api.patch('/me').send({ text: 'x'.repeat(2 ** 18) })],
  ['photo', 413, '1 MB', () => putAvatar(Buffer.alloc(2 ** 20 + 1))],
  ['declared photo', 413, '1 MB', () => putAvatar(Buffer.alloc(5 * 2 ** 20))],
  ['photo', 413, '25 megapixels', async () => putAvatar(await createImage(5001, 5000).png().toBuffer())],
  ['HTTP import', 413, '20 MB', () => postImport({ venues: [{ name: 'x'.repeat(20 * 2 ** 20) }] })],
  ['search text', 400, '200 characters', () => participant.api.get(`/courses?query=${'x'.repeat(201)}`)],
  ['page size', 400, '200', () => participant.api.get('/messages?limit=201')],
  [
    'message body',
    400,
    '50000 characters',
    () => postImport({ messages: [{ id: 'M', audience: 'all', title: 'T', body: OVERLONG_TEXT }] }),
  ],
  [
    'practical information',
    400,
    '50000 characters',
    () => postImport({ runs: [{ ...run, practicalInfo: OVERLONG_TEXT }] }),
  ],
  [
    'form',
    400,
    '100 questions',
    () =>
      postImport({
        questions: Array.from({ length: 101 }, (_, id) => ({ formId: 'F', id, type: 'text', label: 'L' })),
      }),
  ],
];

for (const [subject, expectedStatus, limit, sendRequest] of LIMIT_CASES) {
  test(`${subject} over ${limit} is refused with ${expectedStatus}, naming the limit`, async () => {
    const { status, text } = await sendRequest();
    assert.equal(status, expectedStatus);
    assert.match(text, new RegExp(limit));
  });
}

test('a document over 200 MB is refused before its body is sent', async () => {
  const apiKey = (await server.runAdmin('create-api-key', 'limits')).stdout.trim().split('\n').at(-1);
  const headers = {
    Authorization: `Bearer ${apiKey}`,
    'Content-Type': 'multipart/form-data; boundary=b',
    'Content-Length': 300e6,
  };
  const upload = request(`${server.url}/admin/documents/D`, { method: 'PUT', headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  assert.deepEqual(await readJson(response), {
    code: 'payload_too_large',
    message: 'file must not exceed 200 MB',
  });
  upload.destroy();
});

test('import files over their size or row limits are refused', async () => {
  const directory = createTemporaryDirectory({
    'courses.csv': '',
    'runs.xlsx': '',
    'venues.csv': `id,name,address\n${'a,b,c\n'.repeat(1_000_001)}`,
  });
  await truncate(path.join(directory, 'courses.csv'), 200 * 2 ** 20 + 1);
  await truncate(path.join(directory, 'runs.xlsx'), 20 * 2 ** 20 + 1);
  assert.match(
    (await server.runAdmin('import', directory)).stderr,
    /larger than 200 MB.*larger than 20 MB.*more than 1,000,000 rows/s,
  );
});
