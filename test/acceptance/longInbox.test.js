import { expect } from '@playwright/test';
import { test } from '../support/browser/test.js';
import { formatHoursFromNow } from '../support/instants.js';

test('the inbox keeps its scroll position when a message arrives and an old one is opened', async ({
  app,
  server,
}) => {
  test.slow();
  const participant = await server.insertParticipant();
  const messages = Array.from({ length: 500 }, (_, index) => ({
    id: `M${index + 1}`,
    audience: 'participant',
    participantId: participant.id,
    title: `Message ${index + 1}`,
    body: 'Hello',
    sentAt: formatHoursFromNow(-index - 1),
  }));
  await server.importRows({ messages }, { notify: false });
  await app.signIn(participant);
  await app.pressControl(/^Messages/, 'tab');
  const row = app.page.locator('[aria-label^="Message 420,"]');
  // The list renders only the rows near the viewport.
  await app.page.waitForFunction(
    () => {
      const targetRow = document.querySelector('[aria-label^="Message 420,"]');
      const lastRow = [...document.querySelectorAll('[aria-label^="Message "]')].at(-1);
      (targetRow ?? lastRow)?.scrollIntoView({ block: 'center' });
      return Boolean(targetRow);
    },
    undefined,
    { timeout: 120_000 },
  );

  await server.insertMessage({ participantId: participant.id });
  await expect(app.getControl('Messages, 501 unread', 'tab')).toBeVisible();
  await row.click();
  await app.runBackgroundTask();
  await app.pressControl('Back');
  await expect(app.getControl('Messages, 500 unread', 'tab')).toBeVisible();
  await expect(row).not.toHaveAccessibleName(/unread/);
  await expect(row).toBeInViewport();
});
