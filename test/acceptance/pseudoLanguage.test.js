import { expect } from '@playwright/test';
import { createPseudoCatalogue, PSEUDO_LANGUAGE } from '../../dev/pseudoLanguage.js';
import { CATALOGUES } from '../../utils/domain/createI18n.js';
import { listClippedTexts } from '../support/browser/accessibility.js';
import { runScreenTour } from '../support/browser/screenTour.js';
import { test } from '../support/browser/test.js';
import { TOURS } from '../support/browser/tours.js';
import { listUntranslatedTexts } from '../support/browser/untranslatedTexts.js';

// The server runs in this process. It does not ship the browser's Greek, so its pages use DEFAULT_LOCALE. The app's
// dates fall back to Greek, which has no ASCII letters either.
test.beforeAll(() => void (CATALOGUES[PSEUDO_LANGUAGE] = createPseudoCatalogue()));
test.afterAll(() => void delete CATALOGUES[PSEUDO_LANGUAGE]);
test.use({
  locale: 'el-GR',
  serverSettings: { DEFAULT_LOCALE: PSEUDO_LANGUAGE },
  viewport: { width: 320, height: 700 },
});

for (const [tourName, steps] of Object.entries(TOURS)) {
  test(`the ${tourName} have no untranslated or clipped text in the pseudo-language`, async ({
    app,
    server,
  }) => {
    const { page } = app;
    const typedTexts = [];
    await page.exposeFunction('recordTypedText', (text) => typedTexts.push(text));
    await page.evaluate(() =>
      document.addEventListener('input', ({ target }) => window.recordTypedText(target.value)),
    );

    // The steps name their controls in English, so the language changes on each screen and back.
    await app.setPhoneState({ locale: 'en-GB' });
    await runScreenTour({ app, server, steps }, async (screenName) => {
      const isAppScreen = page.url().startsWith(server.urls.appUrl);
      if (isAppScreen) await app.setPhoneState({ locale: PSEUDO_LANGUAGE });
      await expect.poll(() => listUntranslatedTexts(page, server, typedTexts), screenName).toEqual([]);
      await expect.poll(() => page.evaluate(listClippedTexts), screenName).toEqual([]);
      if (isAppScreen) await app.setPhoneState({ locale: 'en-GB' });
    });
  });
}
