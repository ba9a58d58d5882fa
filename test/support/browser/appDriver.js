import { TEST_PASSWORD } from '../fixtures.js';

const SYNC_TIME_KEY = 'courseday/account/sync#';

/** Opens the app at `appUrl` in `page`, connected to `apiUrl` and `outboxUrl`, and returns a user's actions. */
export async function openApp(page, { appUrl, ...serverUrls }) {
  await page.addInitScript((urls) => (window.DEVELOPMENT_URLS = urls), serverUrls);
  await page.goto(appUrl);

  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const pressControl = (name, role) => getControl(name, role).click();

  async function submitSignIn({ email, password = TEST_PASSWORD }) {
    await getControl('E-mail', 'textbox').fill(email);
    await getControl('Password', 'textbox').fill(password);
    await pressControl('Sign in');
    await getControl('My courses', 'heading').waitFor();
  }

  return {
    page,
    getControl,
    pressControl,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getPhoneState: () => page.evaluate(() => window.standIns.phone.getState()),
    setPhoneState: (state) => page.evaluate((fields) => window.standIns.phone.setState(fields), state),
    tapNotification: (notification) =>
      page.evaluate((tapped) => window.standIns.device.push.tapNotification(tapped), notification),
    /** Presses `controlName` and resolves with the text of the file that the viewer stand-in then opens. */
    async readOpenedFile(controlName) {
      await page.evaluate(() => void (window.openedUrl = new Promise((resolve) => (window.open = resolve))));
      await pressControl(controlName);
      return page.evaluate(async () => (await fetch(await window.openedUrl)).text());
    },
    runBackgroundTask: () => page.evaluate(() => window.standIns.device.backgroundTask.runTask()),
    submitSignIn,
    /** Also waits for the first sync, which Home does not, so that a test's next step cannot interrupt it. */
    async signIn(credentials) {
      await submitSignIn(credentials);
      await page.waitForFunction((key) => key in localStorage, SYNC_TIME_KEY);
    },
  };
}
