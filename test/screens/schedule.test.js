import { fireEvent, screen, within } from '@testing-library/react-native';
import { getControl, pressControl, renderSignedInApp, runAndSettle } from '../support/app/renderApp';
import { buildInterval } from '../support/instants';
import { buildEnrolment, buildMessage } from '../support/records';

const JOIN_URL = 'https://meet.example.com/intro';

/** Builds an interval from UTC times in March 2027, such as '02T09:00'. The tests run on the 1st at 08:42. */
const buildMarchInterval = (start, end) => ({
  startsAt: `2027-03-${start}:00.000Z`,
  endsAt: `2027-03-${end}:00.000Z`,
});
const renderEnrolments = (...enrolments) => renderSignedInApp({ enrolments: enrolments.map(buildEnrolment) });
const queryButton = (name) => screen.queryByRole('button', { name });
const getOpenedUrl = (phone) => phone.device.system.openUrl.mock.lastCall[0];

test('each session of a blended course has its own title, location and action', async () => {
  const yard = { ...buildEnrolment().run.venue, name: 'Yard', address: '1 Mill Lane' };
  const phone = await renderEnrolments({
    room: '4',
    sessions: [
      { ...buildMarchInterval('01T08:00', '01T10:00'), title: 'Introduction', joinUrl: JOIN_URL },
      buildMarchInterval('02T09:00', '02T15:00'),
      { ...buildMarchInterval('03T09:00', '03T12:00'), title: 'Practical test', venue: yard },
    ],
  });
  expect(getControl('Happening now, First Aid, Introduction, 08:00–10:00, Online')).toBeOnTheScreen();
  expect(queryButton('Directions')).toBeNull();
  await pressControl('Join online');
  expect(getOpenedUrl(phone)).toBe(JOIN_URL);

  await pressControl(/^First Aid, .*, Harbour and 2 other venues, Confirmed$/);
  expect(screen.getByText('09:00–15:00 · Room 4')).toBeOnTheScreen();
  expect(screen.getByText('Practical test')).toBeOnTheScreen();
  await pressControl('Directions, Wednesday 3 March');
  expect(getOpenedUrl(phone)).toContain('1%20Mill%20Lane');

  jest.setSystemTime(new Date('2027-03-01T10:01Z'));
  await runAndSettle(() => phone.setForeground(true));
  expect(queryButton(/^Join online/)).toBeNull();
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Directions')));
  expect(getOpenedUrl(phone)).toContain('12%20Quay%20Street');
});

test('a run with a link and a physical venue offers both actions', async () => {
  await renderEnrolments({ joinUrl: JOIN_URL });
  expect(getControl('Join online')).toBeOnTheScreen();
  expect(getControl('Directions')).toBeOnTheScreen();
});

test('an online session without a link reads "Link follows" and has no action', async () => {
  await renderEnrolments({ venue: { name: 'Teams', address: '', online: true } });
  expect(getControl(/^Next session.*Teams, Link follows$/)).toBeOnTheScreen();
  await pressControl(/^First Aid,/);
  expect(screen.getByText('Link follows')).toBeOnTheScreen();
  expect(queryButton(/Join online|Directions/)).toBeNull();
});

test('an address of a link without a scheme and a passcode is joined online, with the passcode shown', async () => {
  const phone = await renderEnrolments({ venue: { address: 'zoom.example.com/j/555\nPasscode 1234' } });
  expect(screen.getByText('Passcode 1234')).toBeOnTheScreen();
  await pressControl('Join online');
  expect(getOpenedUrl(phone)).toBe('https://zoom.example.com/j/555');
});

test('a cancelled enrolment shows no link and promises none', async () => {
  await renderEnrolments({ status: 'cancelled', venue: { address: `${JOIN_URL}\nPasscode 1234` } });
  await pressControl('History', 'tab');
  await pressControl(/^First Aid,/);
  expect(screen.getByText('Venue')).toBeOnTheScreen();
  expect(screen.queryByText(/Join online|Link follows|meet\.example|Passcode/)).toBeNull();
});

test('an online session in New York is "Today" on a phone in London before it is that day there', async () => {
  jest.setSystemTime(new Date('2027-03-01T04:50Z'));
  await renderEnrolments({
    ...buildMarchInterval('01T14:00', '01T15:00'),
    venue: { address: JOIN_URL, timeZone: 'America/New_York' },
  });
  expect(
    getControl('Next session · Today, First Aid, 09:00–10:00 New York time, 14:00–15:00 your time, Harbour'),
  ).toBeOnTheScreen();
});

test('a run of several days without sessions is "In progress", with its start and end', async () => {
  jest.setSystemTime(new Date('2027-03-08T04:50Z'));
  await renderEnrolments(buildMarchInterval('06T09:00', '12T16:00'));
  expect(getControl('In progress, First Aid, 6 Mar, 09:00 – 12 Mar, 16:00, Harbour')).toBeOnTheScreen();
});

test('a date-only run is sorted by its session', async () => {
  const sessions = [buildMarchInterval('05T14:00', '05T16:00')];
  await renderEnrolments(
    { title: 'Afternoon', ...buildMarchInterval('05T00:00', '05T23:59'), sessions },
    { title: 'Morning', ...buildMarchInterval('05T09:00', '05T12:00') },
  );
  expect(
    screen.getAllByRole('button', { name: /Confirmed$/ }).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Morning, 5 March, Harbour, Confirmed', 'Afternoon, 5 March, Harbour, Confirmed']);
});

test.each(['confirmed', 'attending'])('a %s course that is over reads "Ended"', async (status) => {
  await renderEnrolments({ status, ...buildInterval(-48) });
  await pressControl('History', 'tab');
  await pressControl('First Aid, 27 February, Harbour, Ended');
  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

test('a changed session is marked until its notice is read', async () => {
  const enrolment = buildEnrolment({ sessions: [buildInterval(48), buildInterval(72)] });
  const { runId, run } = enrolment;
  const notice = buildMessage({ runId, title: 'Time changed', sessionIds: [run.sessions[1].id] });
  await renderSignedInApp({ enrolments: [enrolment], messages: [notice] });
  await pressControl(/^First Aid,/);
  let row = screen.getByText('Changed');
  while (row.type !== 'View' || !row.props.accessible) row = row.parent;
  expect(within(row).getByText('Thursday 4 March')).toBeOnTheScreen();

  await pressControl('Time changed, Read what changed');
  await pressControl('Back');
  expect(screen.getByText('Thursday 4 March')).toBeOnTheScreen();
  expect(screen.queryByText(/^Changed|Read what changed/)).toBeNull();
});

test('overlapping sessions are named on My courses and Course, but not adjacent or self-paced ones', async () => {
  await renderEnrolments(
    buildMarchInterval('05T09:00', '05T15:00'),
    { title: 'Excel', ...buildMarchInterval('05T14:00', '05T16:00') },
    { title: 'Adjacent', ...buildMarchInterval('05T16:00', '05T18:00') },
    { title: 'Self-paced', ...buildMarchInterval('02T09:00', '20T16:00') },
    { title: 'Dropped', status: 'cancelled', ...buildMarchInterval('05T16:00', '05T18:00') },
  );
  expect(screen.getAllByText(/^Overlaps/).map(({ props }) => props.children)).toEqual([
    'Overlaps with Excel on 5 March',
    'Overlaps with First Aid on 5 March',
  ]);
  await pressControl(/^Excel,/);
  expect(screen.getByText('Overlaps with First Aid on 5 March')).toBeOnTheScreen();
});

test("times follow the phone to another zone, although Date's offset does not", async () => {
  const phone = await renderSignedInApp({
    enrolments: [buildEnrolment({ ...buildMarchInterval('02T09:00', '02T10:00'), joinUrl: JOIN_URL })],
    messages: [buildMessage({ sentAt: '2027-03-01T08:00:00.000Z' })],
  });
  await pressControl(/^Messages/, 'tab');
  expect(screen.getByText('08:00')).toBeOnTheScreen();
  const zoneSpy = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Europe/Oslo' });
  await runAndSettle(() => phone.setForeground(true));
  zoneSpy.mockRestore();

  expect(screen.getByText('09:00')).toBeOnTheScreen();
  await pressControl('Courses', 'tab');
  expect(getControl(/09:00–10:00 London time, 10:00–11:00 your time/)).toBeOnTheScreen();
});

test('Contact calls the provider, or prepares an e-mail that names the course, date and participant', async () => {
  const phone = await renderEnrolments({
    title: 'Health & Safety',
    ...buildMarchInterval('09T09:00', '11T15:00'),
  });
  await pressControl(/^Health & Safety,/);
  await pressControl('Contact');
  await pressControl(/^E-mail/, 'link');
  const { pathname, searchParams } = new URL(getOpenedUrl(phone));
  expect([pathname, searchParams.get('subject'), searchParams.get('body').trim()]).toEqual([
    'office@example.com',
    'My booking: Health & Safety, 9–11 March 2027',
    'Alex Example',
  ]);
  await pressControl('Contact');
  await pressControl(/^Phone/, 'link');
  expect(getOpenedUrl(phone)).toBe('tel:+44117496');
});
