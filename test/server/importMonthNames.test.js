import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DateTime } from 'luxon';
import { parseInstant } from '../../server/import/cells/parseInstant.js';
import { CATALOGUES } from '../../utils/domain/createI18n.js';

const parseText = (text, locale) =>
  parseInstant(text, { timeZone: 'UTC', getDateOrder: () => undefined, locale })
    .toISOString()
    .slice(0, 16);

for (const [locale, text] of [
  ['de', 'Samstag, 1. März 2031 um 08.30 Uhr'],
  ['de', '01-MARZ-31 8:30'],
  ['de', '1 March 2031 08:30'],
  ['en', 'Sa, 01.03.2031 08:30 h'],
  ['es', 'sábado, 1 de marzo de 2031 a las 8:30'],
  ['es', 'Mar 1, 2031 8:30 am'],
  ['fr', 'sam. 1er mars 2031 à 8h30'],
  ['no', 'lørdag 1. mars 2031 kl. 08.30'],
  ['pl', '1 marca 2031 r., godz. 8:30'],
  ['pl', '1 marzec 2031 08:30'],
]) {
  test(`${text} is read under DEFAULT_LOCALE=${locale}`, () =>
    assert.equal(parseText(text, locale), '2031-03-01T08:30'));
}

for (const locale of [...Object.keys(CATALOGUES), 'de-AT']) {
  test(`every month is read as ${locale} writes it, in full and abbreviated`, () => {
    for (let month = 1; month <= 12; month += 1) {
      const date = DateTime.utc(2031, month, 13, { locale });
      for (const format of ['DD', 'DDD', 'DDDD', 'd LLL yyyy', 'd LLLL yyyy']) {
        assert.equal(parseText(date.toFormat(format), locale), `${date.toISODate()}T00:00`);
      }
    }
  });
}

for (const [locale, text, expectedMessage] of [
  ['en', '3 marca 2031', /"marca" is not a month in English or in DEFAULT_LOCALE/],
  ['fr', '3 jui 2031', /"jui" is not a month/],
  ['de', 'bis 3. März 2031', /is not a date/],
]) {
  test(`${text} is refused under DEFAULT_LOCALE=${locale}`, () =>
    assert.throws(() => parseText(text, locale), expectedMessage));
}
