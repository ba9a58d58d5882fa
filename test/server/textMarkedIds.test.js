import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { restoreDatabase } from '../support/restoreDatabase.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer({
  prepareDatabase: (databaseUrl) =>
    restoreDatabase('1.0.0', databaseUrl, (dump) =>
      dump
        .replace(/'(007|R1)'/g, "'''$1'")
        .replaceAll("'form-2cf1c1d8'", "'''01'")
        .replaceAll("'useful'", "'''1'")
        .replace('"useful"', `"''1"`)
        .concat("INSERT INTO public.erased_participant VALUES (sha256('''099'))"),
    ),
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
