/** A locale is a BCP 47 tag with a language and optionally a script, a region and a clock: "en-US-u-hc-h23". */
export const LOCALE_PATTERN =
  /^([A-Za-z]{2,3})(?:[-_][A-Za-z]{4})?(?:[-_]([A-Za-z]{2}|\d{3}))?(?:-u-hc-(h12|h23))?$/;

// Phones report Norwegian as Bokmål, Nynorsk or neither.
const LANGUAGE_FALLBACKS = { no: 'nb', nn: 'nb' };

export function parseLocale(locale) {
  const [, language, region, hourCycle] = locale.match(LOCALE_PATTERN) ?? [];
  return { language: language?.toLowerCase(), region: region?.toUpperCase(), hourCycle };
}

export function buildLocale({ language, region, hourCycle }) {
  return [language, region, hourCycle && `u-hc-${hourCycle}`].filter(Boolean).join('-');
}

/** Returns the key of `catalogues` that serves the optional `locale`, or undefined when none does. */
export function findLanguage(catalogues, locale) {
  const { language } = parseLocale(locale ?? '');
  return [language, LANGUAGE_FALLBACKS[language]].find((candidate) => catalogues[candidate]);
}
