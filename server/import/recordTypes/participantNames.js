import { foldText, isSameText } from '../../foldText.js';

// Titles, particles and suffixes, which the names of strangers share.
const GENERIC_WORDS = new Set(
  'mr mrs ms miss mx dr prof herr frau mme mlle sr sra jr van von de der den del la le da di al el bin'.split(
    ' ',
  ),
);

export const listNameWords = (fullName) => foldText(fullName).match(/[\p{L}\p{M}\p{N}']+/gu) ?? [fullName];

/** Returns the words of `fullName` without initials and GENERIC_WORDS, unless it has no others. */
function listDistinctiveWords(fullName) {
  const words = listNameWords(fullName);
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word) && !/^[a-z]$/.test(word));
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

export function hasCommonWord(leftName, rightName) {
  if (leftName === rightName) return true;
  const leftWords = listDistinctiveWords(leftName);
  return listDistinctiveWords(rightName).some((word) => leftWords.includes(word));
}

const countCapitalisedWords = (text) => text.match(/\p{Lu}\p{Ll}/gu)?.length ?? 0;

/**
 * Of two names that differ only in case, accents, spacing or punctuation, returns the better capitalised one,
 * independently of their order. Accented letters sort last, so they win a tie.
 */
export function chooseNameSpelling(leftName, rightName) {
  if (!isSameText(leftName, rightName)) return undefined;
  const difference = countCapitalisedWords(leftName) - countCapitalisedWords(rightName);
  return (difference === 0 ? leftName > rightName : difference > 0) ? leftName : rightName;
}
