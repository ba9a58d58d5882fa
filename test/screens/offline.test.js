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

test('cached data that cannot be rendered shows the error screen, and Try again refetches it', async () => {
  const phone = await renderHome();
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  phone.device.keyValueStore.entries.set(
    'courseday/account/cache/enrolments#0',
    '{"version":1,"data":{"items":[{"status":"confirmed"}]}}',
  );
  phone.interceptRequests(/enrolments/, dropRequest);
  await renderApp(phone);
  phone.interceptRequests();
  await pressControl('Try again');
  consoleSpy.mockRestore();
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});

test('full device storage is reported while fresh data is still shown', async () => {
  const phone = await renderSignedInApp();
  jest.spyOn(phone.device.keyValueStore, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  phone.account.enrolments = [buildEnrolment()];
  await pullToRefresh();
  expect(screen.getByText('Could not save on this phone. Free up some space.')).toBeOnTheScreen();
  expect(getControl(/^First Aid,/)).toBeOnTheScreen();
});
