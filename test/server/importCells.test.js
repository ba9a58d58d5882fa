import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as columnTypes from '../../server/import/cells/columnTypes.js';

const COLUMN_TYPES = { ...columnTypes };

const CONVERSIONS = [
  ['NAME', 'Health &amp; Safety &#8211; Caf&eacute;', 'Health & Safety – Café'],
  ['NAME', 'R&D &copy 2031; Q&A;', 'R&D &copy 2031; Q&A;'],
  ['NAME', '<b>Lifting</b>&nbsp;', 'Lifting'],
  ['NAME', 'The <table> element', 'The <table> element'],
  ['ADDRESS', '4 Forge Road<br>Leeds', '4 Forge Road\nLeeds'],
  ['ADDRESS', 'https://meet.example.com/j?a=1&copy=2', 'https://meet.example.com/j?a=1&copy=2'],
  ['LINK', 'meet.example.com/j/555?a=1&amp;b=2', 'https://meet.example.com/j/555?a=1&b=2'],
  ['LANGUAGE_TAG', 'DE_at', 'de-AT'],
  ['LANGUAGE_TAG', 'deu', 'de'],
  ['SESSION_DAYS', 'Weekdays', 'weekdays'],
  ['SESSION_DAYS', 'wednesdays, Mon', 'Mon|Wed'],
  ['SESSION_DAYS', 'Sat - Mon|Thurs', 'Mon|Thu|Sat|Sun'],
  [
    'MESSAGE_BODY',
    'Ages < 18 ask <office@example.com>\n\n  Thanks',
    'Ages < 18 ask <office@example.com>\n\n  Thanks',
  ],
  [
    'MESSAGE_BODY',
    '<h1>News</h1><p>Tea &amp; cake<br>at ten</p><ul><li>Boots</li><li>Gloves</li></ul><script>run()</script>',
    'News\n\nTea & cake\nat ten\n\n• Boots\n• Gloves',
  ],
  [
    'MESSAGE_BODY',
    '<p><a href="https://example.com/map">Our map</a>, www.example.com or <a href="mailto:a@example.com">Ann</a></p>',
    'Our map (https://example.com/map), www.example.com or Ann (a@example.com)',
  ],
  [
    'MESSAGE_BODY',
    '<table><tr><td>Mon</td><td>09:00</td></tr><tr><td>Tue</td><td>10:00</td></tr></table>',
    'Mon 09:00\nTue 10:00',
  ],
  [
    'DESCRIPTION',
    '<p onclick="run()">Lifting &amp; <b>carrying</b></p>',
    { text: 'Lifting & carrying', html: '<p>Lifting &amp; <b>carrying</b></p>' },
  ],
  ['DESCRIPTION', 'One\nTwo < three', { text: 'One\nTwo < three', html: 'One<br />Two &lt; three' }],
  ['DESCRIPTION', '<p>&nbsp;</p>', { text: null, html: null }],
  ['RICH_TEXT', 'Tea &amp; "cake"', 'Tea &amp; "cake"'],
  ['RICH_TEXT', '&lt;script&gt;run()&lt;/script&gt;', '&lt;script&gt;run()&lt;/script&gt;'],
  [
    'RICH_TEXT',
    '<b>Parking</b>: https://example.com/?a=1&b=2',
    '<b>Parking</b>: <a href="https://example.com/?a=1&amp;b=2">https://example.com/?a=1&amp;b=2</a>',
  ],
  [
    'RICH_TEXT',
    '<a href="www.example.com">see <b>www.example.org</b></a>',
    '<a href="https://www.example.com">see <b>www.example.org</b></a>',
  ],
  ['RICH_TEXT', '<a href="desk@example.com">Desk</a>', '<a href="mailto:desk@example.com">Desk</a>'],
  ['RICH_TEXT', '<a href="/parking">Map</a><a href="javascript:run()">Go</a>', 'MapGo'],
];

for (const [typeName, cell, expectedValue] of CONVERSIONS) {
  test(`${typeName} converts ${JSON.stringify(cell)}`, () =>
    assert.deepEqual(COLUMN_TYPES[typeName].schema.parse(cell), expectedValue));
}

const REJECTIONS = [
  ['NAME', '&nbsp;', /must contain text/],
  ['NAME', ['A', 'B'], /must be text/],
  ['MESSAGE_BODY', '<img src="https://example.com/a.png">', /must contain text/],
  ['MESSAGE_BODY', 'x'.repeat(50_001), /at most 50000 characters/],
  ['LINK', 'Ask at reception', /one web address/],
  ['LINK', 'javascript:run()', /one web address/],
  ['LINK', 'https://meet.example.com/1 Passcode 42', /one web address/],
  ['LANGUAGE_TAG', 'German', /language tag/],
  ['SESSION_DAYS', 'Mon|Someday', /daily, weekdays or days/],
  ['SESSION_DAYS', 'T', /daily, weekdays or days/],
];

for (const [typeName, cell, expectedMessage] of REJECTIONS) {
  test(`${typeName} rejects ${JSON.stringify(cell).slice(0, 50)}`, () =>
    assert.match(COLUMN_TYPES[typeName].schema.safeParse(cell).error.issues[0].message, expectedMessage));
}
