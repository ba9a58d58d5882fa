import { decodeHTMLStrict } from 'entities';
import escapeHtml from 'escape-html';
import sanitizeHtml from 'sanitize-html';
import { linkRichText } from '../../../utils/domain/richTextLinks.js';

const BLOCK_TAGS =
  'p div hr h1 h2 h3 h4 h5 h6 ul ol li dl dt dd blockquote pre table caption thead tbody tfoot tr th td'.split(
    ' ',
  );
const INLINE_TAGS = 'a br b strong i em u s del sub sup small code span'.split(' ');
const REMOVED_TAGS =
  'html head body title meta link script style font img iframe object embed svg form input section article'.split(
    ' ',
  );

const buildTagSource = (tagNames) => String.raw`/?(?:${tagNames.join('|')})(?:\s[^<>=]*=[^<>]*|\s*/?)>`;
const BLOCK_TAG_PATTERN = new RegExp(`<${buildTagSource(BLOCK_TAGS)}`, 'i');
const ANY_TAG_PATTERN = new RegExp(
  `<${buildTagSource([...BLOCK_TAGS, ...INLINE_TAGS, ...REMOVED_TAGS])}`,
  'i',
);
// An HTML parser would drop "<office@example.com>" and "<https://example.com>" as unknown tags.
const BRACKETED_ADDRESS_PATTERN = /<(?:https?:\/\/|[\w.+-]+@)[^\s<>]*>/g;

// No style attribute is allowed: the app's theme decides the colours. Images would not load offline.
const SANITISER_OPTIONS = {
  allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS],
  allowedAttributes: { a: ['href'], ol: ['start'], td: ['colspan', 'rowspan'], th: ['colspan', 'rowspan'] },
  allowedSchemes: ['http', 'https', 'mailto', 'tel'],
  allowProtocolRelative: false,
  nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'xmp'],
  nestingLimit: 100,
};

export const containsHtml = (source) => ANY_TAG_PATTERN.test(source);

/** Converts `source`, which is HTML or plain text, to safe HTML that keeps its line breaks. */
export function convertToSafeHtml(source) {
  const markup = containsHtml(source)
    ? source.replace(BRACKETED_ADDRESS_PATTERN, escapeHtml)
    : escapeHtml(decodeHTMLStrict(source));
  return sanitizeHtml(
    BLOCK_TAG_PATTERN.test(source) ? markup : markup.replace(/(<br ?\/?> ?)?\n/gi, '<br>'),
    SANITISER_OPTIONS,
  );
}

/** Converts `source` to safe HTML in which every address is a working link. */
export const sanitiseRichText = (source) => linkRichText(convertToSafeHtml(source));
