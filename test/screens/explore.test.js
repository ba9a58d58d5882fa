import { screen } from '@testing-library/react-native';
import { delayResponse, failRequest } from '../support/app/createTestPhone';
import { advanceTime, getControl, pressControl, renderSignedInApp, typeText } from '../support/app/renderApp';
import { buildInterval } from '../support/instants';
import { buildCourse } from '../support/records';

async function openExplore(courses, preparePhone) {
  const phone = await renderSignedInApp({}, ({ server }) => (server.courses = courses.map(buildCourse)));
  preparePhone?.(phone);
  await pressControl('Explore courses');
  return phone;
}

const buildRun = (city, index) => ({
  id: city,
  ...buildInterval(24 * (index + 9)),
  timeZone: 'Europe/London',
  city,
  venueName: 'College',
  online: false,
});
const queryIndicator = () => screen.queryByRole('progressbar', { name: 'Loading' });

test('a slow search shows an indicator beside the old results, and never a premature "No courses found"', async () => {
  const phone = await openExplore([{ title: 'Welding' }]);
  phone.interceptRequests(/query=/, delayResponse);
  await typeText('Search courses', 'Unknown');
  expect(queryIndicator()).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.getByText('No courses found')).toBeOnTheScreen();

  await typeText('Search courses', 'Weld');
  expect(screen.queryByText('No courses found')).toBeNull();
  expect(queryIndicator()).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.getByText('Welding')).toBeOnTheScreen();
  expect(queryIndicator()).toBeNull();
});

test('filters that failed to load can be retried, and are sorted by locale', async () => {
  const phone = await openExplore(
    ['Zurich', 'bath', 'Århus', 'Leeds'].map((city) => ({ city })),
    ({ interceptRequests }) => interceptRequests(/filters/, failRequest),
  );
  await pressControl('Location');
  expect(screen.getByText('The choices could not be loaded.')).toBeOnTheScreen();
  phone.interceptRequests();
  await pressControl('Retry');
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Århus',
    'bath',
    'Leeds',
    'Zurich',
  ]);
});

test('filters that fail after the courses have loaded show the error, not an indicator', async () => {
  await openExplore([{ city: 'Leeds' }], ({ interceptRequests }) =>
    interceptRequests(/filters/, () => delayResponse(failRequest)),
  );
  await advanceTime(3000);
  await pressControl('Location');
  await advanceTime(3000);
  expect(screen.getByText('The choices could not be loaded.')).toBeOnTheScreen();
});

test('a date-only start of today reads "Today", also in a zone east of the phone\'s', async () => {
  await openExplore([{ nextStart: '2027-02-28T23:00:00.000Z', nextStartTimeZone: 'Europe/Berlin' }]);
  expect(getControl('Welding, Trades, Today, York')).toBeOnTheScreen();
});

test('a course lists its dates with their cities, renders its description and names itself in an enquiry', async () => {
  const runs = ['Truro', 'Leeds', 'Bath', 'Hull', 'Ely'].map(buildRun);
  const phone = await openExplore([
    { title: 'Cut & Weld', description: 'Arc', descriptionHtml: '<b>Arc</b>', runs },
  ]);
  await pressControl(/^Cut & Weld,/);
  expect(screen.UNSAFE_getByType('HtmlView').props.html).toContain('<b>Arc</b>');
  expect(screen.getByText('10 March')).toBeOnTheScreen();
  expect(screen.getByText('Truro · College')).toBeOnTheScreen();
  await pressControl('Show all 5 dates');
  expect(screen.getByText('Ely · College')).toBeOnTheScreen();

  await pressControl(/^E-mail/, 'link');
  expect(phone.device.system.openUrl).toHaveBeenCalledWith(
    'mailto:office@example.com?subject=Enquiry%20about%20Cut%20%26%20Weld',
  );
});

test('a course whose dates fail to load shows what the list had, with a retry', async () => {
  const phone = await openExplore([{ description: 'Arc welding', runs: ['Truro'].map(buildRun) }]);
  phone.interceptRequests(/courses\/[\da-f-]{36}/, failRequest);
  await pressControl(/^Welding,/);
  expect(screen.getByText('Arc welding')).toBeOnTheScreen();
  phone.interceptRequests();
  await pressControl('Retry');
  expect(screen.getByText('Truro · College')).toBeOnTheScreen();
});
