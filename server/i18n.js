import QuickLru from 'quick-lru';
import { CATALOGUES, createI18n, SOURCE_LANGUAGE } from '../utils/domain/createI18n.js';
import { findLanguage } from '../utils/domain/locales.js';

// Participants choose their regions, so the number of locales has no small limit of its own.
const i18nByLocale = new QuickLru({ maxSize: 100 });

/** For what staff read: their pages, their e-mails and the command line. */
export const STAFF_I18N = createI18n(SOURCE_LANGUAGE);

export function isLocaleShipped(locale) {
  return findLanguage(CATALOGUES, locale) !== undefined;
}

/** Returns the texts and formats of `participantLocale` or, when that is null or not shipped, of DEFAULT_LOCALE. */
export function getI18n({ defaultLocale }, participantLocale) {
  const locale = isLocaleShipped(participantLocale) ? participantLocale : defaultLocale;
  if (!i18nByLocale.has(locale)) i18nByLocale.set(locale, createI18n(locale));
  return i18nByLocale.get(locale);
}

/**
 * Returns the `{ config, i18n }` with which to render a page for `request`. Its language is the first shipped one
 * of: the `locale` of the optional `participant`, the query parameter `lang`, and Accept-Language.
 */
export function createPageContext(config, request, participant) {
  const locales = [participant?.locale, request.query.lang, request.acceptsLanguages()].flat();
  return { config, i18n: getI18n(config, findLanguage(CATALOGUES, locales.find(isLocaleShipped))) };
}
