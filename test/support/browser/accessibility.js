import AxeBuilder from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// These two functions run in the page. A browser has no system text size, so the first doubles every text.
function doubleTextSize() {
  document.documentElement.style.fontSize = '200%';
  for (const element of document.querySelectorAll('[dir=auto]')) {
    if (!element.style.fontFamily.includes('ionicons')) element.style.zoom = '2';
  }
}

export function listClippedTexts() {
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

/** Resolves with the WCAG 2.2 AA violations on `page`. */
export async function listViolations(page) {
  // axe cannot run in the practical information's frame, which allows no script.
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).exclude('iframe').analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Doubles the text on `page`, and resolves with the texts that are then clipped. */
export async function listClippedLargeTexts(page) {
  await page.evaluate(doubleTextSize);
  return page.evaluate(listClippedTexts);
}
