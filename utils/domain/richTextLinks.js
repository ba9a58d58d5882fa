import { find } from 'linkifyjs';
import { isExternalUrl, splitTextLinks } from './textLinks.js';

// The sanitiser closes every tag, quotes every attribute and writes no other entities than these.
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const CHARACTERS = Object.fromEntries(Object.entries(ENTITIES).map((entry) => entry.reverse()));
const ANCHOR_PATTERN = /<a(?: href(?:="([^"]*)")?)?>([^]*?)<\/a>/g;
const MARKUP_PATTERN = /(<a [^]*?<\/a>|<[^>]*>)/;

const decodeEntities = (html) => html.replace(/&(amp|lt|gt|quot);/g, (entity) => CHARACTERS[entity]);
const encodeText = (text) => text.replace(/[&<>]/g, (character) => ENTITIES[character]);
const renderAnchor = (url, html) =>
  url ? `<a href="${encodeText(url).replace(/"/g, ENTITIES['"'])}">${html}</a>` : html;

/** Returns the URL that an anchor with `href` and `text` should open, or undefined when it is no link. */
function resolveAnchorUrl(href, text) {
  // Version 1.0.0 made an anchor of any word that ends in a top-level domain.
  if (href === `https://${text}`) return splitTextLinks(text)[0]?.url;
  if (isExternalUrl(href)) return href;
  const [address] = find(href, { defaultProtocol: 'https' });
  if (address?.value === href) return isExternalUrl(address.href) ? address.href : undefined;
  return splitTextLinks(href).find((segment) => segment.text === href)?.url;
}

function linkText(html) {
  return splitTextLinks(decodeEntities(html))
    .map(({ text, url }) => renderAnchor(url, encodeText(text)))
    .join('');
}

/**
 * Makes the links of the sanitised `html` work: an href gets its missing scheme, an anchor that leads nowhere
 * becomes text, and an address or telephone number in the text becomes an anchor. It is idempotent.
 */
export function linkRichText(html) {
  return html
    .replace(ANCHOR_PATTERN, (anchor, href = '', content) =>
      renderAnchor(resolveAnchorUrl(decodeEntities(href).trim(), decodeEntities(content)), content),
    )
    .split(MARKUP_PATTERN)
    .map((part, index) => (index % 2 === 1 ? part : linkText(part)))
    .join('');
}
