import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/browser/staffPages.js';
import { visitEveryStaffPage } from '../support/browser/staffTour.js';

for (const colorScheme of ['light', 'dark']) {
  for (const width of [390, 1280]) {
    test(`no staff page fails an axe rule or overflows in the ${colorScheme} theme at ${width} px`, async ({
      staff,
      server,
    }) => {
      test.slow();
      const { page } = staff;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: 844 });
      await visitEveryStaffPage({ staff, server }, async (pageName) => {
        // The pages have no frames, for which the default mode opens a second page.
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const descriptions = violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html}`),
        );
        expect.soft(descriptions, pageName).toEqual([]);
        expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), pageName).toBe(width);
      });
    });
  }
}
