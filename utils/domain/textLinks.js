import { tokenize } from 'linkifyjs';

/** Returns whether `url`, taken from the provider's text, may be opened outside the app. */
export function isExternalUrl(url) {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}

/** Splits `plainText` into `{ text, url }` segments; `url` is set on web and e-mail addresses only. */
export function splitTextLinks(plainText) {
  return tokenize(plainText).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: isExternalUrl(url) ? url : undefined };
  });
}
