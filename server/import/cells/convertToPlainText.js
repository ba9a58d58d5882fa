import { decodeHTMLStrict } from 'entities';
import { compile } from 'html-to-text';
import { isExternalUrl } from '../../../utils/domain/textLinks.js';
import { completeUrl } from './hyperlinks.js';
import { containsHtml, convertToSafeHtml } from './sanitiseRichText.js';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const SINGLE_LINE_BREAKS = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const readText = (node) => node.data ?? node.children.map(readText).join('');
const removeLinkSyntax = (text) => text.replace(/^\s*(https?:\/\/|mailto:|tel:)|[\s()/-]/gi, '');

function formatLink(element, walk, builder) {
  walk(element.children, builder);
  const href = completeUrl(element.attribs.href ?? '');
  if (isExternalUrl(href) && removeLinkSyntax(href) !== removeLinkSyntax(readText(element))) {
    builder.addInline(` (${href.replace(/^(mailto|tel):/i, '')})`);
  }
}

function formatTableCell(element, walk, builder) {
  walk(element.children, builder);
  builder.addInline(' ');
}

const convertHtml = compile({
  wordwrap: false,
  formatters: { link: formatLink, tableCell: formatTableCell },
  selectors: [
    { selector: 'a', format: 'link' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'hr', format: 'block' },
    ...HEADING_TAGS.map((selector) => ({ selector, format: 'paragraph', options: { leadingLineBreaks: 2 } })),
    ...['tr', 'dt', 'dd'].map((selector) => ({ selector, format: 'block', options: SINGLE_LINE_BREAKS })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'tableCell' })),
  ],
});

/** Converts `source`, which is HTML or plain text, to plain text that keeps its lines and link targets. */
export function convertToPlainText(source) {
  return (containsHtml(source) ? convertHtml(convertToSafeHtml(source)) : decodeHTMLStrict(source)).trim();
}
