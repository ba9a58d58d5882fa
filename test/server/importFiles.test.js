import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { DateTime } from 'luxon';
import writeExcelFile from 'write-excel-file/node';
import { getImportErrors } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

const run = await server.insertRun({ id: 'R' });
const buildDateCell = (text, format = 'dd/mm/yyyy hh:mm') => ({ value: new Date(`${text}Z`), format });
const PROPERTY_SEED = 20270108;
const COURSE_HEADER = 'id,title,category,city,nextStart';
const listMessages = async (files) =>
  (await getImportErrors(server.importFiles(files))).map((error) => error.message);

test('a file saved by a spreadsheet gives the same records as a clean one', async () => {
  await server.importFiles({
    'venues.csv': 'id,name,address,lat,lng\n007,"The ""Mill""","1 Weir; York\nUK",53.959,-1.08\n',
  });
  const report = await server.importFiles({
    'Venues (2).CSV':
      '\uFEFFVenue export;;;;;\r\n;;;;;\r\nID;Name ;ADDRESS;Lat;Lng;Internal note\r\n="007";"The ""Mill""";"1 Weir; York\r\nUK";53,959;-1,08;x\r\n;;;;;\r\n',
    '~$Venues.xlsx': 'lock file',
  });
  assert.deepEqual(report.venues, { createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  assert.deepEqual(report.ignoredColumns, [{ file: 'Venues (2).CSV', columns: ['Internal note'] }]);
});

test('Windows-1252 is refused, naming --encoding, with which it is read exactly', async () => {
  const files = { 'courses.csv': Buffer.from(`${COURSE_HEADER}\nW,Caf\xe9 \x80 \x92,Food,Oslo,`, 'latin1') };
  assert.match((await listMessages(files))[0], /is not UTF-8 text.*--encoding/);
  await server.runAdmin('import', createTemporaryDirectory(files), '--encoding', 'cp1252');
  assert.equal((await server.findRow('course', 'W')).title, 'Café € ’');
});

test('03/04/2031 is refused unless another date in the file or --date-order settles it', async () => {
  const csv = `${COURSE_HEADER}\nD,T,C,C,03/04/2031`;
  const getStoredDate = async () => (await server.findRow('course', 'D')).announced_start.toISOString();
  assert.match((await listMessages({ 'courses.csv': csv }))[0], /--date-order/);
  await server.importFiles({ 'courses.csv': `${csv}\nE,T,C,C,03/25/2031` });
  assert.equal(await getStoredDate(), '2031-03-04T00:00:00.000Z');
  await server.importFiles({ 'courses.csv': csv }, { dateOrder: 'dmy' });
  assert.equal(await getStoredDate(), '2031-04-02T23:00:00.000Z');
});

const MALFORMED_FILES = [
  ['a missing column', { 'courses.csv': 'id,title,city\nA,B,C' }, /no column named category/],
  ['a repeated column', { 'courses.csv': `${COURSE_HEADER},Title` }, /two columns for title/],
  ['an unclosed quote', { 'courses.csv': `${COURSE_HEADER}\nA,"B,C,D\nE,F,G,H` }, /double quote/],
  ['an unquoted separator', { 'venues.csv': 'id,name,address\nV,Mill,1 Weir Lane, York' }, /has 4 cells/],
  [
    'an unquoted separator before an empty cell',
    { 'venues.csv': 'id,name,address,note\nV,Mill,1 Weir Lane, York,' },
    /has 5 cells/,
  ],
  [
    'a row that ends before participantId',
    { 'documents.csv': 'id,runId,kind,name,file,participantId\nD,R,material,N,a.pdf', 'a.pdf': 'a' },
    /has 5 cells/,
  ],
  ['no content', { 'courses.csv': '' }, /no header row/],
  ['an unknown name', { 'export.csv': COURSE_HEADER }, /--type/],
  ['text under an xlsx name', { 'courses.xlsx': COURSE_HEADER }, /not a readable xlsx/],
];

for (const [defect, files, expectedMessage] of MALFORMED_FILES) {
  test(`a file with ${defect} is refused with that cause`, async () =>
    assert.match((await listMessages(files))[0], expectedMessage));
}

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

test('random records in random dialects are read back unchanged', async () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(...'aZ0 ,;\t\n"\'=é€😀'), maxLength: 10 })
    .map((text) => text.trim())
    .filter((text) => text && !text.startsWith('="'));
  const courseArbitrary = fc.record({
    title: textArbitrary,
    description: fc.option(textArbitrary),
    bookable: fc.boolean(),
    nextStart: fc.record({
      month: fc.integer({ min: 1, max: 12 }),
      day: fc.integer({ min: 13, max: 28 }),
      hour: fc.integer({ min: 3, max: 23 }),
    }),
  });
  const dialectArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    quoted: fc.boolean(),
    prefix: fc.constantFrom('', '\uFEFF'),
    hasSeparatorLine: fc.boolean(),
    titleRows: fc.constantFrom([], [['Courses; all, "final"'], ['']]),
    dateFormat: fc.constantFrom("yyyy-MM-dd'T'HH:mm", 'dd.MM.yyyy HH:mm', 'M/d/yy h:mm a', 'd MMM yyyy H:mm'),
    flags: fc.constantFrom(['no', 'Yes'], ['0', '1'], ['FALSE', 'TRUE']),
    dateHeader: fc.constantFrom('nextStart', 'Next start', 'NEXT_START', 'next-start'),
  });

  const property = fc.asyncProperty(
    fc.array(courseArbitrary, { minLength: 1, maxLength: 4 }),
    dialectArbitrary,
    async (courses, dialect) => {
      const getStart = (course) =>
        DateTime.fromObject({ year: 2031, ...course.nextStart }, { zone: 'Europe/London', locale: 'en-US' });
      const rows = courses.map((course, index) => [
        course.title,
        `0${index}`,
        course.description,
        'C',
        'C',
        dialect.flags[Number(course.bookable)],
        getStart(course).toFormat(dialect.dateFormat),
      ]);
      const header = ['Title', 'ID', 'description', 'category', 'city', 'bookable', dialect.dateHeader];
      const { delimiter, lineEnd, quoted } = dialect;
      const csv = stringify([...dialect.titleRows, header, ...rows], {
        delimiter,
        quoted,
        record_delimiter: lineEnd,
        quoted_match: /\n/,
      });
      await server.importFiles({
        'courses.csv': dialect.prefix + (dialect.hasSeparatorLine ? `sep=${delimiter}${lineEnd}` : '') + csv,
      });

      for (const [index, course] of courses.entries()) {
        const row = await server.findRow('course', `0${index}`);
        assert.deepEqual(
          [row.title, row.description, row.bookable, row.announced_start],
          [course.title, course.description, course.bookable, getStart(course).toJSDate()],
        );
      }
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
});

test('random bytes give an error message, never a crash', async () => {
  const bytesArbitrary = fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    fc.string({ unit: fc.constantFrom(...'a," ;\r\n'), maxLength: 60 }),
  );
  const prefixArbitrary = fc.constantFrom('', 'PK\x03\x04', 'sep=', 'id,email,fullName\nx');
  const property = fc.asyncProperty(
    fc.constantFrom('csv', 'xlsx'),
    prefixArbitrary,
    bytesArbitrary,
    async (extension, prefix, bytes) => {
      const content = Buffer.concat([Buffer.from(prefix), Buffer.from(bytes)]);
      assert.notDeepEqual(await listMessages({ [`participants.${extension}`]: content }), []);
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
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

test('--encoding is refused for a file that is UTF-8, instead of garbling it', async () => {
  const [error] = await getImportErrors(
    server.importFiles({ 'venues.csv': 'id,name,address\nV,Åse,Oslo' }, { encoding: 'windows-1252' }),
  );
  assert.match(error.message, /is UTF-8, not windows-1252/);
});

test('mapped values keep their sign', async () => {
  await server.importFiles(
    { 'courses.csv': 'id,title,category,city,bookable\nSigned,T,C,C,1' },
    { mapping: { courses: { values: { bookable: { 1: true, '-1': false } } } } },
  );
  assert.equal((await server.findRow('course', 'Signed')).bookable, true);
});
