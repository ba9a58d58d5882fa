import { foldText } from '../foldText.js';

const WORD_PATTERN = /[\p{L}\p{M}]+|\p{N}+/gu;
const DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

const expandDigraphs = (text) => text.toLowerCase().replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter]);
export const contractDigraphs = (text) => text.replace(/[aou]e|aa/gi, ([letter]) => letter);
export const splitCamelCase = (text) =>
  text.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu, ' ');
export const listWords = (text) => text.match(WORD_PATTERN) ?? [];

/** Returns the folded words of `text` in two spellings, because O'Brien is saved as O_Brien or as Obrien. */
export function listSpellings(text) {
  const foldedText = foldText(text);
  return [foldedText, foldedText.replaceAll("'", '')].map(listWords);
}

/** Also covers Mueller for Müller and Mc Donald for McDonald. */
export function listNameSpellings(fullName) {
  const variants = [fullName.toLowerCase(), expandDigraphs(fullName), splitCamelCase(fullName).toLowerCase()];
  return [...new Set(variants)].flatMap(listSpellings);
}

/** A word that `requiredWords` has twice must also occur twice in `words`. */
function hasAllWords(words, requiredWords) {
  const countWord = (list, word) => list.filter((other) => other === word).length;
  return (
    requiredWords.length > 0 &&
    requiredWords.every(
      (word) => words.includes(word) && countWord(words, word) >= countWord(requiredWords, word),
    )
  );
}

export const hasName = (spellings, { nameSpellings }) =>
  spellings.some((words) => nameSpellings.some((nameWords) => hasAllWords(words, nameWords)));

export const hasCommonWord = (left, right) =>
  left.nameSpellings.flat().some((word) => right.nameSpellings.flat().includes(word));
