import { expect } from '@playwright/test';
import { listClippedLargeTexts, listViolations } from '../support/browser/accessibility.js';
import { runScreenTour } from '../support/browser/screenTour.js';
import { test } from '../support/browser/test.js';
import { TOURS } from '../support/browser/tours.js';

const TITLE_SUFFIX = ' with Arbeitssicherheitsunterweisungsbescheinigung for supervisors';

for (const [tourName, steps] of Object.entries(TOURS)) {
  for (const colorScheme of ['light', 'dark']) {
    test(`the ${tourName} have no WCAG 2.2 AA violation in the ${colorScheme} theme`, async ({
      app,
      server,
    }) => {
      await app.page.emulateMedia({ colorScheme });
      await runScreenTour({ app, server, steps }, (screenName) =>
        expect.poll(() => listViolations(app.page), screenName).toEqual([]),
      );
    });
  }

  test(`the ${tourName} clip no text at 320 px with long titles and 200% text`, async ({ app, server }) => {
    await app.page.setViewportSize({ width: 320, height: 700 });
    await runScreenTour({ app, server, steps, titleSuffix: TITLE_SUFFIX }, (screenName) =>
      expect.poll(() => listClippedLargeTexts(app.page), screenName).toEqual([]),
    );
  });
}
