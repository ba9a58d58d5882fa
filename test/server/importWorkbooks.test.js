import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { getImportErrors } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const run = await server.insertRun({ id: 'R' });
const buildDateCell = (text, format = 'dd/mm/yyyy hh:mm') => ({ value: new Date(`${text}Z`), format });

test("a workbook is read per worksheet, with date cells and the worksheet's row numbers", async () => {
  const buildWorkbook = (runId) =>
    writeExcelFile([
      { sheet: 'Notes', data: [['Not imported']] },
      {
        sheet: 'Sessions',
        data: [
          [null],
          ['Spring'],
          ['ID', 'Run ID', 'Starts at', 'Ends at', 'Room'],
          [null],
          [
            12,
            runId,
            buildDateCell('2031-07-01T09:10'),
            buildDateCell('2031-07-01T00:00', 'dd/mm/yyyy'),
            2.14,
          ],
        ],
      },
    ]).toBuffer();

  const [error] = await getImportErrors(server.importFiles({ 'plan.xlsx': await buildWorkbook('unknown') }));
  assert.deepEqual([error.file, error.row, error.column], ['plan.xlsx, worksheet Sessions', 5, 'Run ID']);
  await server.importFiles({ 'plan.xlsx': await buildWorkbook(run.id) });
  const row = await server.findRow('course_session', '12');
  assert.deepEqual(
    [row.starts_at.toISOString(), row.ends_at.toISOString(), row.room],
    ['2031-07-01T08:10:00.000Z', '2031-07-01T22:59:59.999Z', '2.14'],
  );
});

test('an error cell in a workbook is refused instead of being read as empty', async () => {
  const rows = [
    ['id', 'runId', 'participantId', 'kind', 'name', 'file'],
    ['D', run.id, 99, 'material', 'Personal', 'a.pdf'],
  ];
  const entries = unzipSync(await writeExcelFile(rows).toBuffer());
  const sheetName = 'xl/worksheets/sheet1.xml';
  entries[sheetName] = strToU8(
    strFromU8(entries[sheetName]).replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#N/A</v></c>'),
  );
  const [error] = await getImportErrors(
    server.importFiles({ 'documents.xlsx': zipSync(entries), 'a.pdf': 'a' }),
  );
  assert.deepEqual([error.column, error.value], ['participantId', '#N/A']);
});

test('a workbook keeps padded identifiers, an end at midnight, and separate date and time columns', async () => {
  const cells = [
    { value: 7, format: '000' },
    run.id,
    buildDateCell('2031-03-27T00:00', 'dd/mm/yyyy'),
    { value: 0.75, format: 'hh:mm' },
    buildDateCell('2031-03-28T00:00'),
  ];
  const workbook = await writeExcelFile([['id', 'runId', 'Date', 'From', 'endsAt'], cells]).toBuffer();
  await server.importFiles(
    { 'report2.xlsx': workbook },
    {
      mapping: {
        runs: { file: 'report1' },
        sessions: { file: 'report2.xlsx', columns: { startsAt: ['Date', 'From'] } },
      },
    },
  );
  const row = await server.findRow('course_session', '007');
  assert.deepEqual(
    [row.starts_at, row.ends_at],
    [new Date('2031-03-27T18:00Z'), new Date('2031-03-28T00:00Z')],
  );
});

test('a workbook that is course material is not read as import data', async () => {
  const report = await server.importFiles({
    'documents.csv': 'id,runId,participantId,kind,name,file\nX,R,,material,Exercises,Exercises.xlsx',
    'Exercises.xlsx': await writeExcelFile([{ sheet: 'Questions', data: [['What is 2 + 2?']] }]).toBuffer(),
  });
  assert.equal(report.documents.createdCount, 1);
});

test('a flat workbook feeds its record types from the worksheet that has their columns', async () => {
  const workbook = await writeExcelFile([
    {
      sheet: 'Lists',
      data: [
        ['Customer', 'Person'],
        ['9', 'Not imported'],
      ],
    },
    {
      sheet: 'Sheet1',
      data: [
        ['Customer', 'Person', 'Email', 'Event', 'Status'],
        ['W1', 'Wen Li', 'wen@example.com', run.id, 'Confirmed'],
      ],
    },
  ]).toBuffer();
  const mapping = {
    participants: { file: 'Bookings', columns: { id: 'Customer', fullName: 'Person' } },
    enrolments: { file: 'Bookings', columns: { participantId: 'Customer', runId: 'Event' } },
  };
  const report = await server.importFiles({ 'Bookings.xlsx': workbook }, { mapping });
  assert.deepEqual([report.records.participants.created, report.enrolments.createdCount], [['W1'], 1]);
});
