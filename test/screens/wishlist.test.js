import { fireEvent, screen } from '@testing-library/react-native';
import * as scheduleText from '@/utils/scheduleText';
import { dropRequest, failRequest } from '../support/app/createTestPhone';
import {
  advanceTime,
  getControl,
  pressControl,
  pullToRefresh,
  renderApp,
  renderSignedInApp,
  runAndSettle,
  setAirplaneMode,
  typeText,
} from '../support/app/renderApp';
import { formatHoursFromNow } from '../support/instants';
import { buildCourse } from '../support/records';

async function openExplore() {
  const courses = ['Welding', 'Weaving'].map((title) => buildCourse({ title }));
  const phone = await renderSignedInApp({}, ({ server }) => (server.courses = courses));
  await pressControl('Explore courses');
  return phone;
}

test("search is debounced, keeps its results while loading and ignores an older query's answer", async () => {
  const phone = await openExplore();
  let resolveOlderSearch;
  phone.interceptRequests(
    /query=Weld$/,
    (forwardRequest) => new Promise((resolve) => (resolveOlderSearch = () => resolve(forwardRequest()))),
  );
  fireEvent.changeText(screen.getByLabelText('Search courses'), 'We');
  await typeText('Search courses', 'Weld');
  expect(screen.getByText('Weaving')).toBeOnTheScreen();
  await typeText('Search courses', 'Weav');
  await runAndSettle(resolveOlderSearch);
  expect(phone.requests.filter((request) => request.includes('query='))).toEqual([
    'GET /courses?query=Weld',
    'GET /courses?query=Weav',
  ]);
  expect(screen.queryByText('Welding')).toBeNull();
});

test('a search without a network says so and completes on reconnect', async () => {
  const phone = await openExplore();
  await setAirplaneMode(phone, true);
  await typeText('Search courses', 'Unknown');
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  await setAirplaneMode(phone, false);
  await pressControl('Show all courses');
  expect(screen.getByText('Welding')).toBeOnTheScreen();
});

test('add, remove and add made offline are replayed in order after a restart', async () => {
  const phone = await openExplore();
  await setAirplaneMode(phone, true);
  for (const label of [/^Save Welding/, /^Remove Welding/, /^Save Welding/]) await pressControl(label);
  await renderApp(phone);
  await setAirplaneMode(phone, false);
  expect(
    phone.requests
      .filter((request) => request.includes('/wishlist/'))
      .map((request) => request.split(' ')[0]),
  ).toEqual(['PUT', 'DELETE', 'PUT']);
  expect(phone.account.wishlist).toMatchObject([{ course: { title: 'Welding' } }]);
});

test('a rejected change is dropped with a toast, and the next one is still sent', async () => {
  const phone = await openExplore();
  await setAirplaneMode(phone, true);
  await pressControl('Save Welding to wishlist');
  await pressControl('Save Weaving to wishlist');
  phone.server.courses.shift();
  await setAirplaneMode(phone, false);
  expect(screen.getByText('Welding is no longer available and was not saved.')).toBeOnTheScreen();
  expect(phone.account.wishlist).toMatchObject([{ course: { title: 'Weaving' } }]);
});

test('a change that cannot be stored is reverted and not sent', async () => {
  const phone = await openExplore();
  jest.spyOn(phone.device.keyValueStore, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));
  await pressControl('Save Welding to wishlist');
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(getControl('Save Welding to wishlist')).toBeOnTheScreen();
  expect(phone.account.wishlist).toEqual([]);
});

test('a heart re-renders no card', async () => {
  await openExplore();
  const cardRenderSpy = jest.spyOn(scheduleText, 'formatNextStart');
  await pressControl('Save Welding to wishlist');
  expect(cardRenderSpy).not.toHaveBeenCalled();
  await pressControl('Wishlist');
  expect(cardRenderSpy).toHaveBeenCalled();
});

test('the screen reader action removes a course, and Undo restores it', async () => {
  const phone = await openExplore();
  await pressControl('Save Welding to wishlist');
  await pressControl('Wishlist');
  await runAndSettle(() =>
    fireEvent(getControl(/^Welding,/), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
  );
  expect(phone.account.wishlist).toHaveLength(0);
  await pressControl('Undo');
  phone.account.wishlist[0].course.bookable = false;
  await pullToRefresh();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('a server error keeps a change and shows a retry toast', async () => {
  const phone = await openExplore();
  phone.interceptRequests(/^PUT/, failRequest);
  await pressControl('Save Welding to wishlist');
  phone.interceptRequests();
  await pressControl('Retry');
  expect(phone.account.wishlist).toHaveLength(1);
});

test('a change that keeps failing while reads succeed is retried with backoff', async () => {
  const phone = await openExplore();
  phone.interceptRequests(/^PUT/, dropRequest);
  await pressControl('Save Welding to wishlist');
  await advanceTime(60_000);
  expect(phone.requests.filter((request) => request.startsWith('PUT')).length).toBeLessThan(8);
});

test.each([
  ['bookable', true],
  ['withdrawn', false],
])('Undo restores a %s course where it was, and the toast names it', async (_, bookable) => {
  const wishlist = ['Welding', 'Weaving', 'Wiring'].map((title, index) => {
    const course = buildCourse({ title, bookable });
    return { courseId: course.id, addedAt: formatHoursFromNow(-1 - index), course };
  });
  const phone = await renderSignedInApp({ wishlist: [...wishlist] });
  const listTitles = () => screen.getAllByText(/^W\w+ing$/).map(({ props }) => props.children);
  await pressControl('Profile', 'tab');
  await pressControl('Wishlist');
  await pressControl('Remove Weaving from wishlist');
  expect(listTitles()).toEqual(['Welding', 'Wiring']);
  expect(screen.getByText('Weaving was removed from your wishlist.')).toBeOnTheScreen();
  await advanceTime(2000);
  await pressControl('Undo');
  expect(listTitles()).toEqual(['Welding', 'Weaving', 'Wiring']);
  expect(phone.account.wishlist).toEqual(wishlist);
});
