import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { listItems } from '../support/assertions.js';
import { acceptInvitation } from '../support/invitations.js';
import { PROJECT_DIRECTORY } from '../support/processes.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const EXAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/examples/flat');
const MAPPING_PATH = path.join(EXAMPLE_DIRECTORY, 'mapping.json');
const guide = readFileSync(path.join(PROJECT_DIRECTORY, 'docs/provider-integration.md'), 'utf8');

test('the flat example takes a participant from the export to their course, as the guide shows', async () => {
  const importExample = async () =>
    (await server.runAdmin('import', EXAMPLE_DIRECTORY, '--mapping', MAPPING_PATH)).stdout;
  const summaryLines = (await importExample()).split('\n');
  const documentedLines = guide.match(/```text\n(participants: [^`]*)```/)[1].split('\n');
  assert.deepEqual(
    documentedLines.filter((line) => !summaryLines.includes(line)),
    ['…'],
  );

  const enrolments = await listItems(
    await acceptInvitation(server, 'ines.duarte@example.com'),
    '/me/enrolments',
  );
  assert.deepEqual(
    enrolments.map(({ run }) => [run.course.title, run.startsAt, run.room, run.sessions.length]),
    [['Welding & Cutting', '2090-05-15T07:30:00.000Z', 'Workshop', 3]],
  );
  assert.equal((await importExample()).match(/: 0 created, 0 updated/g).length, 5);
});

test("the guide's mapping is the example's", () => {
  assert.deepEqual(JSON.parse(guide.match(/```json\n([^`]*)```/)[1]), JSON.parse(readFileSync(MAPPING_PATH)));
});

test('the small files that the guide describes add material and an evaluation to every run of a course', async () => {
  await server.runAdmin('import', EXAMPLE_DIRECTORY, '--mapping', MAPPING_PATH, '--no-notify');
  const report = await server.importFiles({
    'documents.csv': 'id,courseId,kind,name,file\nmanual,WELD,material,Manual,manual.pdf\n',
    'manual.pdf': '%PDF-1.4',
    'questions.csv': readFileSync(path.join(EXAMPLE_DIRECTORY, '../questions.csv')),
    'courses.csv': 'id,evaluationFormId\nWELD,standard\n',
  });
  assert.deepEqual(
    [report.documents.createdCount, report.unreachedDocumentCount, report.records.courseEvaluation],
    [1, 0, ['WELD-12']],
  );
});
