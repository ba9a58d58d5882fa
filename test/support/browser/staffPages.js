import path from 'node:path';
import { expect } from '@playwright/test';
import { insertStaffMember } from '../../../server/queries/staffMembers.js';
import { PROJECT_DIRECTORY } from '../processes.js';
import { test as appTest } from './test.js';

export const STAFF_EMAIL = 'dana.whitfield@example.com';
export const FLAT_EXAMPLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'docs/examples/flat');

/** Returns a coordinator's actions in `page`. Choosing files counts as one click, and typing as none. */
function createStaffDriver(page, server) {
  let clickCount = 0;
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const getField = (label) => page.getByLabel(label, { exact: true });

  function pressControl(name, role) {
    clickCount += 1;
    return getControl(name, role).click();
  }

  async function chooseFiles(label, contentsByName) {
    clickCount += 1;
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getField(label).click()]);
    await fileChooser.setFiles(
      Object.entries(contentsByName).map(([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      })),
    );
  }

  /** `visitPage(name)` is called on each page that precedes Overview. */
  async function signIn(visitPage) {
    await insertStaffMember(server.database, STAFF_EMAIL);
    await page.goto(`${server.url}/staff`);
    await visitPage?.('sign-in');
    await getField('E-mail').fill(STAFF_EMAIL);
    await pressControl('Send link');
    await getControl('Check your e-mail', 'heading').waitFor();
    await visitPage?.('link-requested');
    const [linkPath] = (await server.listEmails(STAFF_EMAIL)).at(-1).text.match(/\/staff\/link\S+/);
    await page.goto(server.url + linkPath);
    await visitPage?.('link');
    await pressControl('Sign in');
    await getControl('Overview', 'heading').waitFor();
    clickCount = 0;
  }

  return { page, getControl, getField, pressControl, chooseFiles, signIn, getClickCount: () => clickCount };
}

/** Adds `staff`, a desktop browser for the staff pages, whose server offers the flat example's mapping. */
export const test = appTest.extend({
  serverSettings: { IMPORT_MAPPING_FILE: path.join(FLAT_EXAMPLE_DIRECTORY, 'mapping.json') },

  async staff({ browser, server }, provideFixture) {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    const page = await context.newPage();
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provideFixture(createStaffDriver(page, server));
    await context.close();

    expect(pageErrors).toEqual([]);
  },
});
