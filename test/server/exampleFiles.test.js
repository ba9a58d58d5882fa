import assert from 'node:assert/strict';
import path from 'node:path';
import { after, test } from 'node:test';
import { PROJECT_DIRECTORY } from '../support/processes.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

test('the example files import, and importing them again changes nothing', async () => {
  const exampleDirectory = path.join(PROJECT_DIRECTORY, 'docs/examples');
  assert.match((await server.runAdmin('import', exampleDirectory)).stdout, /Invitation e-mails: 2/);
  const lines = (await server.runAdmin('import', exampleDirectory)).stdout.trim().split('\n');
  assert.deepEqual(
    lines.map((line) => /: 0 created, 0 updated/.test(line)),
    Array(10).fill(true),
  );
});
