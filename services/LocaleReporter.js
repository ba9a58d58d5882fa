import { coalesceCalls } from '@/utils/concurrency';

/**
 * Tells the server this phone's locale, once after sign-in and once after each change. It ignores the server's own
 * value, because two phones in different languages would otherwise overwrite each other at every sync.
 */
export function createLocaleReporter({ api, cache, language, onReported, storage }) {
  const reportLocale = coalesceCalls(async () => {
    const locale = language.store.getState().preferredLocale;
    if (locale === (await storage.readValue('reportedLocale'))) return;
    await api.sendRequest('/me', { method: 'PATCH', body: { locale } });
    await storage.writeValue('reportedLocale', locale);
    // The notices are now in another language. A sync does not fetch the older pages.
    cache.refetchOnlineQueries('messages');
    onReported();
  });

  return { reportLocale };
}
