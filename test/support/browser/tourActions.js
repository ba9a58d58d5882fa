import { TEST_ACCOUNTS } from '../../../dev/testAccounts.js';
import { createImage } from '../images.js';

export const selectTab = (name) => [name, 'tab'];
export const signIn = ({ app }) => app.signIn(TEST_ACCOUNTS.active);
export const setPhoneState =
  (state) =>
  ({ app }) =>
    app.setPhoneState(state);
export const fillField =
  (label, text) =>
  ({ app }) =>
    app.getControl(label, 'textbox').fill(text);
export const waitForText =
  (text) =>
  ({ app }) =>
    app.getText(text).waitFor();
export const importRows =
  (records) =>
  ({ server }) =>
    server.importRows(records);
export const stallRequests =
  (pattern) =>
  ({ app }) =>
    app.page.route(pattern, () => {});
export const failRequests =
  (pattern) =>
  ({ app }) =>
    app.page.route(pattern, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
export const restartApp = ({ app }) => app.page.reload();
export const restoreRequests = ({ app }) => app.page.unrouteAll({ behavior: 'ignoreErrors' });

export async function uploadPhoto({ app }) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressControl('Choose from gallery'),
  ]);
  const buffer = await createImage(300, 300).png().toBuffer();
  await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await app.page.getByTestId('profile-photo').waitFor();
}
