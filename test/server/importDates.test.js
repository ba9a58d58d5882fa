import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInstant } from '../../server/import/cells/parseInstant.js';

const parseOsloTime = (text, options) =>
  parseInstant(text, { timeZone: 'Europe/Oslo', getDateOrder: () => undefined, ...options }).toISOString();

const SPELLINGS = [
  '2031-03-27T13:00',
  '2031-03-27 13:00:00.000',
  '2031/3/27 13.00',
  '27.03.2031 13:00',
  '27/3/31 1 pm',
  '3/27/2031 1:00 PM',
  '27-Mar-31 13:00',
  'Thu, 27th March 2031 at 13:00',
  'March 27, 2031, 1:00\u202Fp.m.',
  '2031-03-27T12:00Z',
  '2031-03-27 12:00:00 UTC',
  '2031-03-27T07:00-05:00',
  '2031-03-27 17:30:00+0530',
];

for (const text of SPELLINGS) {
  test(`${text} is read as 12:00 UTC`, () => assert.equal(parseOsloTime(text), '2031-03-27T12:00:00.000Z'));
}

const REFUSALS = [
  ['03/04/2031', /--date-order/],
  ['2031-02-30', /no day 30/],
  ['27 Smarch 2031', /not a date/],
  ['2031-03-27 25:00', /invalid time/],
  ['2031-03-27 09:00-12:00', /range of times/],
  ['2031-03-30 02:30', /does not exist in Europe\/Oslo/],
  ['2031-10-26 02:30', /occurs twice/],
  ['27.03.2031 9am-11', /range of times/],
  ['47934', /not a date/],
];

for (const [text, expectedMessage] of REFUSALS) {
  test(`${text} is refused with its cause`, () => assert.throws(() => parseOsloTime(text), expectedMessage));
}

test('a date without a time covers the whole local day, also where the clocks skip midnight', () => {
  assert.equal(parseOsloTime('2031-03-30', { isEndOfDay: true }), '2031-03-30T21:59:59.999Z');
  assert.equal(parseOsloTime('2024-09-08', { timeZone: 'America/Santiago' }), '2024-09-08T04:00:00.000Z');
});
