import { CATALOGUES, SOURCE_LANGUAGE } from '../utils/domain/createI18n.js';

/** A code from the range that ISO 639 reserves for private use. */
export const PSEUDO_LANGUAGE = 'qps';

const PLAIN_LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED_LETTERS = 'áþçđéƒğĥíĵķłмñöрφŕšţüνŵхýžÁВÇĐÉΓĞĤÍĴĶŁМÑÖРΘŔŠŢÜУŴХÝŽ';
const PADDING_RATIO = 0.4;

/** Replaces every ASCII letter outside a parameter, and lengthens each word, as German does. */
function convertText(text) {
  return text.replace(/\{\{.*?\}\}|[A-Za-z]+/g, (token) => {
    if (token.startsWith('{{')) return token;
    const letters = [...token].map((letter) => ACCENTED_LETTERS[PLAIN_LETTERS.indexOf(letter)]);
    return letters.join('') + 'ä'.repeat(Math.round(token.length * PADDING_RATIO));
  });
}

function convertTexts(texts) {
  if (typeof texts === 'string') return convertText(texts);
  return Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, convertTexts(value)]));
}

/** English with no ASCII letter and 40% longer, in which untranslated and clipped texts stand out. */
export const createPseudoCatalogue = () => convertTexts(CATALOGUES[SOURCE_LANGUAGE]);
