import { createStore } from '@/utils/createStore';
import { createI18n, SOURCE_LANGUAGE } from '@/utils/domain/createI18n';
import { buildLocale, findLanguage, parseLocale } from '@/utils/domain/locales';

/**
 * Follows the phone's languages, region and clock, and the language set on Profile. The store has the current
 * `i18n` and the `preferredLocale`, which differs from its locale when none of the phone's languages is shipped.
 */
export function createLanguageService({ catalogues, device, settings, signal }) {
  const store = createStore({});
  const selectLanguage = (locales) => locales.map((locale) => findLanguage(catalogues, locale)).find(Boolean);

  function updateLocale() {
    const { languagePreference, provider } = settings.store.getState();
    const { languageCodes, regionCode, hourCycle } = device.localization.getSettings();
    const { region } = parseLocale(`und-${regionCode}`);
    const buildPhoneLocale = (language) => buildLocale({ language, region, hourCycle });

    const language = selectLanguage([languagePreference, ...languageCodes]);
    const locale = buildPhoneLocale(language ?? selectLanguage([provider?.defaultLocale, SOURCE_LANGUAGE]));
    const preferredLocale = buildPhoneLocale(language ?? languageCodes[0] ?? 'und');
    const previous = store.getState();
    if (locale === previous.i18n?.locale && preferredLocale === previous.preferredLocale) return;
    store.setState({ i18n: createI18n(locale, catalogues), preferredLocale });
  }

  updateLocale();
  settings.store.subscribe(updateLocale);
  signal.addEventListener('abort', device.localization.subscribe(updateLocale));

  return {
    store,
    getI18n: () => store.getState().i18n,
    /** Returns `{ code, name }` for each language, named in that language. */
    listLanguages: () =>
      Object.entries(catalogues).map(([code, { language }]) => ({ code, name: language.name })),
    createI18nPerLanguage: () => Object.keys(catalogues).map((code) => createI18n(code, catalogues)),
  };
}
