import { screen } from '@testing-library/react-native';
import { createTestPhone, failRequest } from '../support/app/createTestPhone';
import {
  getControl,
  pressControl,
  pullToRefresh,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  setAirplaneMode,
  submitSignIn,
} from '../support/app/renderApp';
import { buildEnrolment, buildMessage } from '../support/records';

const MARCH_9 = { startsAt: '2027-03-09T09:00:00.000Z', endsAt: '2027-03-09T16:00:00.000Z' };

const setPhoneLocale = (phone, locale) => runAndSettle(() => phone.state.setState({ locale }));
const countReports = (phone) => phone.requests.filter((request) => request === 'PATCH /me').length;

test.each([
  ['de-CH', 'en', 'Anmelden'],
  ['no', 'en', 'Logg inn'],
  ['nn-NO', 'en', 'Logg inn'],
  ['ja-JP', 'en', 'Sign in'],
  ['ja-JP', 'pl-PL', 'Zaloguj się'],
])('a phone in %s, under DEFAULT_LOCALE=%s, shows "%s"', async (locale, defaultLocale, expectedLabel) => {
  const phone = createTestPhone();
  phone.state.setState({ locale });
  phone.server.provider.defaultLocale = defaultLocale;
  await renderApp(phone);
  expect(getControl(expectedLabel)).toBeOnTheScreen();
});

test('a language set offline applies at once, survives a restart and reaches the server later', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment(MARCH_9)] });
  await pressControl('Turn on reminders');
  await setAirplaneMode(phone, true);
  await pressControl('Profile', 'tab');
  await pressControl('Language, Same as the phone');
  await pressControl('Deutsch', 'radio');

  expect(getControl('Sprache, Deutsch')).toBeOnTheScreen();
  expect(phone.state.getState().scheduledNotifications).toMatchObject([
    { title: 'Erinnerung: First Aid', body: 'Beginnt am Dienstag, 9. März um 09:00 · Harbour' },
  ]);
  await pressControl('Kurse', 'tab');
  expect(getControl('First Aid, 9. März, Harbour, Bestätigt')).toBeOnTheScreen();

  await renderApp(phone);
  expect(screen.getByText('Offline – Stand: 08:42')).toBeOnTheScreen();
  expect(phone.account.participant.locale).toBe('en-GB');
  await setAirplaneMode(phone, false);
  expect(phone.account.participant.locale).toBe('de-GB');

  await pressControl('Profil', 'tab');
  await pressControl('Sprache, Deutsch');
  await pressControl('Wie auf dem Handy', 'radio');
  expect(getControl('Language, Same as the phone')).toBeOnTheScreen();
  expect(phone.account.participant.locale).toBe('en-GB');
  expect(phone.reportedErrors).toEqual([]);
});

test("the locale is sent at each sign-in, but not at a start or over another phone's", async () => {
  const phone = await renderSignedInApp();
  phone.account.participant.locale = 'fr';
  await renderApp(phone);
  await pullToRefresh();
  expect([countReports(phone), phone.account.participant.locale]).toEqual([1, 'fr']);

  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await submitSignIn();
  expect([countReports(phone), phone.account.participant.locale]).toEqual([2, 'en-GB']);
});

test('a report that fails is repeated at the next sync, and names a language that is not shipped', async () => {
  const phone = await renderSignedInApp();
  phone.interceptRequests(/PATCH/, failRequest);
  await setPhoneLocale(phone, 'ja-JP');
  phone.interceptRequests();
  expect(phone.account.participant.locale).toBe('en-GB');
  await pullToRefresh();
  expect(phone.account.participant.locale).toBe('ja-JP');
});

test("an open screen follows the phone's region and clock", async () => {
  const phone = await renderSignedInApp({ messages: [buildMessage({ sentAt: '2027-02-09T09:00:00.000Z' })] });
  await pressControl(/^Messages/, 'tab');
  await pressControl(/^Welcome/);
  await setPhoneLocale(phone, 'en-US-u-hc-h12');
  expect(screen.getByText('Tuesday, February 9, 9:00 AM')).toBeOnTheScreen();
  await setPhoneLocale(phone, 'en-US-u-hc-h23');
  expect(screen.getByText('Tuesday, February 9, 09:00')).toBeOnTheScreen();
});
