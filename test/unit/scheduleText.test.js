import {
  formatDeadline,
  formatDeviceTime,
  formatIntervalDays,
  formatRecentTime,
  formatTimeAndRoom,
} from '@/utils/scheduleText';
import { i18n } from '../support/english';

const NOW_MS = Date.parse('2027-07-01T10:00:00Z');

test.each([
  [
    '2027-12-30T09:00Z',
    '2028-01-02T15:00Z',
    'Europe/London',
    '30 December – 2 January 2028',
    '30 Dec, 09:00 – 2 Jan, 15:00',
  ],
  ['2027-07-05T17:00Z', '2027-07-05T23:00Z', 'Europe/Lisbon', '5 July', '18:00–00:00'],
  ['2027-07-05T20:00Z', '2027-07-06T00:00Z', 'Europe/London', '5–6 July', '21:00–01:00'],
  ['2027-07-06T01:00Z', '2027-07-06T03:00Z', 'America/New_York', '5 July', '21:00–23:00 New York time'],
])('%s to %s in %s is shown as %s, %s', (startsAt, endsAt, timeZone, expectedDays, expectedTime) => {
  expect(formatIntervalDays(i18n, { startsAt, endsAt }, timeZone, NOW_MS)).toBe(expectedDays);
  expect(formatTimeAndRoom(i18n, { startsAt, endsAt, timeZone })).toBe(expectedTime);
});

test("an online session's time on the device names the day when that differs", () => {
  const courseSession = {
    startsAt: '2027-07-06T01:00Z',
    endsAt: '2027-07-06T03:00Z',
    timeZone: 'America/New_York',
  };
  expect(formatDeviceTime(i18n, { ...courseSession, isOnline: true }, NOW_MS)).toBe(
    'Tuesday 6 July, 02:00–04:00 your time',
  );
  expect(formatDeviceTime(i18n, { ...courseSession, isOnline: false }, NOW_MS)).toBeNull();
});

test('a deadline at midnight names the day that it ends, and any other names its time', () => {
  expect(formatDeadline(i18n, '2027-07-05T23:00Z', NOW_MS, 'Europe/London')).toBe('5 July');
  expect(formatDeadline(i18n, '2027-07-05T11:00Z', NOW_MS, 'Europe/London')).toBe('5 July, 12:00');
});

test("recent times use the device's day", () => {
  const instants = ['2027-06-30T23:15Z', '2027-06-30T22:15Z', '2026-12-24T12:00Z'];
  expect(instants.map((instant) => formatRecentTime(i18n, instant, NOW_MS))).toEqual([
    '00:15',
    'Yesterday',
    '24 Dec 2026',
  ]);
});
