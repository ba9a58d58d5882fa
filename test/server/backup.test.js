import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { chmod, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { startScript, startServerProcess } from '../support/processes.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(server.stop);

/** Starts the backup command with `dumpScript` in place of pg_dump, so that a test decides when the dump ends. */
async function startBackup(dumpScript) {
  const directory = createTemporaryDirectory({ pg_dump: `#!/bin/sh\ncd "$(dirname "$0")"\n${dumpScript}` });
  await chmod(path.join(directory, 'pg_dump'), 0o700);
  const resolvePath = (...segments) => path.join(directory, ...segments);
  const { completion } = startScript('server/cli/index.js', ['backup', resolvePath('backups/today')], {
    ...server.environment,
    PATH: [directory, process.env.PATH].join(path.delimiter),
  });
  return { resolvePath, completion };
}

test('a backup has a file that is added after its start and replaced before its end', async () => {
  const run = await server.insertRun();
  const { resolvePath, completion } = await startBackup(
    'echo "$@" > arguments; until [ -e finish ]; do sleep 0.1; done',
  );
  await waitUntil(() => existsSync(resolvePath('arguments')));
  const { id } = await server.insertDocument(run, { content: 'first' });
  const { storage_key: storageKey } = await server.findRow('document', id);
  await server.insertDocument(run, { id, content: 'second' });
  await server.runPeriodicTask('reconcileOrphanedJournals');
  await writeFile(resolvePath('finish'), '');

  assert.equal((await completion).exitCode, 0);
  assert.equal(await readFile(resolvePath('backups/today/files', storageKey), 'utf8'), 'first');
  assert.doesNotMatch(await readFile(resolvePath('arguments'), 'utf8'), /:[^/]*@/);

  await server.runPeriodicTask('reconcileOrphanedJournals');
  assert.equal((await server.listStoredPaths()).includes(`files/${storageKey}`), false);
});

test('a failed dump is reported and leaves no partial backup', async () => {
  const { resolvePath, completion } = await startBackup('echo "server version mismatch" >&2; exit 1');
  const { exitCode, stderr } = await completion;
  assert.deepEqual([exitCode, stderr], [1, 'No backup was made: server version mismatch\n']);
  assert.equal(existsSync(resolvePath('backups/today')), false);
});

test('a directory that exists is refused and left as it is', async () => {
  const directory = createTemporaryDirectory({ 'database.dump': 'previous' });
  const { exitCode, stderr } = await server.runAdmin('backup', directory);
  assert.deepEqual(
    [exitCode, stderr],
    [1, `${directory} cannot be created (EEXIST). Name a new directory.\n`],
  );
  assert.equal(await readFile(path.join(directory, 'database.dump'), 'utf8'), 'previous');
});

test('a file that a restore lacks is logged at the start and listed by status, until it is imported again', async () => {
  const run = await server.insertRun();
  const { id } = await server.insertDocument(run);
  const { storage_key: storageKey } = await server.findRow('document', id);
  await rm(path.join(server.dependencies.storage.fileDirectory, storageKey));

  const { stdout } = await (await startServerProcess(server.environment)).stopProcess();
  assert.match(stdout, /"count":1,.*files are missing/);
  assert.match((await server.runAdmin('status')).stdout, new RegExp(`Document ${id}: import it again`));

  await server.insertDocument(run, { id });
  const { body } = await (await server.createAdminApi()).get('/admin/status');
  assert.deepEqual(body.missingFiles, { count: 0, records: [] });
});
