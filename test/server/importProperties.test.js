import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { getImportErrors } from '../support/assertions.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(server.stop);

const PROPERTY_SEED = 20270108;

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
      assert.notDeepEqual(
        await getImportErrors(server.importFiles({ [`participants.${extension}`]: content })),
        [],
      );
    },
  );
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
});
