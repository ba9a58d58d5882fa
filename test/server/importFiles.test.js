import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { getImportErrors } from '../support/assertions.js';
import { listCells, readSources } from '../support/sources.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const server = await startTestServer();
after(server.stop);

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
  ['no key column', { 'courses.csv': 'title,category,city\nA,B,C' }, /no column named id/],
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
  [
    'an endless row',
    { 'courses.csv': `${COURSE_HEADER}\n${','.repeat(3_000_000)}` },
    /more than 2,000,000 characters/,
  ],
  ['no content', { 'courses.csv': '' }, /no header row/],
  ['an unknown name', { 'export.csv': COURSE_HEADER }, /--type/],
  ['text under an xlsx name', { 'courses.xlsx': COURSE_HEADER }, /not a readable xlsx/],
];

for (const [defect, files, expectedMessage] of MALFORMED_FILES) {
  test(`a file with ${defect} is refused with that cause`, async () =>
    assert.match((await listMessages(files))[0], expectedMessage));
}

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

test('an unclosed quote is reported at its row, counting the title rows', async () => {
  const csv = `"Spring\nterm, Århus"\r\n\r\n${COURSE_HEADER}\r\nA,B,C,D,\r\nE,"F,G,H,\r\n`;
  assert.equal((await getImportErrors(server.importFiles({ 'courses.csv': csv })))[0].row, 5);
});

test('characters and line ends survive the chunk boundaries of a large file', async () => {
  const expectedCells = Array.from({ length: 30_000 }, (_, index) => ({
    id: String(index),
    name: '😀é\n€"',
  }));
  const csv = stringify(expectedCells, { header: true, record_delimiter: 'windows', quoted: true });
  assert.deepEqual(listCells((await readSources({ 'venues.csv': csv })).venues), expectedCells);
});

test('a session from 21:00 to 01:00 is stored overnight, and a reversed one is refused in local time', async () => {
  const run = await server.insertRun();
  const importTimes = (times) =>
    server.importFiles(
      { 'sessions.csv': `id,runId,Day,From,To\nNight,${run.id},2090-07-01,${times}\n` },
      { mapping: { sessions: { columns: { startsAt: ['Day', 'From'], endsAt: ['Day', 'To'] } } } },
    );
  await importTimes('21:00,01:00');
  assert.deepEqual((await server.findRow('course_session', 'Night')).ends_at, new Date('2090-07-02T00:00Z'));
  const [error] = await getImportErrors(importTimes('16:00,09:00'));
  assert.match(error.message, /2090-07-01 09:00.*2090-07-01 16:00/);
});

test('the semicolon of an unquoted entity separates cells only where the row has no surplus', async () => {
  const csv =
    'id;name;address\nA;Tea &amp; Caf&eacute;;Dun&#39;s Lane\nB;Open am&pm;Mill Lane\nC;R&D;Mill;Lane\n';
  const { venues } = await readSources({ 'venues.csv': csv });
  assert.deepEqual(listCells(venues).slice(0, 2), [
    { id: 'A', name: 'Tea &amp; Caf&eacute;', address: 'Dun&#39;s Lane' },
    { id: 'B', name: 'Open am&pm', address: 'Mill Lane' },
  ]);
  assert.match(venues.findRowError(2).message, /has 4 cells/);
});
