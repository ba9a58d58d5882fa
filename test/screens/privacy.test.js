import { createTestPhone } from '../support/app/createTestPhone';
import { pressControl, renderApp, renderSignedInApp } from '../support/app/renderApp';

const POLICY_URL = 'https://www.example.com/privacy';

async function openPrivacy() {
  const phone = await renderSignedInApp({}, ({ server }) => (server.provider.privacyPolicyUrl = POLICY_URL));
  await pressControl('Profile', 'tab');
  await pressControl('Privacy');
  return phone.device.system.openUrl;
}

test.each([
  ["the provider's policy", false, POLICY_URL],
  ["the server's page before the provider is known", true, 'http://127.0.0.1/privacy'],
])('Sign-in links to %s', async (_, isAirplaneMode, expectedUrl) => {
  const phone = createTestPhone();
  phone.server.provider.privacyPolicyUrl = POLICY_URL;
  phone.state.setState({ isAirplaneMode });
  await renderApp(phone);
  await pressControl('Privacy policy', 'link');
  expect(phone.device.system.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test('Privacy links to the policy', async () => {
  const openUrl = await openPrivacy();
  await pressControl('Privacy policy', 'link');
  expect(openUrl.mock.calls).toEqual([[POLICY_URL]]);
});

test('a request for deletion is a prepared e-mail to the provider that names the account', async () => {
  const openUrl = await openPrivacy();
  await pressControl('Ask to delete my account');
  expect(openUrl).not.toHaveBeenCalled();
  await pressControl('Write the e-mail');
  expect(decodeURIComponent(openUrl.mock.lastCall[0]).split(/[?&]/)).toEqual([
    'mailto:office@example.com',
    'subject=Please delete my Courseday account',
    expect.stringContaining('Name: Alex Example\r\nE-mail: active@example.com'),
  ]);
});
