import { Info } from 'luxon';
import { CATALOGUES, SOURCE_LANGUAGE } from '../../../utils/domain/createI18n.js';
import { buildLocale, findLanguage, parseLocale } from '../../../utils/domain/locales.js';
import { foldText } from '../../foldText.js';

const monthNamesByLocale = new Map();

/** Returns `[name, number]` for the long and short names of `listers` in `locales`, folded and without full stops. */
function listNames(listers, locales) {
  return locales
    .flatMap((locale) =>
      listers.flatMap((list) => ['long', 'short'].map((length) => list(length, { locale }))),
    )
    .flatMap((names) => names.map((name, index) => [foldText(name).replace('.', ''), index + 1]));
}

/** The weekdays of every shipped language. They carry no information, so they cannot be misread. */
export const WEEKDAY_NAMES = [...new Map(listNames([Info.weekdays], Object.keys(CATALOGUES))).keys()];

function getMonthNames(locale) {
  if (!monthNamesByLocale.has(locale)) {
    const language = findLanguage(CATALOGUES, locale);
    const locales = [
      SOURCE_LANGUAGE,
      language,
      buildLocale({ language, region: parseLocale(locale).region }),
    ];
    // Polish has "marzec" alone and "marca" within a date.
    monthNamesByLocale.set(locale, new Map(listNames([Info.months, Info.monthsFormat], locales)));
  }
  return monthNamesByLocale.get(locale);
}

/**
 * Returns the month, from 1 to 12, whose name in English or in `locale` is or starts with the folded `monthName`.
 * Returns undefined when no month or several match.
 */
export function findMonthNumber(monthName, locale = SOURCE_LANGUAGE) {
  const numbersByName = getMonthNames(locale);
  if (numbersByName.has(monthName)) return numbersByName.get(monthName);
  const matches = [...numbersByName].filter(([name]) => name.startsWith(monthName));
  const numbers = new Set(matches.map(([, number]) => number));
  return numbers.size === 1 ? [...numbers][0] : undefined;
}
