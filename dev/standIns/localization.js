import { parseLocale } from '@/utils/domain/locales';
import { subscribeToPhoneState } from './createPhone';

const DEFAULT_LOCALE = 'en-GB';

/** Reports the `locale` of `phone` or, while that is unset, the settings of `pageLocalization`, if given. */
export function createLocalizationStandIn(phone, pageLocalization) {
  return {
    getSettings() {
      const { locale } = phone.getState();
      if (!locale && pageLocalization) return pageLocalization.getSettings();
      const { language, region = null, hourCycle = null } = parseLocale(locale || DEFAULT_LOCALE);
      return { languageCodes: [language], regionCode: region, hourCycle };
    },
    subscribe: (listener) => subscribeToPhoneState(phone, 'locale', listener),
  };
}
