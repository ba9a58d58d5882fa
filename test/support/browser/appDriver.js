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
    async signIn({ email, password = TEST_PASSWORD }) {
      await getControl('E-mail', 'textbox').fill(email);
      await getControl('Password', 'textbox').fill(password);
      await pressControl('Sign in');
      await getControl('My courses', 'heading').waitFor();
    },
  };
}
