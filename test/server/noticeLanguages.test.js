import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTICE_KINDS } from '../../server/notices/noticeKinds.js';
import { CATALOGUES, createI18n } from '../../utils/domain/createI18n.js';

const INTERVAL = { startsAt: '2091-03-05T09:00Z', endsAt: '2091-03-05T15:00Z', timeZone: 'Europe/London' };
const SUMMARIES = [
  {
    ...INTERVAL,
    venue: { name: 'Harbour', address: '12 Quay Street' },
    room: '2.14',
    link: 'https://example.com/1',
  },
  { ...INTERVAL, venue: null, room: null, link: null, namesZone: true },
];
const PAIRS = SUMMARIES.flatMap((previous) => SUMMARIES.map((current) => ({ previous, current })));
const CHANGES = [
  ...['time', 'added', 'cancelled', 'replaced', 'sessionsRemoved', 'venue', 'room', 'link'].flatMap((type) =>
    PAIRS.slice(0, -1).flatMap((pair) => [true, false].map((isShared) => ({ type, ...pair, isShared }))),
  ),
  ...[null, '', 'Bring ID.'].map((text) => ({ type: 'practicalInfo', text })),
];
const PARAMETERS = {
  ...INTERVAL,
  courseTitle: 'First Aid',
  city: 'Leeds',
  expiresAt: INTERVAL.endsAt,
  changes: CHANGES,
  changeCount: 99,
  sessions: SUMMARIES,
  sessionCount: 30,
};

for (const language of Object.keys(CATALOGUES)) {
  test(`every variant of every notice has all its parameters in ${language}`, () => {
    const i18n = createI18n(language);
    // An absent parameter leaves its placeholder in the text, whereas a null one would vanish.
    const t = (key, parameters = {}) =>
      i18n.t(key, Object.fromEntries(Object.entries(parameters).filter(([, value]) => value)));
    for (const { render } of Object.values(NOTICE_KINDS)) {
      for (const pair of PAIRS) {
        const { title, body } = render({ ...i18n, t }, { ...PARAMETERS, ...pair });
        assert.match(body, /First Aid/);
        assert.doesNotMatch(`${title}\n${body}`, /\{\{|otices\.\w|undefined|\bnull\b/);
      }
    }
  });
}
