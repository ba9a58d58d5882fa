import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { parseInstant } from '../../server/import/cells/parseInstant.js';
import { readMapping } from '../../server/import/readMapping.js';
import { createJsonSources } from '../../server/import/sources/jsonSources.js';
import { getImportErrors } from '../support/assertions.js';
import { listCells, readSources } from '../support/sources.js';
import { createTemporaryDirectory } from '../support/temporaryFiles.js';

const BOOKING_MAPPING = {
  participants: { file: 'Bookings', columns: { id: 'Customer', fullName: 'Name' } },
  runs: { file: 'Bookings', columns: { id: 'Event' }, constants: { instructor: 'Kim', bookable: false } },
  enrolments: {
    file: 'Bookings',
    columns: { participantId: 'Customer', runId: 'Event' },
    skipRows: { Status: ['Waiting list', ''] },
  },
};
const BOOKINGS_CSV = `Customer,Name,Event,Instructor,Status,Price
1,Ada,E1,Lee,confirmed,10
1,Ada,E2,Lee,WAITING-LIST,20
2,Ben,E1,Max,cancelled,10
,,E3,Lee,,30
`;

test('one table feeds several record types, each with its own constants and skipped rows', async () => {
  const sources = await readSources(
    { 'bookings-2031-03-27.csv': BOOKINGS_CSV },
    { mapping: BOOKING_MAPPING },
  );
  assert.deepEqual(listCells(sources.participants), [
    { id: '1', fullName: 'Ada' },
    { id: '2', fullName: 'Ben' },
  ]);
  assert.deepEqual(
    listCells(sources.runs),
    ['E1', 'E2', 'E3'].map((id) => ({ id, instructor: 'Kim', bookable: 'false' })),
  );
  assert.deepEqual(listCells(sources.enrolments), [
    { participantId: '1', runId: 'E1', status: 'confirmed' },
    { participantId: '2', runId: 'E1', status: 'cancelled' },
  ]);
  assert.equal(sources.enrolments.getRowNumber(1), 4);
  assert.deepEqual(
    Object.values(sources).flatMap((source) => source.ignoredColumns),
    ['Instructor', 'Price'],
  );
});

test('a missing skipRows header rejects the file instead of importing the rows to skip', async () => {
  const files = { 'Bookings.csv': BOOKINGS_CSV.replace('Status', 'State') };
  const errors = await getImportErrors(readSources(files, { mapping: BOOKING_MAPPING }));
  assert.match(errors[0].message, /no column named Status/);
  assert.equal(errors.length, 1);
});

test('Cancelled in a table of bookings cancels the run only when it is mapped to it', async () => {
  const enrolments = { file: 'Bookings', columns: { participantId: 'Customer', runId: 'Event' } };
  async function readRuns(columns) {
    const mapping = { runs: { file: 'Bookings', columns }, enrolments };
    return listCells(
      (await readSources({ 'Bookings.csv': 'Customer,Event,Cancelled\n1,E1,yes\n' }, { mapping })).runs,
    );
  }
  assert.deepEqual(await readRuns({ id: 'Event' }), [{ id: 'E1' }]);
  assert.deepEqual(await readRuns({ id: 'Event', cancelled: 'Cancelled' }), [{ id: 'E1', cancelled: 'yes' }]);
});

for (const file of ['Bookings', undefined]) {
  test(`a record type with only constants has one row when its file is ${file}`, async () => {
    const constants = { id: 'HQ', name: 'Head office', address: '1 Mill Lane' };
    const mapping = { ...BOOKING_MAPPING, venues: { file, constants } };
    const sources = await readSources({ 'Bookings.csv': BOOKINGS_CSV }, { mapping });
    assert.deepEqual(listCells(sources.venues), [constants]);
  });
}

test('a file that a mapping gives to another record type is not also read under its own name', async () => {
  const sources = await readSources(
    { 'Sessions.csv': 'id\nR1\n' },
    { mapping: { runs: { file: 'Sessions' } } },
  );
  assert.deepEqual(Object.keys(sources), ['runs']);
});

const INVALID_MAPPINGS = [
  [{ runs: { constants: { colour: 'red' } } }, /colour/],
  [{ runs: { constants: { bookable: 'perhaps' } } }, /must be yes or no[^]*runs\.constants\.bookable/],
  [{ runs: { constants: { id: 'R' }, columns: { id: 'Event' } } }, /must not also be in "columns"/],
  [{ runs: { skipRows: { Status: 'Draft' } } }, /expected array/],
];

for (const [mapping, expectedMessage] of INVALID_MAPPINGS) {
  test(`the mapping ${JSON.stringify(mapping)} is rejected with its cause`, async () => {
    const directory = createTemporaryDirectory({ 'mapping.json': JSON.stringify(mapping) });
    await assert.rejects(readMapping(path.join(directory, 'mapping.json')), expectedMessage);
  });
}

test('the apostrophe that marks an identifier as text is removed, in files and in JSON', async () => {
  const { enrolments } = await readSources({ 'enrolments.csv': "participantId,runId\n'007,'t Hoen\n" });
  assert.deepEqual(listCells(enrolments), [{ participantId: '007', runId: "'t Hoen" }]);
  assert.equal(createJsonSources({ participants: [{ id: "'007" }] })[0].getCells(0).id, '007');
});

test('deleted is a row error for a record type that lacks it, in files and in JSON', async () => {
  const { courses } = await readSources({ 'courses.csv': 'id,Deleted\nA,no\nB,yes\n' });
  const [jsonCourses] = createJsonSources({
    courses: [
      { id: 'A', deleted: false },
      { id: 'B', deleted: true },
    ],
  });
  for (const source of [courses, jsonCourses]) {
    assert.equal(source.findRowError(0), undefined);
    assert.match(source.findRowError(1).message, /cannot delete courses/);
  }
});

async function readInterval(...lines) {
  const { sessions } = await readSources(
    { 'sessions.csv': ['id,Day,From,To', ...lines.map((line) => `S,${line}`), ''].join('\n') },
    { mapping: { sessions: { columns: { startsAt: ['Day', 'From'], endsAt: ['Day', 'To'] } } } },
  );
  const { getCells, getDateOrder, findRowError } = sessions;
  const parseColumn = (name) =>
    parseInstant(getCells(0)[name], { timeZone: 'UTC', isEndOfDay: name === 'endsAt', getDateOrder })
      .toISOString()
      .slice(0, 16);
  return findRowError(0) ?? ['startsAt', 'endsAt'].map(parseColumn);
}

test('an empty time column is an error unless the start and the end both lack one', async () => {
  const message = 'has no time. Fill it in, or leave out both times for whole days';
  assert.deepEqual(await readInterval('2031-03-27,,16:00'), { column: 'startsAt', message });
  assert.deepEqual(await readInterval('2031-03-27,09:00,'), { column: 'endsAt', message });
  assert.deepEqual(await readInterval('2031-03-27,,'), ['2031-03-27T00:00', '2031-03-27T23:59']);
});

test('an end time before the start time is on the next day when that makes at most 12 hours', async () => {
  assert.deepEqual(await readInterval('31.12.2031,21:00,01:00'), ['2031-12-31T21:00', '2032-01-01T01:00']);
  assert.deepEqual(await readInterval('27 March 2031,12 PM,12 AM'), ['2031-03-27T12:00', '2031-03-28T00:00']);
  assert.deepEqual(await readInterval('2031-03-27,17:00,05:01'), ['2031-03-27T17:00', '2031-03-27T05:01']);
});

test('only dates with the same separator settle the order of day and month', async () => {
  assert.equal((await readInterval('03.04.2031,,', '03/25/2031,,'))[0], '2031-04-03T00:00');
  await assert.rejects(readInterval('03/04/2031,,', '25.03.2031,,'), /--date-order/);
});

test("a document's file is found in another case or Unicode form when only one matches", async () => {
  const { documents } = await readSources({
    'documents.csv': 'id,file\n',
    ['Diplômes/Zoë.pdf'.normalize('NFD')]: 'a',
    'Plan.PDF': 'bb',
    'Notes é.txt': 'ccc',
    'Notes\u00A0é.txt': 'dddd',
  });
  const getSize = async (fileCell) => (await documents.openFile(fileCell)).sizeBytes;
  assert.equal(await getSize('diplômes\\Zoë.pdf'), 1);
  assert.equal(await getSize('plan.pdf'), 2);
  assert.equal(await getSize('Notes é.txt'), 3);
  await assert.rejects(getSize('notes é.txt'), /could be any of/);
  await assert.rejects(getSize('absent.pdf'), { code: 'ENOENT' });
  await assert.rejects(getSize('..'), /must be in the directory/);
});

test('skipRows leaves out a short total row by its text, but not a short row by its missing cell', async () => {
  const mapping = { enrolments: { skipRows: { participantId: ['Total'], status: [''] } } };
  const csv = 'participantId,runId,status\n1,R,confirmed\n2,R\nTotal\n';
  const { enrolments } = await readSources({ 'enrolments.csv': csv }, { mapping });
  assert.equal(enrolments.rowCount, 2);
  assert.match(enrolments.findRowError(1).message, /has 2 cells/);
});

test('a mapping tells apart two headers that differ only in punctuation', async () => {
  const mapping = { courses: { columns: { id: 'course #', title: 'Course' } } };
  const { courses } = await readSources({ 'courses.csv': 'Course,Course #\nSaws,4\n' }, { mapping });
  assert.deepEqual(listCells(courses), [{ id: '4', title: 'Saws' }]);
});

test("a time column may have a database's placeholder date, or four digits", async () => {
  const mapping = { runs: { columns: { startsAt: ['Day', 'From'] } } };
  const lines = [
    'id,Day,From',
    '1,2031-03-04,1899-12-30 09:00',
    '2,2031-03-04 00:00:00,1/1/1900 09:00',
    '3,2031-03-04,0900',
    '4,4 March,2031',
  ];
  const { runs } = await readSources({ 'runs.csv': lines.join('\n') }, { mapping });
  assert.deepEqual(
    listCells(runs).map(({ startsAt }) => startsAt),
    [...Array(3).fill('2031-03-04 09:00'), '4 March 2031'],
  );
});

test('skipRows with an empty value leaves out a footer line, but not a short row', async () => {
  const csv = `${BOOKINGS_CSV}3,Cy,E1\nPrinted on Monday\n`;
  const { enrolments } = await readSources({ 'Bookings.csv': csv }, { mapping: BOOKING_MAPPING });
  assert.deepEqual(
    listCells(enrolments).map(({ participantId }) => participantId),
    ['1', '2', '3'],
  );
});
