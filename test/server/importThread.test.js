import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createImportThread } from '../../server/import/importThread.js';
import { getImportErrors } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

test('a large import has the summary, errors and exit statuses of a small one', async () => {
  const directory = createTemporaryDirectory({
    'participants.csv': 'id,email,fullName\n1,ada@example.com,Ada\n2,unknown,Ben\n',
    'archive.csv': Buffer.alloc(30 * 2 ** 20),
  });
  const rejection = await server.runAdmin('import', directory);
  assert.equal(rejection.exitCode, 1);
  assert.match(rejection.stderr, /participants.csv, row 3, column email: "unknown"/);

  const { exitCode, stdout } = await server.runAdmin('import', directory, '--skip-invalid');
  assert.equal(exitCode, 2);
  assert.match(stdout, /^participants: 1 created[^]*record type: archive.csv/);
});

test('an import that exceeds the heap limit is rejected, and the next one runs', async (context) => {
  const importThread = createImportThread(server.dependencies.config, { maxHeapMegabytes: 90 });
  context.after(importThread.stop);
  const lines = Array.from(
    { length: 600_000 },
    (_, index) => `${index},participant.${index}@example.com,A\n`,
  );
  const paths = [createTemporaryDirectory({ 'participants.csv': `id,email,fullName\n${lines.join('')}` })];

  const [error] = await getImportErrors(
    importThread.runTask('importFiles', { paths, options: {}, progressCounts: new Int32Array(2) }),
  );
  assert.match(error.message, /needs more than 90 MB of memory/);
  const text = JSON.stringify({ participants: [{ id: 'next', fullName: 'Cy' }] });
  assert.equal(
    (await importThread.runTask('importJson', { text, options: {} })).participants.createdCount,
    1,
  );
});
