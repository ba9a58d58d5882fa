import { hash } from 'node:crypto';
import { foldText } from './foldText.js';

/** Returns the distinct words of `text` for a search. Hyphens and commas separate words; other symbols are literal. */
export function listSearchWords(text) {
  const words = foldText(text)
    .replaceAll('&', ' and ')
    .split(/[\s,\p{Dash}]+/u);
  return [...new Set(words.filter(Boolean))];
}

/** Returns the words of `title` between spaces, each also without its punctuation, as in "(IT)". */
export function buildSearchTitle(title) {
  return ` ${listSearchWords(`${title} ${title.replace(/\p{P}/gu, ' ')}`).join(' ')} `;
}

/** Returns the key that the spellings of a category or city share when they differ only in case. */
export function buildFilterKey(name) {
  // Unhashed, two long keys and a title could exceed the size of an index entry.
  return hash('md5', name.normalize('NFC').toUpperCase().toLowerCase());
}
