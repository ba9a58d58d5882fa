import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { connectClient } from '../../server/migrate.js';
import { startTestServer } from '../support/startTestServer.js';

const databaseDump = await readFile(new URL('../storedData/1.0.0/database.sql', import.meta.url), 'utf8');
const server = await startTestServer({
  async prepareDatabase(databaseUrl) {
    const client = await connectClient(databaseUrl);
    await client.query(
      databaseDump
        .replace(/'(007|R1)'/g, "'''$1'")
        .replaceAll("'form-2cf1c1d8'", "'''01'")
        .replaceAll("'useful'", "'''1'")
        .replace('"useful"', `"''1"`),
    );
    await client.query("INSERT INTO public.erased_participant VALUES (sha256('''099'))");
    await client.end();
  },
});
after(server.stop);

test('an id that 1.0.0 stored with an apostrophe still reaches its record, or stays erased', async () => {
  const report = await server.importFiles({
    'participants.csv': "id,email,fullName\n'007,stored@example.com,Åse Stored\n'099,gone@example.com,Gone\n",
    'runs.csv': "id,bookable\n'R1,yes\n",
  });
  const expectedCounts = { createdCount: 0, updatedCount: 0, unchangedCount: 1 };
  assert.deepEqual(
    [report.participants, report.runs, report.erasedRowCount],
    [expectedCounts, expectedCounts, 1],
  );
});

test('an answered question that 1.0.0 stored with apostrophes is still found by its row', async () => {
  const report = await server.importFiles({ 'questions.csv': "formId,id,required\n'01,'1,yes\n" });
  assert.deepEqual(report.questions, { createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  assert.match((await server.runAdmin('export', 'evaluations')).stdout, /How useful was it\?,5/);
});
