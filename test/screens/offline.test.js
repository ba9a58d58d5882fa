import { screen } from '@testing-library/react-native';
import { dropRequest, stallRequest } from '../support/app/createTestPhone';
import {
  advanceTime,
  getControl,
  pressControl,
  pullToRefresh,
  renderApp,
  renderSignedInApp,
  setAirplaneMode,
} from '../support/app/renderApp';
import { buildCourse, buildEnrolment, buildEvaluation } from '../support/records';

const renderHome = () => renderSignedInApp({ enrolments: [buildEnrolment()] });
const queryOfflineBar = () => screen.queryByText(/^Offline/);

test('without a network the app starts with its last data and the time of the last sync', async () => {
  const phone = await renderHome();
  await setAirplaneMode(phone, true);
  await advanceTime(10 * 60_000);
  await renderApp(phone);
  expect(queryOfflineBar()).toHaveTextContent('Offline – last updated 08:42');
  await pressControl(/^First Aid,/);
  expect(screen.getByText('12 Quay Street')).toBeOnTheScreen();
});

test.each([
  [200, 'No connection. Check your network.'],
  [401, 'No connection. Check your network.'],
  [403, 'No connection. Check your network.'],
  [502, 'Something went wrong.'],
])(
  'HTML with status %i shows a retry toast and keeps the cache and the sign-in',
  async (status, expectedText) => {
    const phone = await renderHome();
    phone.interceptRequests(/./, async () => new Response('<html>Portal</html>', { status }));
    await pullToRefresh();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getControl(/^First Aid,/)).toBeOnTheScreen();

    phone.interceptRequests();
    phone.account.enrolments = [];
    await pressControl('Retry');
    expect(screen.getByText('You have no upcoming courses')).toBeOnTheScreen();
  },
);

test('a reported loss of network is ignored while the server answers', async () => {
  const phone = await renderSignedInApp({}, ({ device, server }) => (device.network.fetch = server.fetch));
  await setAirplaneMode(phone, true);
  expect(queryOfflineBar()).toBeNull();
});

test('requests without an answer for 10 s mean offline, and the app recovers without a network change', async () => {
  const phone = await renderHome();
  phone.interceptRequests(/./, stallRequest);
  await renderApp(phone);
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
  await advanceTime(9000);
  expect(queryOfflineBar()).toBeNull();
  await advanceTime(1000);
  expect(queryOfflineBar()).toBeOnTheScreen();
  phone.interceptRequests();
  await advanceTime(30_000);
  expect(queryOfflineBar()).toBeNull();
});

test('a failed first load shows an error state whose Retry loads the list', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment()] }, ({ interceptRequests }) =>
    interceptRequests(/^GET/, dropRequest),
  );
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  phone.interceptRequests();
  await pressControl('Retry');
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});

test('a corrupt cache is refetched while drafts and the queue survive', async () => {
  const enrolment = buildEnrolment({ status: 'completed' });
  const phone = await renderSignedInApp(
    { enrolments: [enrolment], evaluations: [buildEvaluation(enrolment)] },
    ({ server }) => (server.courses = [buildCourse()]),
  );
  await pressControl(/^How was First Aid/);
  await pressControl('4', 'radio');
  await pressControl('Back');
  await pressControl('Explore', 'tab');
  phone.interceptRequests(/^PUT/, stallRequest);
  await pressControl('Save Welding to wishlist');

  const { entries } = phone.device.keyValueStore;
  for (const key of entries.keys()) if (/cache.*#0/.test(key)) entries.set(key, '{"version":1,"da');
  phone.interceptRequests();
  await renderApp(phone);
  await pressControl(/^How was First Aid/);
  expect(getControl('4', 'radio')).toBeChecked();
  expect(phone.account.wishlist).toHaveLength(1);
});

test('Try again on the error screen keeps the stored data offline, and refetches it online', async () => {
  const phone = await renderHome();
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const { entries } = phone.device.keyValueStore;
  const key = 'courseday/account/cache/enrolments#0';
  entries.set(key, entries.get(key).replace('"course":', '"renamed":'));
  const storedEntries = new Map(entries);
  await setAirplaneMode(phone, true);
  await renderApp(phone);
  await pressControl('Try again');
  const removeEtag = (text) => text.replace(/,"etag":"\w+"/, '');
  expect([...entries.values()].map(removeEtag)).toEqual([...storedEntries.values()].map(removeEtag));
  expect(phone.reportedErrors.at(-1)).toBeInstanceOf(TypeError);

  await setAirplaneMode(phone, false);
  await pressControl('Try again');
  consoleSpy.mockRestore();
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});

test('while the API answers 502 the bar says when the data was last updated', async () => {
  const phone = await renderHome();
  phone.interceptRequests(/./, async () => new Response('Bad gateway', { status: 502 }));
  jest.setSystemTime(new Date('2027-03-03T10:00:00Z'));
  await renderApp(phone);
  await advanceTime(60_000);
  expect(screen.getByText('Could not update – last updated 08:42, 1 Mar')).toBeOnTheScreen();
  phone.interceptRequests();
  await advanceTime(120_000);
  expect(screen.queryByText(/last updated/)).toBeNull();
});

test('changes are fetched after the clock has been set back', async () => {
  const phone = await renderHome();
  jest.setSystemTime(new Date('2027-03-01T07:42:00Z'));
  phone.account.enrolments = [buildEnrolment({ title: 'Welding' })];
  await pullToRefresh();
  expect(getControl(/^Welding,/)).toBeOnTheScreen();
});

test('full device storage is reported while fresh data is still shown', async () => {
  const phone = await renderSignedInApp();
  jest.spyOn(phone.device.keyValueStore, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  phone.account.enrolments = [buildEnrolment()];
  await pullToRefresh();
  expect(screen.getByText('Could not save on this phone. Free up some space.')).toBeOnTheScreen();
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});
