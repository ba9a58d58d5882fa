import assert from 'node:assert/strict';
import { test } from 'node:test';
import { restoreDatabase } from '../support/restoreDatabase.js';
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
  const server = await startTestServer({
    prepareDatabase: (databaseUrl) =>
      restoreDatabase('1.0.0', databaseUrl, (dump) =>
        dump.replaceAll('stored@example.com', SPELLINGS[1].toLowerCase()),
      ),
  });
  context.after(server.stop);
  await assertOneAccount(server);
});
