import { screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import {
  advanceTime,
  getControl,
  pressControl,
  renderSignedInApp,
  setAirplaneMode,
} from '../support/app/renderApp';
import { buildInterval } from '../support/instants';
import { buildEnrolment } from '../support/records';

const listCardLabels = () =>
  screen.queryAllByRole('button', { name: /Harbour, / }).map((card) => card.props.accessibilityLabel);

async function openCourse(enrolmentFields) {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment(enrolmentFields)] });
  await pressControl(/^First Aid,/);
  return phone;
}

test('Home sorts Upcoming by start and History newest first', async () => {
  const enrolments = [
    { title: 'Later', ...buildInterval(24 * 29, 24 * 32) },
    { title: 'Old', status: 'completed', ...buildInterval(-24 * 100) },
    { title: 'Sooner', ...buildInterval(24, 72) },
    { title: 'Dropped', status: 'cancelled' },
  ].map(buildEnrolment);
  await renderSignedInApp({ enrolments });
  expect(listCardLabels()).toEqual([
    'Sooner, 2–4 March, Harbour, Confirmed',
    'Later, 30 March – 2 April, Harbour, Confirmed',
  ]);
  expect(screen.getByText('Next session · Tomorrow')).toBeOnTheScreen();
  await pressControl('History', 'tab');
  expect(listCardLabels()).toEqual([
    'Dropped, 4 March, Harbour, Cancelled',
    'Old, 21 November 2026, Harbour, Completed',
  ]);
});

test('a course moves to History when it ends, also offline', async () => {
  const phone = await renderSignedInApp({ enrolments: [buildEnrolment(buildInterval(-1, 0.05))] });
  await setAirplaneMode(phone, true);
  expect(screen.getByText('Happening now')).toBeOnTheScreen();
  await pressControl('History', 'tab');
  expect(screen.getByText('No course history yet.')).toBeOnTheScreen();
  await advanceTime(4 * 60_000);
  expect(listCardLabels()).toHaveLength(1);
});

test("sessions on both sides of a clock change show the venue's time and make events at their instants", async () => {
  const sessions = [
    { startsAt: '2027-03-27T08:00:00.000Z', endsAt: '2027-03-27T14:00:00.000Z' },
    { startsAt: '2027-03-29T07:00:00.000Z', endsAt: '2027-03-29T13:00:00.000Z' },
  ];
  const phone = await openCourse({ venue: { timeZone: 'Europe/Oslo' }, sessions });
  expect(screen.getAllByText('09:00–15:00 Oslo time')).toHaveLength(2);
  await pressControl('Add to calendar');
  expect(phone.state.getState().calendarEvents).toMatchObject(sessions);
});

test('a run of whole days shows dates only and makes one all-day event', async () => {
  const phone = await openCourse({
    startsAt: '2027-06-06T23:00:00.000Z',
    endsAt: '2027-06-09T22:59:59.999Z',
  });
  expect(screen.getByText('Monday 7 June – Wednesday 9 June')).toBeOnTheScreen();
  expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  await pressControl('Add to calendar');
  expect(phone.state.getState().calendarEvents).toMatchObject([
    { firstDay: '2027-06-07', lastDay: '2027-06-09' },
  ]);
});

const ENCODED_ADDRESS = 'Smith%20%26%20Sons%2C%20%234%20%C3%98vre%20gate';

test.each([
  [
    { lat: 51.4779, lng: 0 },
    'Directions',
    { ios: 'maps:?daddr=51.4779,0', android: 'geo:51.4779,0?q=51.4779,0(Harbour)' },
  ],
  [
    { address: 'Smith & Sons, #4 Øvre gate' },
    'Directions',
    { ios: `maps:?daddr=${ENCODED_ADDRESS}`, android: `geo:0,0?q=${ENCODED_ADDRESS}` },
  ],
  [{ address: 'https://meet.example.com/a' }, 'Join online', { default: 'https://meet.example.com/a' }],
])('venue %j opens through %s', async (venue, label, expectedUrls) => {
  const phone = await openCourse({ venue });
  await pressControl(label);
  expect(phone.device.system.openUrl).toHaveBeenCalledWith(Platform.select(expectedUrls));
});

test('a cancelled enrolment with messages off offers only Directions', async () => {
  await renderSignedInApp({ enrolments: [buildEnrolment({ status: 'cancelled', messagesEnabled: false })] });
  await pressControl('History', 'tab');
  await pressControl(/^First Aid,/);
  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Back',
    'Directions',
  ]);
});

test('a denied calendar permission shows a toast that opens the settings', async () => {
  const phone = await openCourse();
  phone.state.setState({ calendarPermission: 'willDeny' });
  await pressControl('Add to calendar');
  expect(screen.getByText('Calendar access is off.')).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(phone.device.system.openSettings).toHaveBeenCalled();
});

test("a calendar event's link opens its course after sign-in, and is then cleared", async () => {
  const enrolment = buildEnrolment();
  getLinkingURL.mockReturnValueOnce(`courseday://courses/${enrolment.runId}?event=a.b`);
  clearInitialURL.mockClear();
  await renderSignedInApp({ enrolments: [enrolment] });
  expect(screen.getByText('12 Quay Street')).toBeOnTheScreen();
  expect(clearInitialURL).toHaveBeenCalled();
});

test('the next session is the one that starts first, and a long course under way does not hide it', async () => {
  const enrolments = [
    { title: 'Self-paced', ...buildInterval(-100, 900) },
    { title: 'Three days', ...buildInterval(1, 60) },
    { title: 'Webinar', ...buildInterval(30, 31) },
  ];
  await renderSignedInApp({ enrolments: enrolments.map(buildEnrolment) });
  expect(getControl(/^Next session · Today, Three days/)).toBeOnTheScreen();
});
