import { createI18n } from '../../utils/domain/createI18n.js';

export const i18n = createI18n('en-GB');

/** What planCalendarSteps needs of LanguageService, for an app that has only English. */
export const language = { getI18n: () => i18n, createI18nPerLanguage: () => [i18n] };
