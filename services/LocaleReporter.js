import { coalesceCalls } from '@/utils/concurrency';

/**
 * Tells the server this phone's locale, once after sign-in and once after each change. It ignores the server's own
 * value, because two phones in different languages would otherwise overwrite each other at every sync.
 */
export function createLocaleReporter({ api, cache, language, storage }) {
  const reportLocale = coalesceCalls(async () => {
    const locale = language.store.getState().preferredLocale;
    if (locale === (await storage.readValue('reportedLocale'))) return;
    await api.sendRequest('/me', { method: 'PATCH', body: { locale } });
    await storage.writeValue('reportedLocale', locale);
    // The server asks for a sync, which fetches the notices in the new language, but not the older pages.
    await cache.refetchOnlineQueries('messages');
  });

  return { reportLocale };
}
