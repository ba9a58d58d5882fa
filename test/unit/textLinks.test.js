import { buildEmailUrl } from '@/utils/domain/contactUrls';
import { linkRichText } from '@/utils/domain/richTextLinks';
import { splitTextLinks } from '@/utils/domain/textLinks';

const listUrls = (text) => splitTextLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See www.example.com/map.', ['https://www.example.com/map']],
  ['Example.com or kurs.example.no', ['https://Example.com', 'https://kurs.example.no']],
  ['example.training/join and https://ASP.NET', ['https://example.training/join', 'https://ASP.NET']],
  ['Write to office@example.com', ['mailto:office@example.com']],
  ['Ring 0117 496 0123.', ['tel:01174960123']],
  ['Ring 0117 496 0123 09:00–17:00', ['tel:01174960123']],
  ['+44 (0)117 496 0123 or (020) 7946 0958', ['tel:+441174960123', 'tel:02079460958']],
  ['040/123456-78, 01 23 45 67 89', ['tel:04012345678', 'tel:0123456789']],
  ['(212) 555-0123 or +1 (212) 555-0124', ['tel:2125550123', 'tel:+12125550124']],
  ['Tlf. 22 33 44 55', ['tel:22334455']],
])('"%s" links to %j and keeps its text', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
  expect(splitTextLinks(text).reduce((joinedText, segment) => joinedText + segment.text, '')).toBe(text);
});

test.each([
  'ASP.NET, VB.net, ASP.NET/MVC and Node.js',
  'Open README.md, main.py and exercises.zip',
  'Bring your ID.It is checked',
  'On 01-03-2027 09:00, 01.03.2027, 01/03/2027 or 2027-03-01, from 0900-1700',
  'Invoice 20270301, order #0123456789, ISBN 0-306-40615-2, fee 12 500 000',
  'Meeting ID 812 0345 6789, account DE02 1203 0000 0000 2020 51',
  'ftp://example.com and javascript:alert(1)',
])('"%s" has no link', (text) => {
  expect(listUrls(text)).toEqual([]);
});

test.each([
  ['<b>Map</b> www.example.com', '<b>Map</b> <a href="https://www.example.com">www.example.com</a>'],
  ['<a href="www.example.com">Map</a>', '<a href="https://www.example.com">Map</a>'],
  ['<a href="office@example.com"><b>Ask</b></a>', '<a href="mailto:office@example.com"><b>Ask</b></a>'],
  ['<td>0117 496 0123</td>', '<td><a href="tel:01174960123">0117 496 0123</a></td>'],
  ['<a href="/map">Map</a> <a>Plan</a> <a href="#top">Top</a>', 'Map Plan Top'],
  ['<a href="https://ASP.NET">ASP.NET</a> basics', 'ASP.NET basics'],
  [
    '&lt;https://example.com/?a=1&amp;b=2&gt; &amp;lt; &lt;b&gt;',
    '&lt;<a href="https://example.com/?a=1&amp;b=2">https://example.com/?a=1&amp;b=2</a>&gt; &amp;lt; &lt;b&gt;',
  ],
  ['<a href="https://a.example">www.example.com</a>', '<a href="https://a.example">www.example.com</a>'],
])('the rich text %s becomes %s, once', (html, expectedHtml) => {
  expect(linkRichText(html)).toBe(expectedHtml);
  expect(linkRichText(expectedHtml)).toBe(expectedHtml);
});

test('a prepared e-mail keeps its address, subject and body apart', () => {
  expect(buildEmailUrl('a&b@example.com', { subject: 'Q&A?', body: 'One\ncc=two' })).toBe(
    'mailto:a%26b@example.com?subject=Q%26A%3F&body=One%0D%0Acc%3Dtwo',
  );
});
