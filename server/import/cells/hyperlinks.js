import { splitTextLinks } from '../../../utils/domain/textLinks.js';

const MAP_URL_PATTERN = new RegExp(
  String.raw`^https?://(?:[\w-]+\.)*(?:maps\.|[\w-]+/maps\b|` +
    String.raw`(?:openstreetmap\.org|osm\.org|waze\.com|wego\.here\.com|what3words\.com|w3w\.co|g\.page)(?:[/?#]|$))`,
  'i',
);

export const isWebUrl = (text) => /^https?:\/\/[^\s/]\S*$/i.test(text) && URL.canParse(text);

/** Adds the scheme to a `text` that is one web or e-mail address without it, such as www.example.com. */
export function completeUrl(text) {
  const [firstSegment, ...otherSegments] = splitTextLinks(text);
  return (otherSegments.length === 0 && firstSegment?.url) || text;
}

// The functions below combine the `text` of a worksheet cell with the `target` of its hyperlink.

export const replaceWithTarget = (text, target) => target;

/** An address that starts with a link is online, so a link to a map is left out. */
export function prependTarget(text, target) {
  if (!isWebUrl(target) || MAP_URL_PATTERN.test(target) || text.startsWith(target)) return text;
  return target.includes(text) ? target : `${target}\n${text}`;
}

export function appendTarget(text, target) {
  if (!isWebUrl(target) || text.includes(target)) return text;
  return target.includes(text) ? target : `${text}\n${target}`;
}
