import { screen } from '@testing-library/react-native';
import { createTestPhone, dropResponse } from '../support/app/createTestPhone';
import {
  advanceTime,
  getControl,
  pressControl,
  pullToRefresh,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  setAirplaneMode,
  submitSignIn,
  typeText,
} from '../support/app/renderApp';
import { formatHoursFromNow } from '../support/instants';
import { buildCourse, buildDocument, buildEnrolment, buildMessage } from '../support/records';

const REVOKED_TEXT = 'Your access has been withdrawn.';
const readStoredText = ({ device, state }) =>
  JSON.stringify([[...device.keyValueStore.entries], [...device.files.contentsByPath], state.getState()]);

test.each([
  ['active@example.com', 'incorrect', 'Incorrect e-mail or password.'],
  ['revoked@example.com', undefined, REVOKED_TEXT],
  ['active', undefined, 'Enter your e-mail address, like name@example.com.'],
  ['active@example.com', '', 'Enter your password.'],
])(
  'signing in as %s with password %s shows "%s" and keeps the e-mail',
  async (email, password, expectedText) => {
    await renderApp(createTestPhone());
    await submitSignIn(email, password);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  },
);

test('a sign-in without a network shows a retry toast that completes it', async () => {
  const phone = await renderSignedInApp({}, ({ interceptRequests }) =>
    interceptRequests(/login/, dropResponse),
  );
  phone.interceptRequests();
  await pressControl('Retry');
  expect(screen.getByText('You have no upcoming courses')).toBeOnTheScreen();
});

test('sign-in ignores case and spaces in the e-mail, and the password can be revealed', async () => {
  await renderApp(createTestPhone());
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressControl('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  await submitSignIn(' Active@Example.COM ');
  expect(screen.getByText('You have no upcoming courses')).toBeOnTheScreen();
});

test("Forgot password sends the typed address, and Help dials the provider's number", async () => {
  const phone = createTestPhone();
  await renderApp(phone);
  await typeText('E-mail', 'active@example.com');
  await pressControl('Forgot password?');
  await pressControl('Send link');
  expect(screen.getByText(/If active@example.com has an account/)).toBeOnTheScreen();
  await pressControl('Back to sign-in');
  await pressControl('Need help?');
  await pressControl(/^Phone/, 'link');
  expect(phone.device.system.openUrl).toHaveBeenCalledWith('tel:+44117496');
});

test('requests that fail together on an expired access token share one refresh', async () => {
  const phone = await renderSignedInApp();
  phone.server.expireAccessTokens();
  Object.assign(phone.account, { enrolments: [buildEnrolment()], messages: [buildMessage()] });
  await pullToRefresh();
  expect(phone.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
  expect(getControl('Messages, 1 unread', 'tab')).toBeOnTheScreen();
});

test('a lost refresh response leaves the participant signed in a day later', async () => {
  const phone = await renderSignedInApp();
  phone.server.expireAccessTokens();
  phone.interceptRequests(/refresh/, dropResponse);
  await pullToRefresh();
  phone.interceptRequests();
  phone.account.enrolments = [buildEnrolment()];
  jest.setSystemTime(new Date(formatHoursFromNow(24)));
  await renderApp(phone);
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});

test('the participant stays signed in across a restart that follows two refreshes', async () => {
  const phone = await renderSignedInApp();
  for (let refreshCount = 0; refreshCount < 2; refreshCount += 1) {
    phone.server.expireAccessTokens();
    await pullToRefresh();
  }
  phone.account.enrolments = [buildEnrolment()];
  await renderApp(phone);
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});

test('a TypeError while a service starts is reported, and Try again starts the app', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] });
  const error = new TypeError('undefined is not a function');
  jest.spyOn(phone.device.push, 'onMessage').mockImplementationOnce(() => {
    throw error;
  });
  await renderApp(phone);
  expect([phone.reportedErrors, screen.queryByText('Waiting for your phone')]).toEqual([[error], null]);
  await pressControl('Try again');
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});

test('unreadable secure storage clears nothing and is read again', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] });
  await setAirplaneMode(phone, true);
  const readSpy = jest
    .spyOn(phone.device.secureStore, 'getItem')
    .mockRejectedValue(new Error('device is locked'));
  await renderApp(phone);
  expect(screen.getByText('Waiting for your phone')).toBeOnTheScreen();
  readSpy.mockRestore();
  await advanceTime(5000);
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});

test.each([
  ['revoked access', false, ({ account }) => (account.participant.accessStatus = 'revoked')],
  ['an invalid refresh token', true, ({ server }) => server.endAuthSessions()],
])('%s clears local data and shows the revoked message', async (_, expectsAdvice, withdrawAccess) => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] });
  expect(readStoredText(phone)).toContain('First Aid');
  withdrawAccess(phone);
  await pullToRefresh();
  expect(screen.getByText(REVOKED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/has changed, sign in again/) !== null).toBe(expectsAdvice);
  expect(readStoredText(phone)).not.toMatch(/First Aid|accessToken/);
});

test('an offline sign-out reaches the server after a restart', async () => {
  const phone = await renderSignedInApp();
  await setAirplaneMode(phone, true);
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out anyway');
  await renderApp(phone);
  expect(phone.server.countAuthSessions()).toBe(1);
  await setAirplaneMode(phone, false);
  expect(phone.server.countAuthSessions()).toBe(0);
});

test('tokens that an uninstall left in the keychain are discarded', async () => {
  const phone = await renderSignedInApp();
  phone.device.keyValueStore.entries.clear();
  await renderApp(phone);
  expect(getControl('Sign in')).toBeOnTheScreen();
  expect(phone.server.countAuthSessions()).toBe(0);
});

test("one participant's pending request, download and queued change never reach the next", async () => {
  const enrolment = buildEnrolment({ title: 'Private course' });
  const phone = await renderSignedInApp(
    { enrolments: [enrolment] },
    ({ server }) => (server.courses = [buildCourse()]),
  );
  await pressControl('Turn on reminders');
  expect(phone.state.getState().scheduledNotifications).toHaveLength(1);

  const delayedResolvers = [];
  phone.account.documents = [buildDocument(enrolment, { kind: 'certificate', name: 'Private certificate' })];
  // These responses arrive in spite of the abort, as those of a native module can.
  const delayResponse = (forwardRequest) =>
    forwardRequest().then(
      (response) => new Promise((resolve) => delayedResolvers.push(() => resolve(response))),
    );
  phone.interceptRequests(/file$/, delayResponse);
  await pullToRefresh();
  enrolment.status = 'attending';
  phone.interceptRequests(/enrolments|PUT \/wishlist/, delayResponse);
  await pullToRefresh();
  await pressControl('Explore', 'tab');
  await pressControl('Save Welding to wishlist');
  expect(delayedResolvers).toHaveLength(3);

  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out anyway');
  phone.interceptRequests();
  phone.server.revoked.participant.accessStatus = 'active';
  await submitSignIn('revoked@example.com');
  await runAndSettle(() => delayedResolvers.forEach((resolve) => resolve()), 120_000);

  expect(screen.getByText('You have no upcoming courses')).toBeOnTheScreen();
  expect(readStoredText(phone)).not.toMatch(/Private|Welding|Alex Example/);
  expect([phone.device.files.contentsByPath.size, phone.server.revoked.wishlist]).toEqual([0, []]);
});

test('a revocation that the background task finds is explained at every start until the next sign-in', async () => {
  const phone = await renderSignedInApp();
  await runAndSettle(() => phone.setForeground(false));
  phone.account.participant.accessStatus = 'revoked';
  await runAndSettle(() => phone.device.backgroundTask.runTask());
  await runAndSettle(() => phone.setForeground(true));
  await renderApp(phone);
  expect(screen.getByText(REVOKED_TEXT)).toBeOnTheScreen();

  phone.account.participant.accessStatus = 'active';
  await submitSignIn('active@example.com');
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await renderApp(phone);
  expect(getControl('Sign in')).toBeOnTheScreen();
  expect(screen.queryByText(REVOKED_TEXT)).toBeNull();
});
