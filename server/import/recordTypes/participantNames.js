import { foldText } from '../../foldText.js';

export const listNameWords = (fullName) => foldText(fullName).match(/[\p{L}\p{M}\p{N}']+/gu) ?? [fullName];

export function hasCommonWord(leftName, rightName) {
  const leftWords = listNameWords(leftName);
  return listNameWords(rightName).some((word) => leftWords.includes(word));
}

const countCapitalisedWords = (text) => text.match(/\p{Lu}\p{Ll}/gu)?.length ?? 0;

/** Of two texts that differ only in case, returns the better capitalised one, independently of their order. */
export function chooseCapitalisation(leftText, rightText) {
  if (leftText.toLowerCase() !== rightText.toLowerCase()) return undefined;
  const difference = countCapitalisedWords(leftText) - countCapitalisedWords(rightText);
  return (difference === 0 ? leftText > rightText : difference > 0) ? leftText : rightText;
}
