import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createI18n } from '../../utils/domain/createI18n.js';

const OPTIONS = { omittedYear: 2027 };
const buildWallClock = (text) => new Date(`2027-${text}Z`);
// Some ICU versions put U+202F before "AM".
const normaliseSpaces = (text) => text.replace(/\s/g, ' ');

for (const [locale, ...expectedTexts] of [
  ['en', 'Tuesday 9 March 2027', '9–11 March', '9 March – 2 April', '09:00', '00:05'],
  ['en-UA', 'Tuesday 9 March 2027', '9–11 March', '9 March – 2 April', '09:00', '00:05'],
  ['en-GB-u-hc-h12', 'Tuesday 9 March 2027', '9–11 March', '9 March – 2 April', '9:00 am', '12:05 am'],
  ['en-US', 'Tuesday, March 9, 2027', 'March 9–11', 'March 9 – April 2', '9:00 AM', '12:05 AM'],
  ['en-US-u-hc-h23', 'Tuesday, March 9, 2027', 'March 9–11', 'March 9 – April 2', '09:00', '00:05'],
  ['de-AT', 'Dienstag, 9. März 2027', '9.–11. März', '9. März – 2. April', '09:00', '00:05'],
  ['es', 'martes, 9 de marzo de 2027', '9–11 de marzo', '9 de marzo – 2 de abril', '09:00', '00:05'],
  ['fr', 'mardi 9 mars 2027', '9–11 mars', '9 mars – 2 avril', '09:00', '00:05'],
  ['nn-NO', 'tirsdag 9. mars 2027', '9.–11. mars', '9. mars – 2. april', '09:00', '00:05'],
  ['pl', 'wtorek, 9 marca 2027', '9–11 marca', '9 marca – 2 kwietnia', '09:00', '00:05'],
]) {
  test(`${locale} writes ${expectedTexts.join('; ')}`, () => {
    const { formatClock, formatDate, formatDateRange } = createI18n(locale);
    const start = buildWallClock('03-09T09:00');
    const texts = [
      formatDate(start, { hasWeekday: true }),
      formatDateRange(start, buildWallClock('03-11T16:00'), OPTIONS),
      formatDateRange(start, buildWallClock('04-02T16:00'), OPTIONS),
      formatClock(start),
      formatClock(buildWallClock('03-09T00:05')),
    ];
    assert.deepEqual(texts.map(normaliseSpaces), expectedTexts);
  });
}

test('numbers and alphabetical order follow the language', () => {
  const sortCities = (locale) => ['Zürich', 'Ålesund', 'Bergen'].sort(createI18n(locale).compareTexts);
  assert.deepEqual(sortCities('de'), ['Ålesund', 'Bergen', 'Zürich']);
  assert.deepEqual(sortCities('no'), ['Bergen', 'Zürich', 'Ålesund']);
  assert.equal(createI18n('de').formatNumber(2000.5), '2.000,5');
});

test("a zone is named by its city, in the reader's language where the catalogue has it", () => {
  const { appendZoneName } = createI18n('de');
  assert.equal(appendZoneName('09:00', 'Europe/Vienna'), '09:00 (Ortszeit Wien)');
  assert.equal(appendZoneName('09:00', 'America/Argentina/Buenos_Aires'), '09:00 (Ortszeit Buenos Aires)');
});
