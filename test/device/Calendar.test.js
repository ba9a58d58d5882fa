import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';
import { Calendar } from '@/services/device/Calendar';

jest.mock('expo-calendar', () =>
  require('../support/app/mockExports').mockExports(jest.requireActual('expo-calendar'), [
    'createCalendar',
    'getCalendarPermissions',
    'getCalendars',
    'getDefaultCalendarSync',
    'requestCalendarPermissions',
  ]),
);

const DETAILS = {
  title: 'First Aid',
  location: 'Bristol',
  notes: 'n',
  startsAt: '2027-06-07T08:00:00.000Z',
  endsAt: '2027-06-07T14:00:00.000Z',
};

const buildCalendar = (id, fields) => ({
  id,
  allowsModifications: true,
  createEvent: jest.fn(),
  listEvents: jest.fn(async () => []),
  ...fields,
});

beforeEach(() => {
  jest.resetAllMocks();
  ExpoCalendar.getDefaultCalendarSync.mockImplementation(() => {
    if (Platform.OS === 'android') throw new Error('getDefaultCalendar is not available on android');
    return { id: 'default' };
  });
});

test('full access is requested, not write-only access', async () => {
  ExpoCalendar.requestCalendarPermissions.mockResolvedValue({ granted: false });
  expect(await Calendar.requestPermission()).toBe(false);
  expect(ExpoCalendar.requestCalendarPermissions).toHaveBeenCalledWith();
});

test("an event goes to the default writable calendar, in the device's zone", async () => {
  const calendars = [
    buildCalendar('holidays', { allowsModifications: false, isPrimary: true }),
    buildCalendar('shared'),
    buildCalendar('default', { isPrimary: true }),
  ];
  ExpoCalendar.getCalendars.mockResolvedValue(calendars);
  await Calendar.createEvent(DETAILS);
  const { startsAt, endsAt, ...texts } = DETAILS;
  expect(ExpoCalendar.getCalendars).toHaveBeenCalledWith('event');
  expect(calendars[2].createEvent).toHaveBeenCalledWith({
    ...texts,
    allDay: false,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    timeZone: 'Europe/London',
  });
});

test('a calendar is created when none is writable, and takes an all-day event in native form', async () => {
  const createdCalendar = buildCalendar('created');
  ExpoCalendar.getCalendars.mockResolvedValue([
    buildCalendar('holidays', { allowsModifications: false }),
    buildCalendar('hidden', { isVisible: false }),
  ]);
  ExpoCalendar.createCalendar.mockResolvedValue(createdCalendar);
  await Calendar.createEvent({ ...DETAILS, firstDay: '2027-06-07', lastDay: '2027-06-09' });

  const expected = Platform.select({
    ios: {
      calendar: { entityType: 'event' },
      event: { startDate: new Date('2027-06-06T23:00Z'), endDate: new Date('2027-06-09T22:59:59Z') },
    },
    android: {
      calendar: {
        accessLevel: 'owner',
        ownerAccount: 'Courseday',
        source: { name: 'Courseday', isLocalAccount: true },
      },
      event: {
        startDate: new Date('2027-06-07T00:00Z'),
        endDate: new Date('2027-06-10T00:00Z'),
        timeZone: 'UTC',
      },
    },
  });
  expect(ExpoCalendar.createCalendar.mock.lastCall[0]).toMatchObject(expected.calendar);
  expect(createdCalendar.createEvent.mock.lastCall[0]).toMatchObject({ allDay: true, ...expected.event });
});

test('a five-year search is split, lists each event once, and its events can be changed', async () => {
  const nativeEvent = { id: '1', notes: null, update: jest.fn(), delete: jest.fn() };
  const calendar = buildCalendar('default', { listEvents: jest.fn(async () => [nativeEvent]) });
  ExpoCalendar.getCalendars.mockResolvedValue([calendar]);
  const events = await Calendar.listEvents(Date.parse('2026-01-01'), Date.parse('2031-01-01'));
  expect(calendar.listEvents).toHaveBeenCalledTimes(2);
  expect(events).toMatchObject([{ notes: '' }]);
  await events[0].updateEvent(DETAILS);
  await events[0].deleteEvent();
  expect(nativeEvent.update.mock.lastCall[0].startDate).toEqual(new Date(DETAILS.startsAt));
  expect(nativeEvent.delete).toHaveBeenCalled();
});
