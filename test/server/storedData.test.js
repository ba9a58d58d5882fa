import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { PROJECT_DIRECTORY } from '../support/processes.js';
import { restoreDatabase } from '../support/restoreDatabase.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const STORED_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/storedData');

async function startServerOnStoredData(directory) {
  const storageDirectory = createTemporaryDirectory();
  await cp(path.join(directory, 'storage'), storageDirectory, { recursive: true });
  return startTestServer({
    settings: { STORAGE_DIRECTORY: storageDirectory },
    prepareDatabase: (databaseUrl) => restoreDatabase(path.basename(directory), databaseUrl),
  });
}

for (const version of await readdir(STORED_DATA_DIRECTORY)) {
  test(`the database and storage directory of ${version} open whole`, async (context) => {
    const directory = path.join(STORED_DATA_DIRECTORY, version);
    const server = await startServerOnStoredData(directory);
    context.after(server.stop);

    const { secureItems } = JSON.parse(await readFile(path.join(directory, 'device.json')));
    await server.api
      .post('/auth/refresh')
      .send(JSON.parse(secureItems['courseday.credentials']).tokens)
      .expect(200);

    const participant = await server.signIn({ email: 'stored@example.com' });
    const { fullName, marketingOptIn, avatarUrl } = (await participant.api.get('/me')).body;
    assert.deepEqual([fullName, marketingOptIn], ['Åse Stored', true]);
    await participant.api.get(avatarUrl).expect(200);
    assert.equal((await participant.api.get('/me/prefs')).body.pushReminders, true);

    const [completed, confirmed] = await listItems(participant, '/me/enrolments');
    const certificate = await participant.api
      .get(`/documents/${completed.certificateId}/file`)
      .responseType('blob');
    assert.deepEqual(
      [certificate.body.toString(), confirmed.run.sessions[0].room],
      ['stored certificate', '2.10'],
    );
    assert.deepEqual((await listItems(participant, '/evaluations', 'response'))[0].answers, { useful: 5 });
    assert.deepEqual((await listItems(participant, '/messages', 'readAt')).map(Boolean), [
      false,
      true,
      false,
    ]);
    assert.equal((await listItems(participant, '/wishlist', 'course'))[0].title, 'First Aid');
    assert.deepEqual(await listItems(participant, '/courses?query=cafe', 'title'), ['Café Hygiene']);
    assert.equal((await server.importRows({ participants: [{ id: 'erased' }] })).erasedRowCount, 1);
  });
}

test('the notices, merged id and pending e-mail that 1.1.0 stored stay usable', async (context) => {
  const server = await startServerOnStoredData(path.join(STORED_DATA_DIRECTORY, '1.1.0'));
  context.after(server.stop);
  const participant = await server.signIn({ email: 'blended@example.com' });
  await participant.api.patch('/me').send({ locale: 'en' }).expect(200);

  assert.deepEqual((await listItems(participant, '/messages', 'title')).slice(-9), [
    'Your certificate has been updated',
    'Your certificate expires soon',
    'Your certificate is ready',
    'Time changed',
    'Booking moved',
    'Booking restored',
    'Booking cancelled',
    'A course on your wishlist has a date',
    'Booking confirmed',
  ]);
  // The invitation lasts until its run ends. Whether the other pending e-mails have expired depends on today's date.
  const emails = await server.listEmails('blended@example.com');
  assert.match(emails.find(({ text }) => text.includes('/auth/reset')).text, /Crane Signals/);
  const adminApi = await server.createAdminApi();
  assert.equal((await adminApi.get('/admin/participants/blended-old')).body.id, 'blended');
});
