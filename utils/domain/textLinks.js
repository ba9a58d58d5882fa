import { tokenize } from 'linkifyjs';
import { buildPhoneUrl } from './contactUrls.js';

// "ASP.NET", "notes.md" and "bring ID.It is required" end in a top-level domain without being addresses.
const BARE_HOST_PATTERN = /\.(com|org|net|edu|gov|info|[a-z]{2})$/;
const NON_HOST_PATTERN = /^(asp|ado|vb)\.net$|\.(ai|cc|md|ps|py|rs|sh|so)$/i;

const PHONE_NUMBER_FORMS = [
  // International, with an optional bracketed trunk or area code
  /\+[1-9]\d{0,2}(?:[ \u00a0]?\(\d{1,4}\))?(?:[ \u00a0./-]?\d){6,12}/,
  // National, with a trunk zero
  /(?:0[1-9]\d{0,3}|\(0[1-9]\d{0,3}\))[ \u00a0/-]?\d{2}(?:[ \u00a0-]?\d){4,7}/,
  // North American
  /(?:\([2-9]\d\d\) ?|(?:1-)?[2-9]\d\d-)\d{3}-\d{4}/,
  // Any other, after a word that announces it
  /(?<=\b(?:[Tt]el|[Tt]lf|[Pp]hone|[Tt]elephone|[Tt]elefon|[Mm]obile?|[Cc]all)\.?:? )\d(?:[ \u00a0-]?\d){7,13}/,
];
// A number neither continues a word or a code, nor is a date or a range of times, nor runs into one.
const CODE_PREFIX = /[\w#/+-]|\d[ .,:]|ISBN:? /.source;
const DATE_OR_TIME_RANGE = /(?:\d\d-\d\d-\d{4}|\d{4}-\d{4})\b/.source;
const CONTINUATION = /\w|[.:/–-]\d/.source;
const ANY_PHONE_NUMBER = PHONE_NUMBER_FORMS.map(({ source }) => source).join('|');
const PHONE_NUMBER_PATTERN = new RegExp(
  `(?<!${CODE_PREFIX})(?!${DATE_OR_TIME_RANGE})(${ANY_PHONE_NUMBER})(?!${CONTINUATION})`,
);
const MIN_PHONE_DIGIT_COUNT = 8;

/** Returns whether `url`, taken from the provider's text, may be opened outside the app. */
export function isExternalUrl(url) {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}

function isIntendedAddress(text) {
  if (/^(\w+:\/\/|www\.)|@/i.test(text)) return true;
  const [host, path] = text.split(/[/:?#]/);
  if (path && host === host.toLowerCase()) return true;
  return BARE_HOST_PATTERN.test(host) && !NON_HOST_PATTERN.test(host);
}

function splitPhoneNumbers(plainText) {
  return plainText.split(PHONE_NUMBER_PATTERN).map((text, index) => {
    const isPhoneNumber = index % 2 === 1 && text.match(/\d/g).length >= MIN_PHONE_DIGIT_COUNT;
    return { text, url: isPhoneNumber ? buildPhoneUrl(text) : undefined };
  });
}

/** Splits `plainText` into `{ text, url }` segments; `url` is set on addresses and telephone numbers only. */
export function splitTextLinks(plainText) {
  return tokenize(plainText)
    .flatMap((token) => {
      const text = token.toString();
      if (!token.isLink) return splitPhoneNumbers(text);
      const url = token.toHref('https');
      return { text, url: isExternalUrl(url) && isIntendedAddress(text) ? url : undefined };
    })
    .filter(({ text }) => text !== '');
}
