import { getCalendars, getLocales } from 'expo-localization';
import { Lifecycle } from './Lifecycle';

export const Localization = {
  /** Returns `{ languageCodes, regionCode, hourCycle }`. The codes are in the user's order; the others may be null. */
  getSettings() {
    const locales = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return {
      languageCodes: locales.map(({ languageCode }) => languageCode).filter(Boolean),
      regionCode: locales[0].regionCode,
      hourCycle: { true: 'h23', false: 'h12' }[uses24hourClock] ?? null,
    };
  },

  // The settings change only in the system's own app, and the library's events are exported only as React hooks.
  subscribe: Lifecycle.subscribe,
};
