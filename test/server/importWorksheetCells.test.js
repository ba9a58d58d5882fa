import assert from 'node:assert/strict';
import { test } from 'node:test';
import { utils, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { getImportErrors } from '../support/assertions.js';
import { listCells, readSources } from '../support/sources.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function buildWorkbook(sheetName, rows, { mergedRanges = [], date1904 = false } = {}) {
  const worksheet = { ...utils.aoa_to_sheet(rows), '!merges': mergedRanges.map(utils.decode_range) };
  const workbook = { ...utils.book_new(worksheet, sheetName), Workbook: { WBProps: { date1904 } } };
  return write(workbook, { type: 'buffer', bookType: 'xlsx' });
}

function editEntry(workbook, entryPath, editXml) {
  const entries = unzipSync(workbook);
  return zipSync({ ...entries, [entryPath]: strToU8(editXml(strFromU8(entries[entryPath]))) });
}

const readCells = async (workbook, options) =>
  listCells(Object.values(await readSources({ 'plan.xlsx': workbook }, options))[0]);
const buildLinkCell = (text, target) => ({ t: 's', v: text, l: { Target: target } });
const buildNumberCell = (value, numberFormat) => ({ t: 'n', v: value, z: numberFormat });

test('a participantId that is merged over two rows makes both documents personal', async () => {
  const rows = [
    ['Handouts'],
    ['id', 'participantId', 'name', null],
    ['D1', 'P7', 'Marks'],
    ['D2', null, 'Feedback'],
    [],
    ['D3', null, 'Slides'],
  ];
  const mergedRanges = ['A1:D1', 'C2:D2', 'B3:B5', 'C3:D3'];
  assert.deepEqual(await readCells(buildWorkbook('documents', rows, { mergedRanges })), [
    { id: 'D1', participantId: 'P7', name: 'Marks' },
    { id: 'D2', participantId: 'P7', name: 'Feedback' },
    { id: 'D3', participantId: '', name: 'Slides' },
  ]);
});

test('a heading that is merged across the table does not fill the cells of a record', async () => {
  const workbook = buildWorkbook('venues', [['id', 'name', 'address'], ['North']], {
    mergedRanges: ['A2:C2'],
  });
  assert.deepEqual(await readCells(workbook), [{ id: 'North', name: '', address: '' }]);
});

test("an address gets its hyperlink's target as its first line, unless that is a map", async () => {
  const addresses = [
    buildLinkCell('Join here', 'https://meet.example.com/ø?id=1&pwd=2#start'),
    null,
    buildLinkCell('meet.example.com/a', 'https://meet.example.com/a'),
    buildLinkCell('1 Mill Lane', 'https://www.google.co.uk/maps/place/Mill'),
    buildLinkCell('2 Mill Lane', 'https://maps.app.goo.gl/abc'),
    buildLinkCell('3 Mill Lane', '#venues!A1'),
    { t: 's', v: 'Room link', f: 'HYPERLINK("https://meet.example.com/b","Room link")' },
  ];
  const rows = [['id', 'address'], ...addresses.map((address, index) => [index, address])];
  const cells = await readCells(buildWorkbook('venues', rows, { mergedRanges: ['B2:B3'] }));
  assert.deepEqual(
    cells.map(({ address }) => address),
    [
      'https://meet.example.com/ø?id=1&pwd=2#start\nJoin here',
      'https://meet.example.com/ø?id=1&pwd=2#start\nJoin here',
      'https://meet.example.com/a',
      '1 Mill Lane',
      '2 Mill Lane',
      '3 Mill Lane',
      'https://meet.example.com/b\nRoom link',
    ],
  );
});

test('an e-mail cell is its text, whatever its hyperlink still says', async () => {
  const rows = [
    ['id', 'email'],
    ['P', buildLinkCell('new@example.com', 'mailto:old@example.com')],
  ];
  assert.deepEqual(await readCells(buildWorkbook('participants', rows)), [
    { id: 'P', email: 'new@example.com' },
  ]);
});

test('error cells and formulas without a result are read as errors', async () => {
  const rows = [
    ['id', 'name'],
    ['A', { t: 'e', v: 0x07 }],
    ['B', { t: 'n', v: 0, f: 'VLOOKUP(A3,D:E,2)' }],
    ['C', 'replaced'],
    ['D', { t: 'n', v: 12, f: '3*4' }],
  ];
  const workbook = editEntry(
    editEntry(buildWorkbook('venues', rows), SHEET_PATH, (xml) =>
      xml.replace(/<c r="B4".*?<\/c>/, '<c r="B4" t="n"><f>B2</f></c>'),
    ),
    'xl/workbook.xml',
    (xml) => xml.replace('</workbook>', '<calcPr fullCalcOnLoad="1"/></workbook>'),
  );
  assert.deepEqual(
    (await readCells(workbook)).map(({ name }) => name),
    ['#DIV/0!', '#N/A', '#N/A', '12'],
  );
});

test('date cells follow the 1904 calendar, and join with time cells up to 24:00', async () => {
  const rows = [
    ['id', 'Day', 'From', 'To'],
    [
      'S',
      buildNumberCell(46_472, 'm/d/yy h:mm'),
      buildNumberCell(0.375, 'h:mm'),
      buildNumberCell(1, '[h]:mm'),
    ],
  ];
  const mapping = { sessions: { columns: { startsAt: ['Day', 'From'], endsAt: ['Day', 'To'] } } };
  assert.deepEqual(await readCells(buildWorkbook('sessions', rows, { date1904: true }), { mapping }), [
    { id: 'S', startsAt: '2031-03-27 09:00:00', endsAt: '2031-03-27 24:00:00' },
  ]);
});

const VENUE_WORKBOOK = buildWorkbook('venues', [
  ['id', 'name'],
  ['V', 'Mølla & Co'],
]);
const EQUIVALENT_EDITS = [
  ['a stray cell in the last column', (xml) => xml.replace('</row>', '<c r="XFD1"><v>1</v></c></row>')],
  ['a wrong dimension', (xml) => xml.replace(/<dimension [^>]*>/, '<dimension ref="A1"/>')],
  ['namespace prefixes', (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x=')],
  ['no cell references', (xml) => xml.replace(/ r="\w+"/g, '')],
  ['inline strings', (xml) => xml.replace(/t="str"><v>(.*?)<\/v>/g, 't="inlineStr"><is><t>$1</t></is>')],
];

for (const [difference, editXml] of EQUIVALENT_EDITS) {
  test(`a worksheet with ${difference} gives the same cells`, async () => {
    const cells = await readCells(editEntry(VENUE_WORKBOOK, SHEET_PATH, editXml));
    assert.deepEqual(cells, [{ id: 'V', name: 'Mølla & Co' }]);
  });
}

test('a damaged worksheet rejects the workbook instead of being left out', async () => {
  const workbook = editEntry(VENUE_WORKBOOK, SHEET_PATH, (xml) => xml.replace('t="str"', 't="s"'));
  const [error] = await getImportErrors(readCells(workbook));
  assert.match(error.message, /worksheet venues is damaged/);
});

test('a workbook that unpacks to more than the limit is rejected before it is parsed', async () => {
  const workbook = Buffer.from(VENUE_WORKBOOK);
  const UNPACKED_SIZE_OFFSET = 24;
  workbook.writeUInt32LE(2 ** 30, workbook.indexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
  const [error] = await getImportErrors(readCells(workbook));
  assert.match(error.message, /unpacks to more than \d+ MB/);
});

test("joinUrl is its hyperlink's target, and practical information keeps both text and target", async () => {
  const rows = [
    ['id', 'joinUrl', 'practicalInfo'],
    [
      'R',
      buildLinkCell('Join', 'https://meet.example.com/1'),
      buildLinkCell('Parking', 'https://example.com/p'),
    ],
  ];
  assert.deepEqual(await readCells(buildWorkbook('runs', rows)), [
    { id: 'R', joinUrl: 'https://meet.example.com/1', practicalInfo: 'Parking\nhttps://example.com/p' },
  ]);
});

test('a workbook with more cells than the limit is rejected before it is parsed', async () => {
  const workbook = editEntry(VENUE_WORKBOOK, SHEET_PATH, (xml) =>
    xml.replace('</row>', '<c />'.repeat(2_500_000)),
  );
  const [error] = await getImportErrors(readCells(workbook));
  assert.match(error.message, /has more than 2,500,000 cells/);
});

test("a workbook that is a document's file is not imported, also when its row spells it in another case", async () => {
  const sources = await readSources({
    'documents.csv': 'id,file\nD1,PLAN.xlsx\n',
    'Plan.xlsx': VENUE_WORKBOOK,
  });
  assert.deepEqual(Object.keys(sources), ['documents']);
});
