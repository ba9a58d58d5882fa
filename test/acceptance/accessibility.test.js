import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { visitEveryScreen } from '../support/browser/screenTour.js';
import { test } from '../support/browser/test.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// These two functions run in the page. A browser has no system text size, so the first doubles every text.
function doubleTextSize() {
  document.documentElement.style.fontSize = '200%';
  for (const element of document.querySelectorAll('[dir=auto]')) {
    if (!element.style.fontFamily.includes('ionicons')) element.style.zoom = '2';
  }
}

function listClippedTexts() {
  return [...document.querySelectorAll('[dir=auto]:not(input), h1, p, button, label')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right, bottom } = element.getBoundingClientRect();
      const parentBox = element.parentElement.getBoundingClientRect();
      const isPreview = getComputedStyle(element).webkitLineClamp !== 'none';
      const overflows =
        element.scrollWidth > element.clientWidth + 1 ||
        (!isPreview && element.scrollHeight > element.clientHeight + 4);
      return (
        overflows ||
        left < 0 ||
        right > Math.min(innerWidth, parentBox.right) + 1 ||
        bottom > parentBox.bottom + 1
      );
    })
    .map((element) => element.textContent);
}

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a WCAG 2.2 AA violation in the ${colorScheme} theme`, async ({ app, server }) => {
    await app.page.emulateMedia({ colorScheme });
    async function listViolations() {
      // axe cannot run in the practical information's frame, which allows no script.
      const { violations } = await new AxeBuilder({ page: app.page })
        .withTags(WCAG_TAGS)
        .exclude('iframe')
        .analyze();
      return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    }
    await visitEveryScreen({ app, server }, (screenName) =>
      expect.poll(listViolations, screenName).toEqual([]),
    );
  });
}

test('no text is clipped at 320 px with long titles and 200% text', async ({ app, server }) => {
  await app.page.setViewportSize({ width: 320, height: 700 });
  const titleSuffix = ' with Arbeitssicherheitsunterweisungsbescheinigung for supervisors';
  async function enlargeAndCheck() {
    await app.page.evaluate(doubleTextSize);
    return app.page.evaluate(listClippedTexts);
  }
  await visitEveryScreen({ app, server, titleSuffix }, (screenName) =>
    expect.poll(enlargeAndCheck, screenName).toEqual([]),
  );
});
