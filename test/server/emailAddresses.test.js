import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { connectClient } from '../../server/migrate.js';
import { startTestServer } from '../support/startTestServer.js';

const SPELLINGS = [
  "o'neill@blåbær.example",
  'O’Neill@xn--blbr-roah.example',
  "o'neill@blåbær.example".normalize('NFD'),
];

async function assertOneAccount(server) {
  for (const email of SPELLINGS) {
    const { api } = await server.signIn({ email });
    assert.equal((await api.get('/me')).body.email, "o'neill@blåbær.example");
  }
}

test('each spelling of an apostrophe or an international domain signs in to the same account', async (context) => {
  const server = await startTestServer();
  context.after(server.stop);
  await server.insertParticipant({ email: SPELLINGS[1] });
  await assertOneAccount(server);
});

test('an address that 1.0.0 stored in another spelling still signs in', async (context) => {
  const databaseDump = await readFile(new URL('../storedData/1.0.0/database.sql', import.meta.url), 'utf8');
  const server = await startTestServer({
    async prepareDatabase(databaseUrl) {
      const client = await connectClient(databaseUrl);
      await client.query(databaseDump.replaceAll('stored@example.com', SPELLINGS[1].toLowerCase()));
      await client.end();
    },
  });
  context.after(server.stop);
  await assertOneAccount(server);
});
