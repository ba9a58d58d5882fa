import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { getImportErrors } from '../support/assertions.js';
import { readSources } from '../support/sources.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const PROPERTY_SEED = 20270109;

const buildTypeMapping = (columns, otherKeys) => ({ file: 'Bookings', columns, ...otherKeys });
const MAPPING = {
  participants: buildTypeMapping({ id: 'Customer', fullName: 'Person' }),
  venues: buildTypeMapping({ id: 'Site', name: 'Site' }),
  courses: buildTypeMapping({ id: 'Product' }, { constants: { category: 'Trades', city: 'York' } }),
  runs: buildTypeMapping({ id: 'Event', courseId: 'Product', venueId: 'Site', startsAt: ['Day', 'From'] }),
  enrolments: buildTypeMapping({ participantId: 'Customer', runId: 'Event' }),
};
const NIGHTLY_OPTIONS = { mapping: MAPPING, snapshot: true, skipInvalid: true, notify: false };
const HEADERS = [
  'Customer',
  'Person',
  'Email',
  'Site',
  'Address',
  'Product',
  'Title',
  'Event',
  'Day',
  'From',
  'Ends at',
  'Room',
  'Status',
];

// One id is the start of the other, so that a cut can turn it into an id that exists.
const numberArbitrary = fc.constantFrom(1, 12);
const exportArbitrary = fc.record({
  bookings: fc.uniqueArray(
    fc.record({
      person: numberArbitrary,
      event: numberArbitrary,
      status: fc.constantFrom('confirmed', 'attending'),
    }),
    { minLength: 2, maxLength: 3, selector: ({ person, event }) => `${person} ${event}` },
  ),
  text: fc.constantFrom('Mill Hall', 'Åsa, "Nord"', 'Tea &amp; Cake'),
  headers: fc.shuffledSubarray(HEADERS, { minLength: HEADERS.length }),
  delimiter: fc.constantFrom(',', ';', '\t'),
  lineEnd: fc.constantFrom('\n', '\r\n'),
});

function buildLines({ bookings, text, headers, delimiter, lineEnd }, lastHeader, prefix) {
  const columns = [...headers.filter((header) => header !== lastHeader), lastHeader];
  const rows = bookings.map(({ person, event, status }) => ({
    Customer: `${prefix}-${person}`,
    Person: `${text} Lee`,
    Email: `${prefix}-${person}@example.com`,
    ...Object.fromEntries(['Site', 'Product', 'Event'].map((header) => [header, `${prefix}-${event}`])),
    Address: `${event} ${text}`,
    Title: text,
    Day: '27.03.2090',
    From: '1:30 PM',
    'Ends at': '2090-03-29T16:45',
    Room: `${event}.25`,
    Status: status,
  }));
  return [columns, ...rows.map((row) => columns.map((header) => row[header]))].map((cells) =>
    Buffer.from(stringify([cells], { delimiter, record_delimiter: lineEnd })),
  );
}

let exportCount = 0;

for (const [index, lastHeader] of HEADERS.entries()) {
  test(`a nightly file whose last column is ${lastHeader} is rejected when cut at any byte of a row`, async () => {
    const property = fc.asyncProperty(exportArbitrary, async (description) => {
      const lines = buildLines(description, lastHeader, (exportCount += 1));
      const file = Buffer.concat(lines);
      const importStart = (byteCount, options) =>
        server.importFiles(
          { 'Bookings.csv': file.subarray(0, byteCount) },
          { ...NIGHTLY_OPTIONS, ...options },
        );
      assert.deepEqual((await importStart(file.length)).errors, []);

      let lineOffset = lines[0].length;
      for (const line of lines.slice(1)) {
        const rowEndOffset = lineOffset + line.length - description.lineEnd.length;
        for (let byteCount = lineOffset + 1; byteCount < rowEndOffset; byteCount += 1) {
          await assert.rejects(
            importStart(byteCount),
            /Nothing was imported/,
            `${file.subarray(0, byteCount)}`,
          );
        }
        // A whole row needs no line end.
        assert.deepEqual((await importStart(rowEndOffset, { dryRun: true })).errors, []);
        lineOffset += line.length;
      }
    });
    await fc.assert(property, { seed: PROPERTY_SEED + index, numRuns: 1, endOnFailure: true });
  });
}

const DOCUMENT_LINES =
  'id,runId,kind,name,file,participantId\nD1,R,material,Marks,a.pdf,P1\nD2,R,material,Marks,b.pdf';
const SKIP_MAPPING = { enrolments: { skipRows: { Type: ['Waiting list'] } } };

const CUT_FILES = [
  ['before the separator of a participantId', 'documents.csv', DOCUMENT_LINES],
  ['after the separator of a participantId', 'documents.csv', `${DOCUMENT_LINES},`],
  ['before an ignored column', 'venues.csv', 'id,name,Note\nV1,Mill,\nV2,Doc'],
  ['before a trailing separator', 'venues.csv', 'id,name\nV1,Mill,\nV2,Doc'],
  ['inside a value that skipRows lists', 'enrolments.csv', 'participantId,runId,Type\n1,R,Seat\n2,R,Wait'],
];

for (const [position, fileName, csv] of CUT_FILES) {
  test(`a file that ends ${position} is rejected as cut, unless a line end follows`, async () => {
    const [error] = await getImportErrors(readSources({ [fileName]: csv }, { mapping: SKIP_MAPPING }));
    assert.deepEqual([error.row, /may be cut short/.test(error.message)], [3, true]);
    await assert.doesNotReject(readSources({ [fileName]: `${csv}\n` }, { mapping: SKIP_MAPPING }));
  });
}
