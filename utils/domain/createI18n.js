import { createInstance } from 'i18next';
import { BRAND } from '../../brand.js';
import { createFormatters } from './createFormatters.js';
import * as shippedCatalogues from './languages/catalogues.js';
import { findLanguage, parseLocale } from './locales.js';

export const CATALOGUES = { ...shippedCatalogues };
export const SOURCE_LANGUAGE = 'en';

/**
 * Creates the texts and formats of `locale`, whose language `catalogues` must serve: `t(key, parameters)`, which
 * returns plain text, and the functions of createFormatters.
 */
export function createI18n(locale, catalogues = CATALOGUES) {
  const language = findLanguage(catalogues, locale);
  const i18next = createInstance();
  i18next.init({
    lng: language,
    fallbackLng: SOURCE_LANGUAGE,
    resources: Object.fromEntries(
      [language, SOURCE_LANGUAGE].map((code) => [code, { translation: catalogues[code] }]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false, defaultVariables: { appName: BRAND.appName } },
  });
  // Under `replace`, a parameter cannot be mistaken for an option of i18next.
  const t = (key, parameters) => i18next.t(key, { replace: parameters, count: parameters?.count });

  /** Appends the IANA `timeZone` to the text `time`, as in "09:00 New York time". */
  function appendZoneName(time, timeZone) {
    const cityName = timeZone.split('/').pop();
    const city = i18next.t(`zoneCities.${cityName}`, { defaultValue: cityName.replace(/_/g, ' ') });
    return t('schedule.zoneTime', { time, city });
  }

  return { locale, language, t, appendZoneName, ...createFormatters({ ...parseLocale(locale), language }) };
}
