import { TEST_PASSWORD } from '../fixtures.js';

/** Opens the app at `appUrl` in `page`, connected to `apiUrl` and `outboxUrl`, and returns a user's actions. */
export async function openApp(page, { appUrl, ...serverUrls }) {
  await page.addInitScript((urls) => (window.DEVELOPMENT_URLS = urls), serverUrls);
  await page.goto(appUrl);

  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const pressControl = (name, role) => getControl(name, role).click();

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
    async signIn({ email, password = TEST_PASSWORD }) {
      await getControl('E-mail', 'textbox').fill(email);
      await getControl('Password', 'textbox').fill(password);
      await pressControl('Sign in');
      await getControl('My courses', 'heading').waitFor();
    },
  };
}
